import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useFieldArray, useWatch, type UseFormReturn } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { spacing } from '../../styles';
import {
  MAX_OPTION_COUNT,
  MAX_OPTION_LENGTH,
  MIN_OPTION_COUNT,
  type PostDraft,
} from '../../utils/community/postDraft';
import { countCodePoints } from '../../utils/text';
import { AppText, Button, FormTextField, IconButton, InlineError } from '../ui';
import { FieldLabel } from './FieldLabel';

const COUNTER_MIN_LENGTH = 45;

interface PollOptionFieldsProps {
  form: UseFormReturn<PostDraft>;
  /** The server's message about the options as a whole. */
  error?: string;
}

export function PollOptionFields({ form: { control, setFocus }, error }: PollOptionFieldsProps) {
  const { fields, append, remove } = useFieldArray({ control, name: 'options' });
  const options = useWatch({ control, name: 'options' });

  return (
    <View style={styles.options}>
      <FieldLabel label="Options" hint={`${MIN_OPTION_COUNT} to ${MAX_OPTION_COUNT}`} />
      {fields.map((field, index) => {
        const isLast = index === fields.length - 1;
        return (
          <FormTextField
            key={field.id}
            control={control}
            name={`options.${index}.text`}
            label={`Option ${index + 1}`}
            placeholder={`Option ${index + 1}`}
            isLabelHidden
            returnKeyType={isLast ? 'done' : 'next'}
            submitBehavior="submit"
            onSubmitEditing={() =>
              isLast ? Keyboard.dismiss() : setFocus(`options.${index + 1}.text`)
            }
            trailing={
              <>
                <OptionCounter text={options[index]?.text ?? ''} />
                {fields.length > MIN_OPTION_COUNT && (
                  <IconButton
                    icon={X}
                    accessibilityLabel={`Remove option ${index + 1}`}
                    color="textMuted"
                    iconSize={18}
                    onPress={() => remove(index)}
                  />
                )}
              </>
            }
          />
        );
      })}
      <InlineError message={error} />
      {fields.length < MAX_OPTION_COUNT && (
        <Button
          label="Add option"
          icon={Plus}
          variant="link"
          size="small"
          onPress={() => append({ text: '' })}
          style={styles.addButton}
        />
      )}
    </View>
  );
}

function OptionCounter({ text }: { text: string }) {
  const length = countCodePoints(text.trim());
  if (length < COUNTER_MIN_LENGTH) {
    return null;
  }
  return (
    <AppText
      variant="caption"
      color={length > MAX_OPTION_LENGTH ? 'error' : 'textMuted'}
      style={styles.counter}
    >
      {`${length}/${MAX_OPTION_LENGTH}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  addButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
  counter: { paddingRight: spacing.gap },
});
