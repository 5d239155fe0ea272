import { test } from '../support/fixtures';

const TOPICS_URL = '**/v1/topics?*';

test('onboarding', async ({ app, page }) => {
  await app.launch();
  await app.captureScreenshot('welcome');

  await app.pressButton('Get started');
  await page.getByRole('checkbox', { name: 'Barcelona' }).click();
  await page.getByRole('checkbox', { name: 'Arsenal' }).click();
  await app.captureScreenshot('choose-clubs');

  await page.getByRole('searchbox').fill('zzz');
  await page.getByText('No results').waitFor();
  await app.captureScreenshot('choose-clubs-no-results');
});

test('Topics', async ({ app, page }) => {
  await app.open();
  await app.openTab('Topics');
  await app.openTab('Following');
  await app.captureScreenshot('topics-following-empty');

  await app.openTab('Leagues');
  await page.getByRole('radio').first().waitFor();
  await app.captureScreenshot('topics-leagues');

  await app.openTab('Players');
  await page.getByRole('radio').first().waitFor();
  await app.captureScreenshot('topics-players');

  await app.openTab('Clubs');
  await page.getByRole('radio', { name: 'Follow Barcelona' }).click();
  await page.getByRole('radio', { name: 'Follow Arsenal' }).click();
  await page.getByRole('radio', { name: 'Block Liverpool' }).click();
  await app.captureScreenshot('topics-clubs');
});

test('topic lists while loading', async ({ app, page }) => {
  await page.route(TOPICS_URL, () => {});
  await app.launch();
  await app.pressButton('Get started');
  await app.captureScreenshot('choose-clubs-loading');

  await app.pressButton('Skip');
  await app.openTab('Topics');
  await app.captureScreenshot('topics-loading');
});

test('Topics and Search offline', async ({ app, page }) => {
  await app.open();
  await app.setOffline(true);
  await app.pressButton('Search');
  await page.getByRole('searchbox').fill('real');
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await app.captureScreenshot('search-offline');

  await app.pressButton('Cancel');
  await app.openTab('Topics');
  await page.getByText("Couldn't load topics").waitFor();
  await app.captureScreenshot('topics-offline');
});

test('club and league pages', async ({ app, page }) => {
  await app.open('/topics/premier-league');
  await app.getCard('').first().waitFor();
  await app.captureScreenshot('topic-league');

  await app.open('/topics/arsenal');
  await app.pressButton('Follow');
  await app.getCard('').first().waitFor();
  await app.captureScreenshot('topic-club');

  await app.pressButton('Block');
  await app.captureScreenshot('topic-blocked');

  await app.open('/topics/elversberg');
  await page.getByText('All quiet for now').waitFor();
  await app.captureScreenshot('topic-empty');
});

test('topic page while loading and after a failure', async ({ app, page }) => {
  await page.route('**/v1/topics/elversberg', () => {});
  await app.open('/topics/elversberg');
  await app.captureScreenshot('topic-loading');

  await app.open('/topics/unknown-club');
  await page.getByText("Couldn't load this topic").waitFor();
  await app.captureScreenshot('topic-error');
});

test('player timeline', async ({ app }) => {
  await app.open('/topics/tiago-varela');
  await app.getCard('Deal off').waitFor();
  await app.captureScreenshot('topic-player');
});

test('Search', async ({ app, page }) => {
  await app.open();
  await app.pressButton('Search');
  await page.getByRole('searchbox').fill('real madrid');
  await page.keyboard.press('Enter');
  await page.getByRole('heading', { name: 'Topics' }).waitFor();
  await app.captureScreenshot('search-results');

  await page.getByRole('searchbox').fill('zzz');
  await page.getByText('No results').waitFor();
  await app.captureScreenshot('search-no-results');

  await app.pressButton('Clear search');
  await page.getByRole('heading', { name: 'Popular clubs' }).waitFor();
  await app.captureScreenshot('search-recent');
});
