import { useQueryClient } from '@tanstack/react-query';
import type { Cluster } from '../api';
import { selectIsSaved, useSavedItemsStore } from '../store/savedItemsStore';
import { showToast, showUndoToast } from '../store/toastStore';
import { buildClusterOptions } from './useCluster';

export function useSavedCluster(cluster: Cluster) {
  const queryClient = useQueryClient();
  const isSaved = useSavedItemsStore(state => selectIsSaved(state, 'cluster', cluster.id));

  function toggleSaved() {
    const { saveCluster, removeItem } = useSavedItemsStore.getState();
    if (isSaved) {
      removeItem('cluster', cluster.id);
      showUndoToast('Removed from Read Later', () => saveCluster(cluster));
      return;
    }
    saveCluster(cluster);
    showToast('Saved to Read Later');
    // A listed cluster has one article per source; the detail request stores the others.
    if (cluster.articles.length < cluster.articleCount) {
      queryClient.prefetchQuery(buildClusterOptions(cluster.id));
    }
  }

  return {
    isSaved,
    toggleSaved,
    toggleLabel: isSaved ? 'Remove from Read Later' : 'Save for later',
  };
}
