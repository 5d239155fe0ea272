import type { SavedItem } from '../../store/savedItemsStore';
import { removeBlockedSources, type ContentFilters } from '../../utils/blocks';

interface SavedItemDescription {
  title: string;
  attribution: string;
  imageUrl?: string;
}

/** A saved cluster stays listed under any block, but nothing from a blocked source is shown. */
export function describeSavedItem(item: SavedItem, filters: ContentFilters): SavedItemDescription {
  if (item.itemType === 'post') {
    return {
      title: item.post.title,
      attribution: item.post.type === 'poll' ? 'Community poll' : 'Community post',
    };
  }
  const visibleCluster = removeBlockedSources(item.cluster, filters);
  if (!visibleCluster) {
    return { title: 'A story from a source you blocked', attribution: 'Hidden' };
  }
  const { leadArticle, imageUrl } = visibleCluster;
  return { title: leadArticle.title, attribution: leadArticle.source.name, imageUrl };
}
