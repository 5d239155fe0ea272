import { useNavigation } from '@react-navigation/native';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { StyleSheet } from 'react-native';
import { describeError, isClientError } from '../../api';
import { radii, sizes, spacing } from '../../styles';
import { EmptyState, ErrorState, Skeleton, SkeletonBlock } from '../ui';

interface ClusterLoadStateProps {
  error: unknown;
  onRetry: () => void;
}

/** Fills Story Detail while there is no copy of the cluster. */
export function ClusterLoadState({ error, onRetry }: ClusterLoadStateProps) {
  const navigation = useNavigation();
  if (isClientError(error)) {
    return (
      <EmptyState
        icon={Newspaper}
        title="This story is no longer available"
        hint="Older stories are removed after a while."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    );
  }
  if (error) {
    return (
      <ErrorState
        title="Couldn't load this story"
        message={describeError(error).message}
        onRetry={onRetry}
      />
    );
  }
  return (
    <Skeleton accessibilityLabel="Loading story" style={styles.skeleton}>
      <SkeletonBlock height={sizes.coverHeight} radius={radii.cover} />
      <SkeletonBlock height={22} />
      <SkeletonBlock height={22} width="70%" />
      <SkeletonBlock />
      <SkeletonBlock width="85%" />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
