import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing } from '../../styles';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps extends Omit<AppTextInputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ style, ...inputProps }: SearchFieldProps) {
  return (
    <View style={[styles.frame, style]}>
      <Icon icon={Search} size={18} color="textMuted" />
      <AppTextInput
        accessibilityLabel={inputProps.placeholder}
        role="searchbox"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_SEARCH_LENGTH}
        returnKeyType="search"
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={CircleX}
          accessibilityLabel="Clear search"
          color="textMuted"
          iconSize={18}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.row,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceRaised,
  },
  input: { flex: 1, minHeight: sizes.touchTarget, paddingLeft: spacing.gap, paddingVertical: 0 },
});
