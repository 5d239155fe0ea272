import { expect, test } from './support/fixtures';

const TOPIC_NAMES_BY_SEARCH_TEXT = {
  mbappe: /^Kylian Mbappé,/,
  spurs: /^Tottenham/,
  'man utd': /^Man(chester)? United,/,
};

for (const [searchText, topicName] of Object.entries(TOPIC_NAMES_BY_SEARCH_TEXT)) {
  test(`finds the topic for "${searchText}" in Topics`, async ({ app, page }) => {
    await app.open();
    await app.openTab('Topics');
    await app.openTab('Following');

    await page.getByRole('searchbox').fill(searchText);

    await expect(page.getByRole('button', { name: topicName })).toBeVisible();
  });
}

test('finds a topic and its cluster without case or accents', async ({ app, page, server }) => {
  const { playerName } = await server.publishDeal({ club: 'Atlético Madrid' });
  await app.open();
  await app.pressButton('Search');

  await page.getByRole('searchbox').fill('ATLETICO MAD');

  await expect(page.getByRole('radio', { name: 'Follow Atlético' })).toBeVisible();
  await expect(app.getCard(playerName)).toBeVisible();
});

test('keeps a recent search after a restart', async ({ app, page }) => {
  await app.open();
  await app.pressButton('Search');
  await page.getByRole('searchbox').fill('loan deal');
  await page.keyboard.press('Enter');

  await app.launch();

  await app.pressButton('Search');
  await expect(page.getByRole('button', { name: 'loan deal', exact: true })).toBeVisible();
});
