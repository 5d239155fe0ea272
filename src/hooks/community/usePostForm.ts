import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { describeError } from '../../api';
import { useDraftsStore } from '../../store/draftsStore';
import {
  EMPTY_POST_DRAFT,
  publishablePostSchema,
  toPostInput,
  type PostDraft,
} from '../../utils/community/postDraft';
import { useRequireSignIn } from '../useRequireSignIn';
import { useCreatePost } from './usePosts';

/** The Compose form. It starts from the stored draft and stores every change. */
export function usePostForm(onPublished: () => void) {
  const requireSignIn = useRequireSignIn();
  const { mutate: createPost, isPending, error, variables } = useCreatePost();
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

  function publishStoredDraft() {
    // Signing in to another account clears the draft before this runs.
    const storedDraft = useDraftsStore.getState().postDraft;
    if (storedDraft) {
      createPost(toPostInput(storedDraft.id, storedDraft.values), { onSuccess: onPublished });
    }
  }

  return {
    form,
    hasDraft: postDraft !== null,
    isPublishing: isPending,
    /** Why the server did not publish the draft. An edit clears it. */
    failure: error && variables?.id === postDraft?.id ? describeError(error) : undefined,
    submitForm: form.handleSubmit(() => requireSignIn('publish your post', publishStoredDraft)),
    discardDraft: () => form.reset(EMPTY_POST_DRAFT),
  };
}
