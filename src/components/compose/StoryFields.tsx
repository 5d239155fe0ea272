import type { Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { MAX_BODY_LENGTH, type PostDraft } from '../../utils/community/postDraft';
import { FormTextField } from '../ui';

interface StoryFieldsProps {
  control: Control<PostDraft>;
  /** The server's messages. */
  errors: { body?: string; link?: string };
}

export function StoryFields({ control, errors }: StoryFieldsProps) {
  return (
    <>
      <FormTextField
        control={control}
        name="body"
        error={errors.body}
        label="Text (optional)"
        placeholder="Make your case"
        characterLimit={MAX_BODY_LENGTH}
        multiline
        style={styles.body}
      />
      <FormTextField
        control={control}
        name="link"
        error={errors.link}
        label="Link (optional)"
        placeholder="https://"
        inputMode="url"
        textContentType="URL"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The maximum keeps the whole field above the keyboard; longer text scrolls inside it.
  body: { minHeight: 150, maxHeight: 220 },
});
