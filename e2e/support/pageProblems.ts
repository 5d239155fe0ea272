import type { Page } from '@playwright/test';

const ALLOWED_MESSAGES = [
  // Chromium logs every failed request, including those that a test fails on purpose.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  // react-native-web captures an onLayout handler and calls it on a timer. If the list has shrunk by
  // then, FlashList's handler holds a stale row index and throws this, without affecting the list.
  /^index out of bounds, not enough layouts/,
  // react-native-web's TouchableWithoutFeedback, which react-native-modal uses for its backdrop.
  /^Accessing element\.ref was removed in React 19/,
];

/** Returns a list that receives the page's console warnings, console errors and uncaught exceptions. */
export function recordPageProblems(page: Page): string[] {
  const messages: string[] = [];
  function recordMessage(message: string) {
    if (!ALLOWED_MESSAGES.some(pattern => pattern.test(message))) {
      messages.push(message);
    }
  }
  page.on('pageerror', error => recordMessage(error.message));
  page.on('console', message => {
    if (['warning', 'error'].includes(message.type())) {
      recordMessage(message.text());
    }
  });
  return messages;
}
