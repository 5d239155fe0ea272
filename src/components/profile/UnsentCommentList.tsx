import { useOpenTarget } from '../../hooks/community/useOpenTarget';
import { useDraftsStore } from '../../store/draftsStore';
import { UnsentCommentCard } from '../comments/UnsentCommentCard';

export function UnsentCommentList() {
  const unsentComments = useDraftsStore(state => state.unsentComments);
  const openTarget = useOpenTarget();
  return unsentComments.map(comment => (
    <UnsentCommentCard
      key={comment.id}
      comment={comment}
      onOpenThread={() => openTarget(comment)}
    />
  ));
}
