import { randomUUID } from 'node:crypto';
import type { Locator } from '@playwright/test';
import type { Comment, ModerationActionInput, Post, PostInput, Session } from '../../src/api';
import type { AppDriver } from './AppDriver';
import { createPlayerName, type DevServer } from './DevServer';
import { createSession } from './members';
import { openSettings } from './reader';

export const POLL_FIELDS: Partial<PostInput> = { type: 'poll', options: ['Bargain', 'Overpriced'] };

export function createPostTitle(): string {
  return `Is ${createPlayerName()} worth the fee?`;
}

export async function createPost(
  server: DevServer,
  { token }: Session,
  fields: Partial<PostInput> = {},
): Promise<Post> {
  const data = { id: randomUUID(), type: 'story', title: createPostTitle(), ...fields };
  return (await server.sendRequest('POST', '/v1/posts', { data, token })).post;
}

export async function createComment(
  server: DevServer,
  { token }: Session,
  fields: Pick<Comment, 'targetId' | 'text'> & Partial<Pick<Comment, 'targetType'>>,
): Promise<Comment> {
  const data = { id: randomUUID(), targetType: 'post', ...fields };
  return (await server.sendRequest('POST', '/v1/comments', { data, token })).comment;
}

export function createModeratorSession(server: DevServer): Promise<Session> {
  return createSession(server, 'moderator@example.com');
}

export async function applyModerationAction(server: DevServer, data: ModerationActionInput) {
  const { token } = await createModeratorSession(server);
  await server.sendRequest('POST', '/v1/moderation/actions', { data, token });
}

/** Lets the next request that matches `urlPattern` reach the server, and fails it in the app. */
export async function dropNextResponse(app: AppDriver, urlPattern: string): Promise<void> {
  await app.page.route(urlPattern, route => route.fetch().then(() => route.abort()), { times: 1 });
}

/** Returns the post or moderation item that contains `text`. */
export function getArticle(app: AppDriver, text: string): Locator {
  return app.page.getByRole('article').filter({ hasText: text });
}

export async function sendComment(app: AppDriver, text: string): Promise<void> {
  await app.page.getByRole('textbox', { name: 'Add a comment' }).fill(text);
  await app.pressButton('Send comment');
}

export async function waitUntilLive(app: AppDriver): Promise<void> {
  await app.page.getByText('Live', { exact: true }).waitFor();
}

export async function openCompose(app: AppDriver): Promise<void> {
  await app.openTab('Community');
  await app.pressButton('New post');
}

export async function openModeration(app: AppDriver): Promise<void> {
  await openSettings(app);
  await app.pressButton('Moderation');
}
