/**
 * Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.
 */
/**
 * A message per invalid field.
 */
export type ErrorFields = { [key: string]: string };

export interface Error {
  /** A stable identifier, such as `not_found`. */
  code: string;
  message: string;
  /** A message per invalid field. */
  fields?: ErrorFields;
  /** Set with status 429. */
  retryAfterSeconds?: number;
}

export interface Health {
  status: string;
}

export interface Operator {
  contactEmail: string;
}

export interface FeedbackInput {
  /**
   * 1 to 2,000 code points after trimming.
   * @maxLength 4000
   */
  text: string;
}

/**
 * @pattern ^[1-9][0-9]{0,17}$
 */
export type ClusterId = string;

/**
 * @pattern ^[a-z0-9][a-z0-9-]{0,99}$
 */
export type TopicId = string;

/**
 * @pattern ^[a-z0-9][a-z0-9-]{0,99}$
 */
export type SourceId = string;

export type Stage = (typeof Stage)[keyof typeof Stage];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Stage = {
  rumour: 'rumour',
  negotiating: 'negotiating',
  agreed: 'agreed',
  confirmed: 'confirmed',
  cancelled: 'cancelled',
} as const;

export type TopicKind = (typeof TopicKind)[keyof typeof TopicKind];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TopicKind = {
  club: 'club',
  league: 'league',
  player: 'player',
  general: 'general',
} as const;

export interface Topic {
  id: TopicId;
  name: string;
  kind: TopicKind;
  /** A club's name on chips, when `name` is long. */
  shortName?: string;
  /** A club's short code, such as ARS. */
  code?: string;
  /** A club's primary and secondary colour, as hexadecimal RGB. */
  colors?: string[];
  /** A club's league. */
  leagueName?: string;
  /** A league's country or a player's nationality. */
  country?: string;
  /** A player's position: GK, DF, MF or FW. */
  position?: string;
}

export interface TopicPage {
  items: Topic[];
  /** @nullable */
  nextCursor: string | null;
}

export interface Source {
  id: SourceId;
  name: string;
  domain: string;
  /** ISO 639-1. */
  language: string;
}

export interface SourceList {
  items: Source[];
}

export interface Article {
  id: string;
  source: Source;
  title: string;
  /** Plain text of at most 300 characters; can be empty. */
  description: string;
  url: string;
  imageUrl?: string;
  publishedAt: string;
}

export interface ReportedFee {
  sourceId: SourceId;
  /** Whole currency units. */
  amount: number;
  /** ISO 4217. */
  currency: string;
}

/**
 * @nullable
 */
export type ClusterStage = Stage | null;

export interface Cluster {
  id: ClusterId;
  /** The person of the deal, with or without a topic. */
  personName?: string;
  /** The person, the buying club, the other clubs, then the leagues. */
  topics: Topic[];
  /** One article per source, best first. `getCluster` appends the sources' other articles. */
  articles: Article[];
  articleCount: number;
  firstSourceId: SourceId;
  firstSeen: string;
  lastUpdated: string;
  importance: number;
  isProminent: boolean;
  commentCount: number;
  /** @nullable */
  stage: ClusterStage;
  stageArticle?: Article;
  /** The newest fee that each source reported. */
  fees: ReportedFee[];
}

export interface ClusterPage {
  items: Cluster[];
  /** @nullable */
  nextCursor: string | null;
}

/**
 * Case and surrounding spaces are ignored.
 * @maxLength 320
 */
export type EmailAddress = string;

/**
 * At least 8 code points and at most 72 bytes, in Unicode form NFC.
 * @maxLength 1000
 */
export type Password = string;

export interface SignInCodeRequest {
  email: EmailAddress;
}

export interface CodeCredentials {
  email: EmailAddress;
  /**
   * Six digits. Spaces are ignored.
   * @maxLength 20
   */
  code: string;
  newPassword?: Password;
}

export interface PasswordCredentials {
  email: EmailAddress;
  password: Password;
}

export interface Session {
  /** The bearer token. */
  token: string;
  issuedAt: string;
  profile: Profile;
}

export type Role = (typeof Role)[keyof typeof Role];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Role = {
  user: 'user',
  moderator: 'moderator',
} as const;

