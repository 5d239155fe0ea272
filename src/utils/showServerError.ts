import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { describeError } from '../api';

/** Puts a failed request's message beside the field that it names, or else in `errors.root`. */
export function showServerError<Values extends FieldValues>(
  { getValues, setError }: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const { message, fields } = describeError(error);
  const fieldName = Object.keys(fields).find(
    (name): name is FieldPath<Values> => name in getValues(),
  );
  setError(fieldName ?? 'root', { message: fieldName ? fields[fieldName] : message });
}
