import { getPushSwitch } from '../support/device';
import { test } from '../support/fixtures';
import { openSettings } from '../support/reader';

test.beforeEach(async ({ app }) => {
  await app.open();
  await openSettings(app);
});

test('enabled, with a notification', async ({ app, page }) => {
  await getPushSwitch(page).click();
  await page.evaluate(() => fakeDevice.push.emitTestNotification());
  await app.captureScreenshot('notifications-enabled');
});

test('permission denied', async ({ app, page }) => {
  await page.evaluate(() => fakeDevice.notificationCenter.store.setState({ permission: 'denied' }));
  await getPushSwitch(page).click();
  await page.getByText('Enable in system settings').waitFor();
  await app.captureScreenshot('notifications-denied');
});

test('threshold sheet', async ({ app, page }) => {
  await app.pressButton(/Notify me about/);
  await page.getByRole('radio', { name: 'Off' }).hover();
  await app.captureScreenshot('notifications-threshold');
});
