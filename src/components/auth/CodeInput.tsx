import { StyleSheet, View } from 'react-native';
import { CodeField, Cursor } from 'react-native-confirmation-code-field';
import { colors, MAX_COMPACT_FONT_SCALE, radii, spacing } from '../../styles';
import { CODE_LENGTH } from '../../utils/accountSchemas';
import { AppText } from '../ui';

// Longer than a code, so that pasted text such as "123 456" is not truncated before it is cleaned.
const MAX_INPUT_LENGTH = 100;

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

export function CodeInput({ code, isInvalid, onChange }: CodeInputProps) {
  function handleChangeText(text: string) {
    // Typing or pasting after a rejected code starts a new one.
    const isRestart = code.length === CODE_LENGTH && text.startsWith(code);
    const digits = text.slice(isRestart ? CODE_LENGTH : 0).replace(/\D/g, '');
    onChange(digits.slice(0, CODE_LENGTH));
  }

  return (
    <CodeField
      accessibilityLabel="6-digit code"
      value={code}
      onChangeText={handleChangeText}
      cellCount={CODE_LENGTH}
      maxLength={MAX_INPUT_LENGTH}
      autoFocus
      // Android offers Paste only in an input with a caret.
      caretHidden={false}
      inputMode="numeric"
      keyboardAppearance="dark"
      textContentType="oneTimeCode"
      rootStyle={styles.cells}
      renderCell={({ index, symbol, isFocused }) => (
        <View
          key={index}
          aria-hidden
          style={[styles.cell, isFocused && styles.focused, isInvalid && styles.invalid]}
        >
          <AppText
            variant="headlineLarge"
            color="textStrong"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.digit}
          >
            {symbol || (isFocused ? <Cursor /> : null)}
          </AppText>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  cells: { justifyContent: 'center', gap: spacing.sm },
  cell: {
    flex: 1,
    maxWidth: 48,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceRaised,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  digit: { fontSize: 24, lineHeight: 30 },
});
