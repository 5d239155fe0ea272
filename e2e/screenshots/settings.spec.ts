import type { ClusterPage } from '../../src/api';
import { test } from '../support/fixtures';
import { openSettings, saveCluster } from '../support/reader';

test('Read Later', async ({ app, page, server }) => {
  await app.open();
  await app.openTab('Read Later');
  await app.captureScreenshot('read-later-empty');

  const feed: ClusterPage = await server.sendRequest('GET', '/v1/feed?limit=3');
  for (const cluster of feed.items) {
    await saveCluster(app, cluster.id);
  }
  await app.launch();
  await app.openTab('Read Later');
  await app.setOffline(true);
  await app.captureScreenshot('read-later-offline');

  await app.setOffline(false);
  await app.swipeLeft(page.getByRole('button', { name: 'Saved' }).nth(1));
  await page.getByRole('button', { name: 'Delete' }).waitFor();
  await app.captureScreenshot('read-later-swipe');
});

test('Blocked', async ({ app, page }) => {
  await app.open();
  await app.openTab('Topics');
  await app.pressButton('Blocked');
  await app.captureScreenshot('blocked-empty');

  await app.pressButton('Browse topics');
  await page.getByRole('radio', { name: 'Block Barcelona' }).click();
  await app.openTab('Feed');
  await app.longPress(app.getCard('').first());
  await app.pressButton(/^Block source/);
  await app.openTab('Topics');
  await app.pressButton('Blocked');
  await app.captureScreenshot('blocked');
});

test('Settings and legal documents', async ({ app, page }) => {
  await app.open();
  await openSettings(app);
  await page.getByText('Contact us').waitFor();
  await app.captureScreenshot('settings');

  await app.pressButton('Privacy and community rules');
  await app.captureScreenshot('privacy-notice');

  await app.openTab('Community rules');
  await app.captureScreenshot('community-rules');
});

test('Send feedback', async ({ app, page }) => {
  await app.open();
  await openSettings(app);
  await app.pressButton('Send feedback');
  await app.pressButton('Send');
  await app.captureScreenshot('feedback-invalid');

  await page.getByRole('textbox').fill('Love the timelines. Could you add more Scottish sources?');
  await app.captureScreenshot('feedback');

  await app.setOffline(true);
  await app.captureScreenshot('feedback-offline');

  await app.setOffline(false);
  await app.pressButton('Back');
  await app.captureScreenshot('feedback-discard');

  await app.pressButton('Keep writing');
  await app.pressButton('Send');
  await page.getByText('Thanks for your feedback').waitFor();
  await app.captureScreenshot('feedback-sent');
});