export interface Profile {
  id: string;
  email: string;
  /** Absent until the member has chosen one. */
  displayName?: string;
  role: Role;
  isSuspended: boolean;
  adFree: boolean;
  adFreeUntil?: string;
  createdAt: string;
}

export interface ProfileInput {
  /**
   * 3 to 30 code points. Unique, ignoring case, accents, spaces and punctuation.
   * @maxLength 200
   */
  displayName: string;
  acceptsRules?: boolean;
}

export type PushThreshold = (typeof PushThreshold)[keyof typeof PushThreshold];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PushThreshold = {
  prominent: 'prominent',
  off: 'off',
} as const;

export type SavedItemType = (typeof SavedItemType)[keyof typeof SavedItemType];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SavedItemType = {
  cluster: 'cluster',
  post: 'post',
} as const;

/**
 * `mergeFollowTopic` follows the topic unless the account blocks it.
 */
export type SyncAction = (typeof SyncAction)[keyof typeof SyncAction];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SyncAction = {
  followTopic: 'followTopic',
  mergeFollowTopic: 'mergeFollowTopic',
  blockTopic: 'blockTopic',
  clearTopic: 'clearTopic',
  blockSource: 'blockSource',
  unblockSource: 'unblockSource',
  saveCluster: 'saveCluster',
  unsaveCluster: 'unsaveCluster',
  savePost: 'savePost',
  unsavePost: 'unsavePost',
  enableCollapsedMode: 'enableCollapsedMode',
  disableCollapsedMode: 'disableCollapsedMode',
  enablePush: 'enablePush',
  disablePush: 'disablePush',
} as const;

export interface SyncOperation {
  action: SyncAction;
  /**
   * The id of the topic, source, cluster or post. Absent for a setting.
   * @maxLength 100
   */
  itemId?: string;
  /** When the user made the change, on the server's clock. A future time counts as now. */
  changedAt: string;
  /** The saved item's position in Read Later; `changedAt` when absent. */
  savedAt?: string;
}

export interface SyncInput {
  /** @maxItems 500 */
  operations: SyncOperation[];
}

export interface SavedItemReference {
  itemType: SavedItemType;
  itemId: string;
  savedAt: string;
  /** False for a cluster that retention removed before it was synced. Only the device that saved it has its payload. */
  isAvailable: boolean;
}

export interface SyncState {
  followedTopics: Topic[];
  blockedTopics: Topic[];
  blockedSources: Source[];
  /** Newest first. Omits the posts that the caller cannot see. */
  savedItems: SavedItemReference[];
  collapsedMode: boolean;
  pushThreshold: PushThreshold;
  serverTime: string;
}

export interface Member {
  id: string;
  displayName: string;
}

export interface MemberList {
  items: Member[];
}

/**
 * Only its author and moderators receive hidden content.
 */
export type ContentStatus = (typeof ContentStatus)[keyof typeof ContentStatus];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ContentStatus = {
  visible: 'visible',
  hidden: 'hidden',
} as const;

export type PostType = (typeof PostType)[keyof typeof PostType];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PostType = {
  story: 'story',
  poll: 'poll',
} as const;

/**
 * `newest` is the default. `active` sorts by comments plus votes in the last 24 hours, then by age.
 */
export type PostSort = (typeof PostSort)[keyof typeof PostSort];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PostSort = {
  newest: 'newest',
  active: 'active',
} as const;

export interface PollOption {
  id: string;
  text: string;
  voteCount: number;
}

/**
 * `author` is absent when the account is deleted.
 */
export interface Post {
  id: string;
  type: PostType;
  author?: Member;
  /** A story's title or a poll's question. */
  title: string;
  body?: string;
  link?: string;
  topics: Topic[];
  /** Empty for a story. */
  options: PollOption[];
  /** The caller's vote. */
  votedOptionId?: string;
  /** Visible comments. */
  commentCount: number;
  status: ContentStatus;
  createdAt: string;
}

export interface PostPage {
  items: Post[];
  /** @nullable */
  nextCursor: string | null;
}

/**
 * Lengths count code points after trimming. The keys of an error's `fields` are these property names.
 */
