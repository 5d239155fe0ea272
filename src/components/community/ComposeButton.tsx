import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { useCanContribute } from '../../hooks/community/useMember';
import { useOpenCompose } from '../../hooks/community/useOpenCompose';
import { colors, spacing } from '../../styles';
import { IconButton } from '../ui';

const BUTTON_SIZE = 56;

export function ComposeButton() {
  const canContribute = useCanContribute();
  const openCompose = useOpenCompose();
  return (
    <IconButton
      icon={Plus}
      accessibilityLabel="New post"
      color="onPrimary"
      iconSize={28}
      disabled={!canContribute}
      onPress={openCompose}
      style={[styles.button, !canContribute && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.gutter,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    backgroundColor: colors.primary,
    boxShadow: `0 4px 16px ${colors.background}`,
  },
  disabled: { backgroundColor: colors.control },
});
