import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../styles';
import { countCodePoints } from '../../utils/text';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { IconButton } from './IconButton';
import { InlineError } from './InlineError';

export interface TextFieldProps extends AppTextInputProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  /** Shows a counter. Longer input is kept, so that pasted text is never truncated. */
  characterLimit?: number;
  error?: string;
  hint?: string;
  isPassword?: boolean;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  characterLimit,
  error,
  hint,
  isPassword = false,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
          {characterLimit !== undefined && (
            <CharacterCounter text={inputProps.value ?? ''} limit={characterLimit} />
          )}
        </View>
      )}
      <View style={[styles.frame, isFocused && styles.focused, !!error && styles.invalid]}>
        <AppTextInput
          accessibilityLabel={label}
          {...(isPassword && {
            secureTextEntry: !isPasswordVisible,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isPasswordVisible ? EyeOff : Eye}
            accessibilityLabel={isPasswordVisible ? 'Hide password' : 'Show password'}
            color="textMuted"
            iconSize={20}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        )}
        {trailing}
      </View>
      <InlineError message={error} />
      {hint && !error ? (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

function CharacterCounter({ text, limit }: { text: string; limit: number }) {
  const characterCount = countCodePoints(text.trim());
  return (
    <AppText variant="caption" color={characterCount > limit ? 'error' : 'textMuted'}>
      {`${characterCount}/${limit}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labelRow: { flexDirection: 'row', justifyContent: 'space-between' },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceRaised,
  },
  focused: { borderColor: colors.borderStrong },
  invalid: { borderColor: colors.error },
  input: { flex: 1, minHeight: sizes.input - 2, paddingHorizontal: spacing.row },
  multiline: {
    minHeight: 96,
    paddingTop: spacing.row,
    paddingBottom: spacing.row,
    textAlignVertical: 'top',
  },
});
