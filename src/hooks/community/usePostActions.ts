import type { Post } from '../../api';
import { selectIsSaved, useSavedItemsStore } from '../../store/savedItemsStore';
import { showToast, showUndoToast } from '../../store/toastStore';
import { useLinkActions } from '../useLinkActions';

export function usePostActions(post: Post) {
  const { shareLink } = useLinkActions({ title: post.title, url: `swoop://posts/${post.id}` });
  const isSaved = useSavedItemsStore(state => selectIsSaved(state, 'post', post.id));

  function toggleSaved() {
    const { savePost, removeItem } = useSavedItemsStore.getState();
    if (isSaved) {
      removeItem('post', post.id);
      showUndoToast('Removed from Read Later', () => savePost(post));
    } else {
      savePost(post);
      showToast('Saved to Read Later');
    }
  }

  return { isSaved, toggleSaved, sharePost: shareLink };
}
