import uuid from 'react-native-uuid';
import { z } from 'zod';
import { CommentTargetType } from '../api';
import { getRoom, type CommentTarget } from '../utils/community/content';
import { isPostDraftEmpty, postDraftSchema, type PostDraft } from '../utils/community/postDraft';
import { createLenientArraySchema, createPersistedStore } from './createPersistedStore';
import { topicSchema } from './schemas';
import { useSyncStore } from './syncStore';

const unsentCommentSchema = z.object({
  id: z.string(),
  targetType: z.enum(CommentTargetType),
  targetId: z.string(),
  text: z.string(),
  errorMessage: z.string().optional(),
});

export type UnsentComment = z.infer<typeof unsentCommentSchema>;

const storedPostDraftSchema = z.object({
  /** The post's idempotency key: sending the same draft again creates no second post. */
  id: z.string(),
  /** The `id` of the version that was last sent, which the server may have published. */
  submittedId: z.string().optional(),
  values: postDraftSchema.extend({ topics: createLenientArraySchema(topicSchema) }),
});

export type StoredPostDraft = z.infer<typeof storedPostDraftSchema>;

const schema = z.object({
  postDraft: storedPostDraftSchema.nullable().catch(null),
  /** The composer's text, by room. */
  commentDrafts: z.record(z.string(), z.string().optional()).catch({}),
  /** Submitted comments that the server has not confirmed, oldest first. */
  unsentComments: createLenientArraySchema(unsentCommentSchema),
});

export const useDraftsStore = createPersistedStore(
  { name: 'drafts', version: 1, schema },
  (set, get) => {
    function setCommentDraft(target: CommentTarget, text: string) {
      // JSON omits undefined values, so an emptied draft takes no storage.
      set({ commentDrafts: { ...get().commentDrafts, [getRoom(target)]: text || undefined } });
    }

    function addUnsentComment(comment: UnsentComment) {
      set({ unsentComments: [...get().unsentComments, comment] });
    }

    function removeUnsentComment(commentId: string) {
      set({ unsentComments: get().unsentComments.filter(({ id }) => id !== commentId) });
    }

    return {
      /** Each edit gets a new id, because the server answers a known id with its stored post. */
      savePostDraft: (formValues: PostDraft) => {
        // Parsing makes a copy: react-hook-form mutates `formValues` in place.
        const values = postDraftSchema.parse(formValues);
        if (isPostDraftEmpty(values)) {
          set({ postDraft: null });
        } else if (JSON.stringify(values) !== JSON.stringify(get().postDraft?.values)) {
          set({ postDraft: { ...get().postDraft, id: uuid.v4(), values } });
        }
      },
      markPostDraftSubmitted: (submittedId: string) => {
        const { postDraft } = get();
        set({ postDraft: postDraft && { ...postDraft, submittedId } });
      },
      clearPostDraft: () => set({ postDraft: null }),

      setCommentDraft,
      /** Moves the target's draft to `unsentComments`. Returns undefined for a blank draft. */
      submitCommentDraft: (target: CommentTarget): UnsentComment | undefined => {
        const text = get().commentDrafts[getRoom(target)]?.trim();
        if (!text) {
          return undefined;
        }
        const comment = { ...target, id: uuid.v4(), text };
        addUnsentComment(comment);
        setCommentDraft(target, '');
        return comment;
      },
      /** Moves an unsent comment back into the composer, before any text typed since. */
      editUnsentComment: (comment: UnsentComment) => {
        const draft = get().commentDrafts[getRoom(comment)];
        setCommentDraft(comment, draft ? `${comment.text}\n${draft}` : comment.text);
        removeUnsentComment(comment.id);
      },
      markCommentFailed: (commentId: string, errorMessage: string) =>
        set({
          unsentComments: get().unsentComments.map(comment =>
            comment.id === commentId ? { ...comment, errorMessage } : comment,
          ),
        }),
      addUnsentComment,
      removeUnsentComment,
    };
  },
);

// The owner outlives an expired session, so drafts survive signing in again, but neither a
// sign-out nor a change of account.
useSyncStore.subscribe(({ ownerUserId }, { ownerUserId: previousOwnerUserId }) => {
  if (previousOwnerUserId !== null && ownerUserId !== previousOwnerUserId) {
    useDraftsStore.setState(schema.parse({}));
  }
});
