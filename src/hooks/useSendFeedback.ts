import { useMutation } from '@tanstack/react-query';
import { createFeedback, type FeedbackInput } from '../api';

export function useSendFeedback() {
  return useMutation({ mutationFn: (input: FeedbackInput) => createFeedback(input) });
}
