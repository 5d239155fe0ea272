import { StyleSheet } from 'react-native';
import { sizes, type ColorName, type FontWeightName } from '../../styles';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  weight?: FontWeightName;
  disabled?: boolean;
  accessibilityLabel?: string;
}

/** An unpadded text action that aligns with the gutter, such as "Cancel" or "See all". */
export function TextButton({
  label,
  onPress,
  color = 'link',
  weight = 'medium',
  disabled = false,
  accessibilityLabel = label,
}: TextButtonProps) {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={disabled}
      hitSlop={HIT_SLOP}
      onPress={() => onPress()}
      style={styles.button}
    >
      <AppText color={disabled ? 'placeholder' : color} weight={weight}>
        {label}
      </AppText>
    </Touchable>
  );
}

const HIT_SLOP = { left: 8, right: 8 };

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
