import type { RouteRequest } from './router';

const DEFAULT_LIMIT = 20;

/** Returns the page of `items` that `query` selects. The cursor is an offset. */
export function paginateItems<Item>(items: Item[], query: RouteRequest['query']) {
  const start = Number(query.cursor ?? 0);
  const end = start + Number(query.limit ?? DEFAULT_LIMIT);
  return { items: items.slice(start, end), nextCursor: end < items.length ? String(end) : null };
}
