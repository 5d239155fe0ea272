import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, fonts, MAX_FONT_SCALE } from '../../styles';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** An unframed input with the app's font, colours and dark keyboard. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps) {
  return (
    <TextInput
      cursorColor={colors.link}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.placeholder}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // The enclosing frame shows focus, so the input draws no outline.
  input: {
    minWidth: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
