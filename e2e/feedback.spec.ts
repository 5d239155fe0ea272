import { expect, test } from './support/fixtures';
import { openSettings } from './support/reader';

const MESSAGE = 'Please add more Scottish sources.';

test.beforeEach(async ({ app, page }) => {
  await app.open();
  await openSettings(app);
  await app.pressButton('Send feedback');
  await page.getByRole('textbox', { name: 'Your message' }).fill(MESSAGE);
});

test('sends feedback without an account', async ({ app, page }) => {
  await app.pressButton('Send');

  await expect(page.getByText('Thanks for your feedback')).toBeVisible();
});

test('keeps the message when the server is unreachable', async ({ app, page }) => {
  await page.route('**/v1/feedback', route => route.abort());

  await app.pressButton('Send');

  await expect(page.getByRole('alert')).toHaveText("Couldn't reach the server");
  await expect(page.getByRole('textbox', { name: 'Your message' })).toHaveValue(MESSAGE);
});
