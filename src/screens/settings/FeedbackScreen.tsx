import { zodResolver } from '@hookform/resolvers/zod';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { describeError } from '../../api';
import {
  AppText,
  Button,
  DiscardDraftGuard,
  EmptyState,
  FormScreen,
  FormTextField,
  OfflineBanner,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSendFeedback } from '../../hooks/useSendFeedback';
import type { RootScreenProps } from '../../navigation/types';
import { selectIsSignedIn, useSessionStore } from '../../store/sessionStore';
import { countCodePoints } from '../../utils/text';

const MAX_FEEDBACK_LENGTH = 2000;

const feedbackSchema = z.object({
  text: z
    .string()
    .trim()
    .min(1, 'Write a message first')
    .refine(text => countCodePoints(text) <= MAX_FEEDBACK_LENGTH, 'At most 2,000 characters'),
});

export function FeedbackScreen({ navigation }: RootScreenProps<'Feedback'>) {
  const isOnline = useIsOnline();
  const isSignedIn = useSessionStore(selectIsSignedIn);
  const sendFeedback = useSendFeedback();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(feedbackSchema),
    defaultValues: { text: '' },
  });
  const draftText = useWatch({ control, name: 'text' });

  const submitFeedback = handleSubmit(input =>
    sendFeedback.mutate(input, {
      onError: error => {
        const { fields, message } = describeError(error);
        setError('text', { message: fields.text ?? message });
      },
    }),
  );

  if (sendFeedback.isSuccess) {
    return (
      <Screen>
        <ScreenHeader title="Send feedback" />
        <EmptyState
          icon={MailCheck}
          title="Thanks for your feedback"
          hint="Your message is with the team."
          action={{ label: 'Done', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <FormScreen
      header={<ScreenHeader title="Send feedback" />}
      footer={
        <Button
          label="Send"
          disabled={!isOnline}
          isLoading={sendFeedback.isPending}
          onPress={submitFeedback}
        />
      }
    >
      <OfflineBanner
        message="You're offline. You can send this once you reconnect."
        hasMargins={false}
      />
      <AppText color="textBody">
        Found a bug, a wrongly merged story or a missing source? Tell us.
      </AppText>
      <FormTextField
        control={control}
        name="text"
        label="Your message"
        placeholder="What should we know?"
        hint={
          isSignedIn ? 'Sent from your account.' : "Add your e-mail address if you'd like a reply."
        }
        characterLimit={MAX_FEEDBACK_LENGTH}
        autoFocus
        multiline
        style={styles.input}
      />
      <DiscardDraftGuard hasDraft={draftText.trim() !== ''} title="Discard your message?" />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the error message in view below long text.
  input: { height: 168 },
});
