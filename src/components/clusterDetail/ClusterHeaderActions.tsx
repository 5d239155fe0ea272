import Bookmark from 'lucide-react-native/icons/bookmark';
import Share from 'lucide-react-native/icons/share';
import { useLinkActions } from '../../hooks/useLinkActions';
import { useSavedCluster } from '../../hooks/useSavedCluster';
import type { VisibleCluster } from '../../utils/blocks';
import { IconButton } from '../ui';

export function ClusterHeaderActions({ visibleCluster }: { visibleCluster: VisibleCluster }) {
  const { shareLink } = useLinkActions(visibleCluster.leadArticle);
  const { isSaved, toggleSaved, toggleLabel } = useSavedCluster(visibleCluster.cluster);
  return (
    <>
      <IconButton icon={Share} accessibilityLabel="Share" onPress={shareLink} />
      <IconButton
        icon={Bookmark}
        isFilled={isSaved}
        accessibilityLabel={toggleLabel}
        onPress={toggleSaved}
      />
    </>
  );
}