export interface PostInput {
  /** Generated by the client. */
  id: string;
  type: PostType;
  /**
   * 5 to 140 code points.
   * @maxLength 1000
   */
  title: string;
  /**
   * Stories only. At most 4,000 code points.
   * @maxLength 8000
   */
  body?: string;
  /**
   * Stories only. An http(s) URL of at most 2,000 code points.
   * @maxLength 4000
   */
  link?: string;
  /**
   * At most 5 distinct topics.
   * @maxItems 20
   */
  topicIds?: TopicId[];
  /**
   * Polls only. Blank entries are ignored. 2 to 6 options of at most 60 code points, unique ignoring case.
   * @maxItems 20
   */
  options?: string[];
}

export interface CreatedPost {
  post: Post;
  awardedBadges: Badge[];
}

export interface VoteInput {
  optionId: string;
}

export type CommentTargetType = (typeof CommentTargetType)[keyof typeof CommentTargetType];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const CommentTargetType = {
  cluster: 'cluster',
  post: 'post',
} as const;

/**
 * A cluster id or a post id.
 * @minLength 1
 * @maxLength 36
 */
export type CommentTargetId = string;

/**
 * `author` is absent when the account is deleted.
 */
export interface Comment {
  id: string;
  targetType: CommentTargetType;
  targetId: CommentTargetId;
  author?: Member;
  text: string;
  status: ContentStatus;
  createdAt: string;
}

export interface CommentPage {
  items: Comment[];
  /** @nullable */
  nextCursor: string | null;
  /** The target's visible comments. */
  commentCount: number;
}

export interface CommentInput {
  /** Generated by the client. */
  id: string;
  targetType: CommentTargetType;
  targetId: CommentTargetId;
  /**
   * 1 to 1,000 code points after trimming.
   * @maxLength 4000
   */
  text: string;
}

export interface CreatedComment {
  comment: Comment;
  /** The target's visible comments. */
  commentCount: number;
  awardedBadges: Badge[];
}

export interface Tag {
  topic: Topic;
  /** How many members added it. */
  memberCount: number;
  /** Whether the caller is one of them. */
  isOwn: boolean;
}

export interface TagList {
  items: Tag[];
}

/**
 * Exactly one of the two properties.
 */
export interface TagInput {
  topicId?: TopicId;
  /**
   * 2 to 40 code points after trimming. Resolves through topic aliases, or else becomes a `general` topic.
   * @maxLength 200
   */
  text?: string;
}

export interface CreatedTag {
  /** What `listTags` now returns. */
  items: Tag[];
  awardedBadges: Badge[];
}

/**
 * What a badge counts. `posts` includes polls.
 */
export type BadgeRule = (typeof BadgeRule)[keyof typeof BadgeRule];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const BadgeRule = {
  posts: 'posts',
  polls: 'polls',
  comments: 'comments',
  tags: 'tags',
} as const;

export interface Badge {
  id: string;
  name: string;
  /** How to earn it, such as "Write 50 comments". */
  description: string;
  rule: BadgeRule;
  threshold: number;
  /** From 0 to `threshold`. */
  progress: number;
  /** Absent until earned. */
  awardedAt?: string;
}

/**
 * The counts leave out hidden content.
 */
export interface MemberActivity {
  postCount: number;
  commentCount: number;
  tagCount: number;
  /** Every badge, grouped by rule, by ascending threshold. */
  badges: Badge[];
}

export type ReportTargetType = (typeof ReportTargetType)[keyof typeof ReportTargetType];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ReportTargetType = {
  post: 'post',
  comment: 'comment',
  member: 'member',
} as const;

export type ReportReason = (typeof ReportReason)[keyof typeof ReportReason];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ReportReason = {
  spam: 'spam',
  abuse: 'abuse',
  hate: 'hate',
  misinformation: 'misinformation',
  other: 'other',
} as const;

export interface ReportInput {
  targetType: ReportTargetType;
  targetId: string;
  reason: ReportReason;
}

/**
 * `reported` has the posts, comments and members with open reports, `recent` the visible posts and comments, and `hidden` the hidden posts and comments and the suspended members.
 */
export type ModerationQueue = (typeof ModerationQueue)[keyof typeof ModerationQueue];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ModerationQueue = {
  reported: 'reported',
  recent: 'recent',
  hidden: 'hidden',
} as const;

