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
