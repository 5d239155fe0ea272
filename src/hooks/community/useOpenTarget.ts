import { useNavigation } from '@react-navigation/native';
import type { CommentTarget } from '../../utils/community/content';

/** Returns a function that opens the detail screen of a post or cluster. */
export function useOpenTarget(): (target: CommentTarget) => void {
  const navigation = useNavigation();
  return ({ targetType, targetId }) =>
    targetType === 'post'
      ? navigation.navigate('PostDetail', { postId: targetId })
      : navigation.navigate('ClusterDetail', { clusterId: targetId });
}
