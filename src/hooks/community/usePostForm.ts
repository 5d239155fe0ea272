import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { describeError } from '../../api';
import { useDraftsStore } from '../../store/draftsStore';
import {
  EMPTY_POST_DRAFT,
  publishablePostSchema,
  type PostDraft,
} from '../../utils/community/postDraft';
import { useRequireSignIn } from '../useRequireSignIn';
import { DraftConflictError, usePublishDraft, type ConflictResolution } from './usePublishDraft';

/** The Compose form. It starts from the stored draft and stores every change. */
export function usePostForm(onPublished: () => void) {
  const requireSignIn = useRequireSignIn();
  const { mutate: publishDraft, isPending, error, variables, reset } = usePublishDraft();
  const postDraft = useDraftsStore(state => state.postDraft);
  const form = useForm<PostDraft>({
    resolver: zodResolver(publishablePostSchema),
    defaultValues: postDraft?.values ?? EMPTY_POST_DRAFT,
  });
  const { subscribe, trigger } = form;
  const { isSubmitted } = form.formState;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => useDraftsStore.getState().savePostDraft(values),
      }),
    [subscribe],
  );

  // The rules for options span several fields, so every edit revalidates the whole form.
  useEffect(() => {
    if (isSubmitted && postDraft) {
      trigger();
    }
  }, [postDraft, isSubmitted, trigger]);

  function publishStoredDraft(resolution?: ConflictResolution) {
    // Signing in to another account clears the draft before this runs.
    const draft = useDraftsStore.getState().postDraft;
    if (draft) {
      publishDraft({ draft, resolution }, { onSuccess: onPublished });
    }
  }

  const isConflict = error instanceof DraftConflictError;
  const hasFailed = error !== null && !isConflict && variables.draft.id === postDraft?.id;

  return {
    form,
    hasDraft: postDraft !== null,
    isPublishing: isPending,
    /** Why the server did not publish the draft. An edit clears it. */
    failure: hasFailed ? describeError(error) : undefined,
    conflict: isConflict
      ? { earlierPost: error.earlierPost, onResolve: publishStoredDraft, onClose: reset }
      : undefined,
    submitForm: form.handleSubmit(() => requireSignIn('publish your post', publishStoredDraft)),
    discardDraft: () => form.reset(EMPTY_POST_DRAFT),
  };
}
