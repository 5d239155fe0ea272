import type { Page } from '@playwright/test';
import type { AppDriver } from './AppDriver';
import { openSettings } from './reader';

const POLL_INTERVAL_MS = 60_000;

export const SUBSCRIBE_LABEL = 'Subscribe for £14.99 a year';

export function getPushSwitch(page: Page) {
  return page.getByRole('switch', { name: 'Push notifications' });
}

function waitForPoll(page: Page) {
  return page.waitForResponse(
    response => response.url().endsWith('/v1/device/notifications') && response.ok(),
  );
}

/** Opens the app and turns push on in Settings. Resolves once the device is registered. */
export async function openWithPushEnabled(app: AppDriver): Promise<void> {
  const { page } = app;
  await page.clock.install();
  await app.open();
  await openSettings(app);
  await Promise.all([waitForPoll(page), getPushSwitch(page).click()]);
}

/** Advances the clock that `openWithPushEnabled` installed to the app's next poll. */
export async function advanceToNextPoll(page: Page): Promise<void> {
  await Promise.all([waitForPoll(page), page.clock.fastForward(POLL_INTERVAL_MS)]);
}
