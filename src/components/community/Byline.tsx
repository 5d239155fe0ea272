import { StyleSheet, View } from 'react-native';
import type { Member } from '../../api';
import { getAuthorName } from '../../utils/community/content';
import { AppText, RelativeTime } from '../ui';

interface BylineProps {
  author: Member | undefined;
  createdAt: string;
  isCompact?: boolean;
}

export function Byline({ author, createdAt, isCompact = false }: BylineProps) {
  return (
    <View style={styles.byline}>
      <AppText
        variant={isCompact ? 'caption' : 'bodySmall'}
        weight="semiBold"
        color={author ? 'text' : 'textMuted'}
        numberOfLines={1}
        style={styles.name}
      >
        {getAuthorName(author)}
      </AppText>
      <AppText variant={isCompact ? 'chip' : 'caption'} weight="regular" color="textMuted">
        <RelativeTime time={createdAt} />
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  byline: { flexShrink: 1, flexDirection: 'row', alignItems: 'baseline', gap: 7 },
  name: { flexShrink: 1 },
});
