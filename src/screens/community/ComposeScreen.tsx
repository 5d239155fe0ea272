import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { ErrorDescription, PostType } from '../../api';
import { ContributionNotice } from '../../components/community/ContributionNotice';
import { DraftConflictSheet } from '../../components/compose/DraftConflictSheet';
import { PollOptionFields } from '../../components/compose/PollOptionFields';
import { StoryFields } from '../../components/compose/StoryFields';
import { TopicsField } from '../../components/compose/TopicsField';
import {
  Button,
  ConfirmationSheet,
  FormScreen,
  FormTextField,
  Notice,
  ScreenHeader,
  SegmentedControl,
  TextButton,
} from '../../components/ui';
import { useCanContribute } from '../../hooks/community/useMember';
import { usePostForm } from '../../hooks/community/usePostForm';
import { useDraftsStore } from '../../store/draftsStore';
import { useSyncStore } from '../../store/syncStore';
import { showToast } from '../../store/toastStore';
import { spacing } from '../../styles';
import { MAX_TITLE_LENGTH } from '../../utils/community/postDraft';

const TYPE_SEGMENTS: { value: PostType; label: string }[] = [
  { value: 'story', label: 'Story' },
  { value: 'poll', label: 'Poll' },
];

const TITLE_FIELDS = {
  story: { label: 'Title', placeholder: "What's the story?" },
  poll: { label: 'Question', placeholder: 'Ask the community' },
};

export function ComposeScreen() {
  // A change of account remounts the form, which would otherwise keep the previous account's text.
  const ownerUserId = useSyncStore(state => state.ownerUserId);
  return <ComposeForm key={ownerUserId} />;
}

function announceSavedDraft() {
  if (useDraftsStore.getState().postDraft) {
    showToast('Draft saved');
  }
}

function ComposeForm() {
  const navigation = useNavigation();
  const canContribute = useCanContribute();
  const { form, hasDraft, isPublishing, failure, conflict, submitForm, discardDraft } = usePostForm(
    () => navigation.goBack(),
  );
  const { control } = form;
  const { value: type, onChange: setType } = useController({ control, name: 'type' }).field;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const fieldErrors = failure?.fields ?? {};

  useEffect(() => navigation.addListener('beforeRemove', announceSavedDraft), [navigation]);

  const header = (
    <>
      <ScreenHeader
        title="New post"
        leading="close"
        trailing={
          <Button
            label="Post"
            size="small"
            isLoading={isPublishing}
            disabled={!canContribute}
            onPress={submitForm}
            style={styles.postButton}
          />
        }
      />
      <ContributionNotice />
      {failure && canContribute && <FailureNotice failure={failure} />}
    </>
  );

  return (
    <FormScreen header={header}>
      <SegmentedControl segments={TYPE_SEGMENTS} value={type} onChange={setType} />
      <FormTextField
        control={control}
        name="title"
        {...TITLE_FIELDS[type]}
        characterLimit={MAX_TITLE_LENGTH}
        error={fieldErrors.title}
        multiline
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus(type === 'poll' ? 'options.0.text' : 'body')}
        style={styles.title}
      />
      {type === 'poll' ? (
        <PollOptionFields form={form} error={fieldErrors.options} />
      ) : (
        <StoryFields control={control} errors={fieldErrors} />
      )}
      <TopicsField control={control} error={fieldErrors.topicIds} />
      {hasDraft && (
        <TextButton
          label="Discard draft"
          color="textMuted"
          onPress={() => setIsConfirmingDiscard(true)}
        />
      )}
      <ConfirmationSheet
        isVisible={isConfirmingDiscard}
        title="Discard this draft?"
        message="What you've written will be deleted."
        confirmLabel="Discard"
        cancelLabel="Keep writing"
        onConfirm={discardDraft}
        onClose={() => setIsConfirmingDiscard(false)}
      />
      {conflict && <DraftConflictSheet {...conflict} />}
    </FormScreen>
  );
}

/** Renders nothing when the fields show the failure themselves. */
function FailureNotice({ failure: { fields, status, message } }: { failure: ErrorDescription }) {
  if (Object.keys(fields).length > 0) {
    return null;
  }
  return status === 429 ? (
    <Notice icon={Clock} tone="warning" message={message} />
  ) : (
    <Notice icon={CircleAlert} tone="error" message={message} />
  );
}

const styles = StyleSheet.create({
  postButton: { marginRight: spacing.md },
  title: { minHeight: 74 },
});