/**
 * The cluster or post that a comment belongs to.
 */
export interface ModerationContext {
  targetType: CommentTargetType;
  targetId: CommentTargetId;
  title: string;
}

/**
 * For a member, `author` is that member. `author` is absent when the account is deleted.
 */
export interface ModerationItem {
  targetType: ReportTargetType;
  targetId: string;
  author?: Member;
  isAuthorSuspended: boolean;
  /** A post's title. */
  title?: string;
  /** A comment's text, or a post's body, link and options on separate lines. */
  text?: string;
  context?: ModerationContext;
  status: ContentStatus;
  createdAt: string;
  /** Open reports. */
  reportCount: number;
  topReportReason?: ReportReason;
}

export interface ModerationItemPage {
  items: ModerationItem[];
  /** @nullable */
  nextCursor: string | null;
  /** The length of the `reported` queue. */
  reportedCount: number;
}

/**
 * `hide` and `restore` apply to posts and comments, `suspend` and `unsuspend` to members, `dismiss` to all.
 */
export type ModerationActionType = (typeof ModerationActionType)[keyof typeof ModerationActionType];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ModerationActionType = {
  hide: 'hide',
  restore: 'restore',
  dismiss: 'dismiss',
  suspend: 'suspend',
  unsuspend: 'unsuspend',
} as const;

export interface ModerationActionInput {
  action: ModerationActionType;
  targetType: ReportTargetType;
  targetId: string;
}

/**
 * `cluster:` or `post:`, followed by the id.
 */
export type RealtimeRoom = string;

export type RealtimeCommandType = (typeof RealtimeCommandType)[keyof typeof RealtimeCommandType];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const RealtimeCommandType = {
  'room:join': 'room:join',
  'room:leave': 'room:leave',
  ping: 'ping',
} as const;

/**
 * A JSON text message from a client on the WebSocket at `GET /v1/realtime`. The socket takes no credentials and carries only public content, so the client drops comments of members whom its user has blocked. A socket can be in 20 rooms. The server closes it after a message of more than 512 bytes (code 1009), when it sends too fast (1008) or reads too slowly, and on shutdown (1001).
 */
export interface RealtimeCommand {
  type: RealtimeCommandType;
  room?: RealtimeRoom;
}

export type RealtimeEventType = (typeof RealtimeEventType)[keyof typeof RealtimeEventType];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const RealtimeEventType = {
  'room:joined': 'room:joined',
  'comment:new': 'comment:new',
  'comment:removed': 'comment:removed',
  'vote:update': 'vote:update',
  'post:removed': 'post:removed',
  pong: 'pong',
  error: 'error',
} as const;

/**
 * A JSON text message from the server on the WebSocket at `GET /v1/realtime`.

- `room:joined`: every later event of the room will be delivered. It acknowledges `room:join`, and is repeated whenever events may have been lost. The client refetches the room's data each time.
- `comment:new` (`comment`, `commentCount`): a comment was added or restored. The client merges it by id and `createdAt`.
- `comment:removed` (`commentId`, `commentCount`): a comment was hidden or deleted.
- `vote:update` (`options`): a poll's current totals.
- `post:removed`: the room's post was hidden or deleted. Its room is silent while it is hidden.
- `pong`: answers `ping`, the only command without a `room`.
- `error` (`code`): a command was refused, with `invalid_command` or `too_many_rooms`.

 */
export interface RealtimeEvent {
  type: RealtimeEventType;
  room?: RealtimeRoom;
  comment?: Comment;
  commentId?: string;
  commentCount?: number;
  options?: PollOption[];
  code?: string;
}

export interface DeviceInput {
  /** @maxItems 5000 */
  blockedTopicIds: TopicId[];
  /** @maxItems 1000 */
  blockedSourceIds: SourceId[];
}

export interface NotificationList {
  items: Cluster[];
}

export type Store = (typeof Store)[keyof typeof Store];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Store = {
  app_store: 'app_store',
  google_play: 'google_play',
} as const;

export interface PurchaseInput {
  store: Store;
  /**
   * Apple's signed transaction, or Google's purchase token.
   * @maxLength 20000
   * @pattern ^[!-~]+$
   */
  receipt: string;
}

export interface Entitlement {
  adFreeUntil: string;
}

