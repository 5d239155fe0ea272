import { expect, test } from '../support/fixtures';

const FEED_URL = '**/v1/feed*';
const CLUSTER_URL = '**/v1/clusters/*';

test('feed segments', async ({ app, page }) => {
  await app.open();
  await expect(app.getCard('sources').first()).toBeVisible();
  await app.captureScreenshot('feed');

  await app.scrollTo(page.getByTestId('ad-card').first());
  await app.captureScreenshot('feed-ad');

  await app.openTab('My Feed');
  await expect(app.getCard('sources').first()).toBeVisible();
  await app.captureScreenshot('feed-my-feed');

  await app.openTab('Done Deals');
  await expect(app.getCard('Done deal').nth(2)).toBeVisible();
  await app.captureScreenshot('feed-done-deals');
});

test('long-press sheet and collapsed mode', async ({ app, page }) => {
  await app.open();
  await app.longPress(app.getCard('sources').first());
  await app.captureScreenshot('feed-sheet');

  await app.pressButton('Block topic');
  await app.captureScreenshot('feed-sheet-topics');

  await page.getByRole('dialog').getByRole('button').first().click();
  await app.pressButton('Turn on collapsed mode');
  await expect(page.getByTestId('ad-card').first()).toBeVisible();
  await app.captureScreenshot('feed-collapsed');
});

test('feed without stored stories', async ({ app, page }) => {
  await page.route(FEED_URL, () => {});
  await app.open();
  await expect(page.getByLabel('Loading stories')).toBeVisible();
  await app.captureScreenshot('feed-loading');

  await page.route(FEED_URL, route => route.abort());
  await app.launch();
  await expect(page.getByText("Couldn't load stories")).toBeVisible();
  await app.captureScreenshot('feed-error');

  await app.setOffline(true);
  await expect(page.getByText('connect to load news')).toBeVisible();
  await app.captureScreenshot('feed-offline-empty');

  await page.route(FEED_URL, route => route.fulfill({ json: { items: [], nextCursor: null } }));
  await app.setOffline(false);
  await expect(page.getByText('as soon as it breaks')).toBeVisible();
  await app.captureScreenshot('feed-empty');
});

test('feed with stored stories', async ({ app, page, server }) => {
  await app.open();
  await app.scrollTo(page.getByTestId('ad-card').first());
  await app.setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await app.captureScreenshot('feed-offline');

  await server.publishDeal();
  await app.setOffline(false);
  await expect(page.getByRole('button', { name: 'New stories' })).toBeVisible();
  await app.captureScreenshot('feed-new-stories');

  await page.route(FEED_URL, () => {});
  await app.launch();
  await expect(page.getByLabel('Refreshing')).toBeVisible();
  await app.captureScreenshot('feed-refreshing');

  await page.route(FEED_URL, route => route.abort());
  await app.launch();
  await expect(page.getByText("Couldn't refresh")).toBeVisible();
  await app.captureScreenshot('feed-refresh-failed');
});

test('story detail and in-app browser', async ({ app, page }) => {
  const articleRows = page.getByTestId('article-row');
  await app.open();
  await app.getCard('sources').first().click();
  await expect(articleRows.first()).toBeVisible();
  await app.captureScreenshot('story');

  await app.pressButton('Save for later');
  await app.scrollTo(page.getByRole('heading', { name: 'Tags' }));
  await app.captureScreenshot('story-scrolled');

  await articleRows.first().click();
  await expect(page.getByTitle('Article').contentFrame().locator('h1')).toBeVisible();
  await app.captureScreenshot('browser');

  await app.pressButton('Close');
  await app.setOffline(true);
  await app.captureScreenshot('story-offline');

  await articleRows.first().click();
  await expect(page.getByText("Couldn't load this page")).toBeVisible();
  await app.captureScreenshot('browser-offline');

  await app.setOffline(false);
  await app.pressButton('Close');
  await app.pressButton('Back');
  await app.captureScreenshot('feed-opened-story');
});

test('story detail without a stored copy', async ({ app, page }) => {
  const missingStoryPath = '/clusters/999999999';
  await app.open(missingStoryPath);
  await expect(page.getByText('no longer available')).toBeVisible();
  await app.captureScreenshot('story-unavailable');

  await page.route(CLUSTER_URL, () => {});
  await app.launch(missingStoryPath);
  await expect(page.getByLabel('Loading story')).toBeVisible();
  await app.captureScreenshot('story-loading');

  await page.route(CLUSTER_URL, route => route.abort());
  await app.launch(missingStoryPath);
  await expect(page.getByText("Couldn't load this story")).toBeVisible();
  await app.captureScreenshot('story-error');
});
