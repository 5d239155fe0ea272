import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from '../../styles';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const LEADING_BUTTONS = {
  back: { icon: ChevronLeft, accessibilityLabel: 'Back' },
  close: { icon: X, accessibilityLabel: 'Close' },
};

interface ScreenHeaderProps {
  title?: string;
  leading?: keyof typeof LEADING_BUTTONS;
  /** Defaults to `navigation.goBack`. */
  onLeadingPress?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  leading = 'back',
  onLeadingPress,
  trailing,
}: ScreenHeaderProps) {
  const navigation = useNavigation();
  const sideStyle = [styles.side, trailing !== undefined && styles.wideSide];
  return (
    <View style={styles.header}>
      <View style={sideStyle}>
        <IconButton
          {...LEADING_BUTTONS[leading]}
          iconSize={26}
          onPress={onLeadingPress ?? (() => navigation.goBack())}
        />
      </View>
      {title ? (
        <AppText
          accessibilityRole="header"
          variant="headline"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
      ) : null}
      <View style={[sideStyle, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  // Equal sides centre the title; a wide side fits two icon buttons.
  side: { flex: 1, minWidth: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  wideSide: { minWidth: sizes.touchTarget * 2 },
  trailing: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
