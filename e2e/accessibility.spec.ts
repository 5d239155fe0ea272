// One state of each reader screen. `npm run screenshots` checks every other state.
import { test } from './support/fixtures';
import { openSettings, saveCluster } from './support/reader';

test('the first-run screens are accessible', async ({ app, page }) => {
  await app.launch();
  await app.checkAccessibility('Welcome');

  await app.pressButton('Get started');
  await page.getByRole('checkbox', { name: 'Arsenal' }).click();
  await app.checkAccessibility('Choose clubs');
});

test('Feed and its sheet are accessible', async ({ app }) => {
  const card = app.getCard('sources').first();
  await app.open();
  await card.waitFor();
  await app.checkAccessibility('Feed');

  await app.longPress(card);
  await app.checkAccessibility('the long-press sheet');
});

test('Story Detail and the in-app browser are accessible', async ({ app, page }) => {
  const articleRow = page.getByTestId('article-row').first();
  await app.open();
  await app.getCard('sources').first().click();
  await articleRow.waitFor();
  await app.checkAccessibility('Story Detail');

  await articleRow.click();
  await app.checkAccessibility('the in-app browser');
});

test('Topics and Blocked are accessible', async ({ app, page }) => {
  await app.open();
  await app.openTab('Topics');
  await page.getByRole('radio', { name: 'Block Barcelona' }).click();
  await app.checkAccessibility('Topics');

  await app.pressButton('Blocked');
  await app.checkAccessibility('Blocked');
});

test('Search and the topic page are accessible', async ({ app, page }) => {
  await app.open();
  await app.pressButton('Search');
  await page.getByRole('searchbox').fill('arsenal');
  await page.getByRole('heading', { name: 'Topics' }).waitFor();
  await app.checkAccessibility('Search');

  await app.pressButton('Arsenal, Premier League');
  await page.getByRole('heading', { name: 'Latest stories' }).waitFor();
  await app.checkAccessibility('the topic page');
});

test('Read Later is accessible', async ({ app, server }) => {
  const { cluster } = await server.publishDeal();
  await saveCluster(app, cluster.id);
  await app.openTab('Read Later');
  await app.checkAccessibility('Read Later');
});

test('Settings and its screens are accessible', async ({ app }) => {
  await app.open();
  await openSettings(app);
  await app.checkAccessibility('Settings');

  await app.pressButton('Privacy and community rules');
  await app.checkAccessibility('the privacy notice');

  await app.pressButton('Back');
  await app.pressButton('Send feedback');
  await app.checkAccessibility('Send feedback');
});