export interface AppStoreNotification {
  /** @maxLength 100000 */
  signedPayload: string;
}

/**
 * The request failed.
 */
export type ErrorResponse = Error;

/**
 * The `nextCursor` of the previous page.
 */
export type CursorParameter = string;

/**
 * Items per page; 20 when absent.
 */
export type LimitParameter = number;

/**
 * Matches word prefixes, ignoring case and accents.
 */
export type SearchTextParameter = string;

/**
 * A random secret that the device generates once.
 */
export type DeviceTokenParameter = string;

export type GetFeedParams = {
  /**
   * Comma-separated. Keeps the clusters that have at least one of these topics.
   * @maxItems 500
   */
  topicIds?: TopicId[];
  /**
   * The `nextCursor` of the previous page.
   * @maxLength 300
   */
  cursor?: CursorParameter;
  /**
   * Items per page; 20 when absent.
   * @minimum 1
   * @maximum 100
   */
  limit?: LimitParameter;
};

export type ListClustersParams = {
  topicId?: TopicId;
  /**
   * Keeps the clusters at this stage, and of several about one deal only the first.
   */
  stage?: Stage;
  /**
   * Matches word prefixes, ignoring case and accents.
   * @maxLength 100
   */
  q?: SearchTextParameter;
  /**
   * The `nextCursor` of the previous page.
   * @maxLength 300
   */
  cursor?: CursorParameter;
  /**
   * Items per page; 20 when absent.
   * @minimum 1
   * @maximum 100
   */
  limit?: LimitParameter;
};

export type ListTopicsParams = {
  kind?: TopicKind;
  /**
   * Matches word prefixes, ignoring case and accents.
   * @maxLength 100
   */
  q?: SearchTextParameter;
  /**
   * The `nextCursor` of the previous page.
   * @maxLength 300
   */
  cursor?: CursorParameter;
  /**
   * Items per page; 20 when absent.
   * @minimum 1
   * @maximum 100
   */
  limit?: LimitParameter;
};

export type ListPostsParams = {
  sort?: PostSort;
  /**
   * The `nextCursor` of the previous page.
   * @maxLength 300
   */
  cursor?: CursorParameter;
  /**
   * Items per page; 20 when absent.
   * @minimum 1
   * @maximum 100
   */
  limit?: LimitParameter;
};

export type ListCommentsParams = {
  targetType: CommentTargetType;
  targetId: CommentTargetId;
  /**
   * The `nextCursor` of the previous page.
   * @maxLength 300
   */
  cursor?: CursorParameter;
  /**
   * Items per page; 20 when absent.
   * @minimum 1
   * @maximum 100
   */
  limit?: LimitParameter;
};

export type ListOwnPostsParams = {
  /**
   * The `nextCursor` of the previous page.
   * @maxLength 300
   */
  cursor?: CursorParameter;
  /**
   * Items per page; 20 when absent.
   * @minimum 1
   * @maximum 100
   */
  limit?: LimitParameter;
};

export type ListModerationItemsParams = {
  queue: ModerationQueue;
  /**
   * The `nextCursor` of the previous page.
   * @maxLength 300
   */
  cursor?: CursorParameter;
  /**
   * Items per page; 20 when absent.
   * @minimum 1
   * @maximum 100
   */
  limit?: LimitParameter;
};

export type RegisterDeviceHeaders = {
  /**
   * A random secret that the device generates once.
   * @pattern ^[A-Za-z0-9_-]{32,128}$
   */
  'X-Device-Token': DeviceTokenParameter;
};

export type UnregisterDeviceHeaders = {
  /**
   * A random secret that the device generates once.
   * @pattern ^[A-Za-z0-9_-]{32,128}$
   */
  'X-Device-Token': DeviceTokenParameter;
};

export type ListNotificationsHeaders = {
  /**
   * A random secret that the device generates once.
   * @pattern ^[A-Za-z0-9_-]{32,128}$
   */
  'X-Device-Token': DeviceTokenParameter;
};

export type AcknowledgeNotificationHeaders = {
  /**
   * A random secret that the device generates once.
   * @pattern ^[A-Za-z0-9_-]{32,128}$
   */
  'X-Device-Token': DeviceTokenParameter;
};
