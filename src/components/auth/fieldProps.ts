import { MAX_DISPLAY_NAME_LENGTH, MIN_PASSWORD_LENGTH } from '../../utils/accountSchemas';
import type { TextFieldProps } from '../ui/TextField';

export const EMAIL_FIELD_PROPS = {
  label: 'E-mail',
  placeholder: 'you@example.com',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextFieldProps;

export const NEW_PASSWORD_FIELD_PROPS = {
  label: 'New password',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters`,
  isPassword: true,
  autoComplete: 'new-password',
  returnKeyType: 'go',
} satisfies TextFieldProps;

export const DISPLAY_NAME_FIELD_PROPS = {
  label: 'Display name',
  characterLimit: MAX_DISPLAY_NAME_LENGTH,
  autoComplete: 'off',
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'done',
} satisfies TextFieldProps;
