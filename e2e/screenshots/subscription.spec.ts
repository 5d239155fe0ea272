import type { AppDriver } from '../support/AppDriver';
import { SUBSCRIBE_LABEL } from '../support/device';
import { test } from '../support/fixtures';
import { createMember, openSignedIn } from '../support/members';
import { openSettings } from '../support/reader';

async function captureState(app: AppDriver, name: string, visibleText: string) {
  await app.page.getByText(visibleText).last().waitFor();
  await app.captureScreenshot(`subscription-${name}`);
}

test('loading', async ({ app, page }) => {
  await app.open();
  await openSettings(app);
  await page.evaluate(() => {
    fakeDevice.billing.listPlans = () => new Promise(() => {});
  });
  await app.pressButton(/Subscription/);
  await captureState(app, 'loading', 'Just the transfers');
});

test('unavailable', async ({ app, page }) => {
  await app.open();
  await openSettings(app);
  await page.evaluate(() => (fakeDevice.billing.isAvailable = false));
  await app.pressButton(/Subscription/);
  await captureState(app, 'unavailable', "Plans aren't available");
});

test.describe('signed in', () => {
  test.beforeEach(async ({ app, page, server }) => {
    await openSignedIn(app, await createMember(server), '/subscription');
    await page.getByText(SUBSCRIBE_LABEL).waitFor();
  });

  test('plans', async ({ app }) => {
    await captureState(app, 'plans', SUBSCRIBE_LABEL);
  });

  test('offline', async ({ app }) => {
    await app.setOffline(true);
    await captureState(app, 'offline', 'Connect to subscribe');
  });

  test('confirming', async ({ app, page }) => {
    await page.route('**/v1/me/purchases', () => {});
    await app.pressButton(SUBSCRIBE_LABEL);
    await captureState(app, 'confirming', 'Confirming your purchase');
  });

  test('pending', async ({ app, page }) => {
    await page.evaluate(() => (fakeDevice.billing.purchaseStatus = 'pending'));
    await app.pressButton(SUBSCRIBE_LABEL);
    await captureState(app, 'pending', 'waiting for approval');
  });

  test('cancelled', async ({ app, page }) => {
    await page.evaluate(() => (fakeDevice.billing.purchaseStatus = 'cancelled'));
    await app.pressButton(SUBSCRIBE_LABEL);
    await captureState(app, 'cancelled', 'Purchase cancelled');
  });

  test('failed', async ({ app, page }) => {
    await page.route('**/v1/me/purchases', route => route.abort());
    await app.pressButton(SUBSCRIBE_LABEL);
    await captureState(app, 'failed', 'ads are still on');
  });

  test('active', async ({ app }) => {
    await app.pressButton(SUBSCRIBE_LABEL);
    await captureState(app, 'active', "You're ad-free");
  });
});
