// Schemas of the API objects that the device stores. The annotations tie each to its generated type.
import { z } from 'zod';
import {
  ContentStatus,
  PostType,
  Role,
  Stage,
  TopicKind,
  type Article,
  type Cluster,
  type Post,
  type Profile,
  type Source,
  type Topic,
} from '../api';

export const timestampSchema = z.iso.datetime({ offset: true });

export const topicSchema: z.ZodType<Topic> = z.looseObject({
  id: z.string(),
  name: z.string(),
  kind: z.enum(TopicKind),
  code: z.string().optional(),
  colors: z.array(z.string()).optional(),
});

export const sourceSchema: z.ZodType<Source> = z.looseObject({
  id: z.string(),
  name: z.string(),
  domain: z.string(),
  language: z.string(),
});

const articleSchema: z.ZodType<Article> = z.looseObject({
  id: z.string(),
  source: sourceSchema,
  title: z.string(),
  description: z.string(),
  url: z.string(),
  imageUrl: z.string().optional(),
  publishedAt: timestampSchema,
});

export const clusterSchema: z.ZodType<Cluster> = z.looseObject({
  id: z.string(),
  personName: z.string().optional(),
  topics: z.array(topicSchema),
  articles: z.array(articleSchema),
  articleCount: z.number(),
  firstSourceId: z.string(),
  firstSeen: timestampSchema,
  lastUpdated: timestampSchema,
  importance: z.number(),
  isProminent: z.boolean(),
  commentCount: z.number(),
  stage: z.enum(Stage).nullable(),
  stageArticle: articleSchema.optional(),
  fees: z.array(z.object({ sourceId: z.string(), amount: z.number(), currency: z.string() })),
});

export const postSchema: z.ZodType<Post> = z.looseObject({
  id: z.string(),
  type: z.enum(PostType),
  author: z.looseObject({ id: z.string(), displayName: z.string() }).optional(),
  title: z.string(),
  body: z.string().optional(),
  link: z.string().optional(),
  topics: z.array(topicSchema),
  options: z.array(z.object({ id: z.string(), text: z.string(), voteCount: z.number() })),
  commentCount: z.number(),
  status: z.enum(ContentStatus),
  createdAt: timestampSchema,
});

export const profileSchema: z.ZodType<Profile> = z.looseObject({
  id: z.string(),
  email: z.string(),
  displayName: z.string().optional(),
  role: z.enum(Role),
  isSuspended: z.boolean(),
  adFree: z.boolean(),
  adFreeUntil: timestampSchema.optional(),
  createdAt: timestampSchema,
});
