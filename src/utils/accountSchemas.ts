// The checks that spare the reader a round trip. The server applies the full rules.
import { z } from 'zod';
import { countCodePoints } from './text';

export const CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_DISPLAY_NAME_LENGTH = 30;
const MIN_DISPLAY_NAME_LENGTH = 3;
const MAX_PASSWORD_BYTES = 72;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Enter a valid e-mail address');

export const newPasswordSchema = z
  .string()
  .normalize('NFC')
  .refine(
    password => countCodePoints(password) >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters`,
  )
  .refine(
    password => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    'That password is too long',
  );

export const displayNameSchema = z
  .string()
  .normalize('NFC')
  .trim()
  .refine(name => {
    const length = countCodePoints(name);
    return length >= MIN_DISPLAY_NAME_LENGTH && length <= MAX_DISPLAY_NAME_LENGTH;
  }, `Use ${MIN_DISPLAY_NAME_LENGTH} to ${MAX_DISPLAY_NAME_LENGTH} characters`);
