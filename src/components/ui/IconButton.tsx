import { StyleSheet } from 'react-native';
import { radii, sizes, type ColorName } from '../../styles';
import { Icon, type IconComponent } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconComponent;
  accessibilityLabel: string;
  color?: ColorName;
  iconSize?: number;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  color,
  iconSize,
  isFilled,
  style,
  ...touchableProps
}: IconButtonProps) {
  return (
    <Touchable style={[styles.button, style]} {...touchableProps}>
      <Icon
        icon={icon}
        size={iconSize}
        color={touchableProps.disabled ? 'placeholder' : color}
        isFilled={isFilled}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
