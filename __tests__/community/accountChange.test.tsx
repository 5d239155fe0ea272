import { act, screen } from '@testing-library/react-native';
import { buildPost } from '../../dev/inMemoryApi/communityBuilders';
import { useDraftsStore } from '../../src/store/draftsStore';
import { useSessionStore } from '../../src/store/sessionStore';
import { useSyncStore } from '../../src/store/syncStore';
import { EMPTY_POST_DRAFT } from '../../src/utils/community/postDraft';
import { renderApp } from '../support/render';
import { signIn } from '../support/signIn';
import { createCommunityApi } from './support';

describe('drafts', () => {
  function writeDrafts(ownerUserId: string | null) {
    const target = { targetType: 'cluster', targetId: '1' } as const;
    const { savePostDraft, setCommentDraft, submitCommentDraft } = useDraftsStore.getState();
    useSyncStore.getState().setOwner(ownerUserId);
    savePostDraft({ ...EMPTY_POST_DRAFT, title: 'Private post' });
    setCommentDraft(target, 'Private unsent comment');
    submitCommentDraft(target);
    setCommentDraft(target, 'Private comment');
  }

  const countDrafts = () => JSON.stringify(useDraftsStore.getState()).split('Private').length - 1;

  it.each([
    ['are kept on the first sign-in', null, 'nia', 3],
    ['are kept when the same account signs in again', 'nia', 'nia', 3],
    ['are cleared on sign-out', 'nia', null, 0],
    ['are cleared when another account signs in', 'nia', 'tom', 0],
  ])('%s', (_name, previousOwnerUserId, ownerUserId, expectedCount) => {
    writeDrafts(previousOwnerUserId);

    useSyncStore.getState().setOwner(ownerUserId);

    expect(countDrafts()).toBe(expectedCount);
  });
});

it("drops the member's cached hidden post when the session ends without a connection", async () => {
  const post = buildPost({ status: 'hidden' });
  const api = createCommunityApi({ posts: [post] });
  signIn(api);
  await renderApp({ api, route: { name: 'PostDetail', params: { postId: post.id } } });
  await screen.findByText(post.title);
  api.isReachable = false;

  await act(async () => useSessionStore.getState().expireSession());

  expect(await screen.findByText("Couldn't load this post")).toBeOnTheScreen();
});
