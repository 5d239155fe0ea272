import type { FeedbackInput, Operator } from '../../src/api';
import type { Router } from './router';

export function registerReaderRoutes(router: Router) {
  const feedbackMessages: string[] = [];

  router.get<Operator>('/v1/operator', () => ({ contactEmail: 'team@swoop.example' }));

  router.post<void, FeedbackInput>('/v1/feedback', ({ body }) => {
    feedbackMessages.push(body.text);
  });

  return { feedbackMessages };
}
