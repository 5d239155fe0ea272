import type { Post } from '../../api';
import { useServices } from '../../services/ServicesContext';
import { selectIsSaved, useSavedItemsStore } from '../../store/savedItemsStore';
import { showToast } from '../../store/toastStore';

export function usePostActions(post: Post) {
  const { share } = useServices();
  const isSaved = useSavedItemsStore(state => selectIsSaved(state, 'post', post.id));

  function toggleSaved() {
    const { savePost, removeItem } = useSavedItemsStore.getState();
    if (isSaved) {
      removeItem('post', post.id);
      showToast('Removed from Read Later');
    } else {
      savePost(post);
      showToast('Saved to Read Later');
    }
  }

  function sharePost() {
    share
      .shareLink({ title: post.title, url: `swoop://posts/${post.id}` })
      .catch(() => showToast("Couldn't share this post"));
  }

  return { isSaved, toggleSaved, sharePost };
}
