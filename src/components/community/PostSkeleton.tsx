import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../styles';
import { Divider, Skeleton, SkeletonBlock } from '../ui';
import { AVATAR_SIZE } from './MemberAvatar';

export function PostSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index}>
          <View style={styles.post}>
            <View style={styles.row}>
              <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} />
              <SkeletonBlock width={130} height={12} />
            </View>
            <SkeletonBlock width="86%" height={16} />
            <SkeletonBlock height={12} />
            <SkeletonBlock width="64%" height={12} />
            <View style={styles.row}>
              <SkeletonBlock width={82} height={sizes.chipSmall} />
              <SkeletonBlock width={68} height={sizes.chipSmall} />
            </View>
          </View>
          <Divider />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  post: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.row },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
