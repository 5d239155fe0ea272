import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles';
import { AppText } from './AppText';

interface PanelProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A titled group of `PanelRow` and `SwitchRow` elements. */
export function Panel({ title, footnote, children }: PanelProps) {
  return (
    <View style={styles.panel}>
      {title ? (
        <AppText
          accessibilityRole="header"
          variant="caption"
          weight="semiBold"
          color="textMuted"
          style={styles.caption}
        >
          {title}
        </AppText>
      ) : null}
      <View style={styles.surface}>
        <View style={styles.rows}>{children}</View>
      </View>
      {footnote ? (
        <AppText variant="caption" color="textMuted" style={styles.caption}>
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 6 },
  caption: { paddingHorizontal: spacing.row },
  surface: { overflow: 'hidden', borderRadius: radii.panel, backgroundColor: colors.surface },
  // Every row has a top border; the negative margin clips the first one.
  rows: { marginTop: -1 },
});
