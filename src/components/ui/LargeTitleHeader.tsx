import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../styles';
import { AppText } from './AppText';

interface LargeTitleHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function LargeTitleHeader({ title, trailing }: LargeTitleHeaderProps) {
  return (
    <View style={styles.header}>
      <AppText
        accessibilityRole="header"
        variant="title"
        color="textStrong"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  title: { flex: 1 },
});
