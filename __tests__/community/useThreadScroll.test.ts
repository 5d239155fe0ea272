import { act, renderHook } from '@testing-library/react-native';
import { buildComment, buildPost, getPostTarget } from '../../dev/inMemoryApi/communityBuilders';
import type { CommentRow } from '../../src/hooks/community/useComments';
import { useThreadScroll } from '../../src/hooks/community/useThreadScroll';

const comment = buildComment(getPostTarget(buildPost()));
const row: CommentRow = { type: 'sent', comment };
const viewToken = { item: row, key: comment.id, index: 0, isViewable: true, timestamp: 0 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  { name: 'reports a live comment that is off screen', viewableItems: [], expected: true },
  { name: 'ignores a live comment that is on screen', viewableItems: [viewToken], expected: false },
])('$name', ({ viewableItems, expected }) => {
  const { result } = renderHook(() => useThreadScroll([row]));
  act(() => result.current.listProps.onViewableItemsChanged({ viewableItems }));

  act(() => result.current.recordLiveComment(comment.id));
  act(() => jest.runOnlyPendingTimers());

  expect(result.current.hasUnseenComment).toBe(expected);
});
