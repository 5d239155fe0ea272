import type { Locator } from '@playwright/test';
import type { AppDriver } from './support/AppDriver';
import { createPlayerName } from './support/DevServer';
import { expect, test } from './support/fixtures';

/** Returns the name of the source that it blocked. */
async function blockTopSource(app: AppDriver, card: Locator): Promise<string> {
  await app.longPress(card);
  const blockButton = app.page.getByRole('button', { name: 'Block source' });
  const [, sourceName] = (await blockButton.innerText()).split('"');
  await blockButton.click();
  await expect(app.page.getByRole('dialog')).toBeHidden();
  return sourceName;
}

test(
  'a fresh install with no network asks for a connection',
  { tag: '@acceptance-1' },
  async ({ app, page }) => {
    await app.setOffline(true);

    await app.launch();

    await expect(page.getByText('No stories yet — connect to load news')).toBeVisible();
  },
);

test(
  'three articles about one transfer form one card that lists all three',
  { tag: '@acceptance-2' },
  async ({ app, page, server }) => {
    const { playerName, sources } = await server.publishDeal({ sourceCount: 3 });
    await app.open();
    const card = await app.scrollTo(app.getCard(playerName));
    await expect(card).toContainText('+2 sources');

    await card.click();

    const articleRows = page.getByTestId('article-row');
    await expect(articleRows).toHaveCount(3);
    for (const source of sources) {
      await expect(articleRows.filter({ hasText: source.name })).toContainText(playerName);
    }
  },
);

test(
  'blocking a source removes its articles until it is unblocked',
  { tag: '@acceptance-3' },
  async ({ app, page, server }) => {
    const { playerName } = await server.publishDeal({ sourceCount: 3 });
    await app.open();
    const card = await app.scrollTo(app.getCard(playerName));

    const sourceName = await blockTopSource(app, card);

    await expect(card).toContainText('+1 source');
    await expect(page.getByTestId('cluster-card').filter({ hasText: sourceName })).toHaveCount(0);

    await app.openTab('Profile');
    await app.pressButton('Settings');
    await app.pressButton(/^Blocked/);
    await app.pressButton(`Unblock ${sourceName}`);
    await app.launch();

    await expect(await app.scrollTo(card)).toContainText(`${sourceName}+2 sources`);
  },
);

test(
  'My Feed hides a followed story that has a blocked topic',
  { tag: '@acceptance-5' },
  async ({ app, page, server }) => {
    const [source] = await server.listSources();
    const [blockedPlayer, otherPlayer] = [createPlayerName(), createPlayerName()];
    await server.publishArticles([
      { sourceId: source.id, title: `Brentford agree deal to sign ${blockedPlayer} from Udinese` },
      { sourceId: source.id, title: `Brentford open talks to sign defender ${otherPlayer}` },
    ]);
    await app.open();
    await app.openTab('Topics');
    await page.getByRole('searchbox').fill('Brentford');
    await page.getByLabel('Follow Brentford').click();
    await app.openTab('Feed');
    await app.openTab('My Feed');
    await app.longPress(await app.scrollTo(app.getCard(blockedPlayer)));
    await app.pressButton('Block topic');
    await page.getByRole('dialog').getByRole('button', { name: 'Udinese' }).click();
    await expect(page.getByText('Blocked Udinese')).toBeVisible();

    await app.launch();
    await app.openTab('My Feed');

    await expect(await app.scrollTo(app.getCard(otherPlayer))).toBeVisible();
    await expect(app.getCard(blockedPlayer)).toHaveCount(0);
  },
);

test(
  'collapsed mode neither shows nor requests images',
  { tag: '@acceptance-7' },
  async ({ app, page }) => {
    await app.open();
    const photoCard = await app.scrollTo(
      page
        .getByRole('button')
        .filter({ has: page.getByTestId('cluster-photo') })
        .first(),
    );
    const [headline] = (await photoCard.getAttribute('aria-label'))!.split(', ');
    await app.pressButton('Turn on collapsed mode');
    const imageUrls: string[] = [];
    page.on(
      'request',
      request => request.resourceType() === 'image' && imageUrls.push(request.url()),
    );

    await app.launch();

    await app.scrollTo(app.getCard(headline));
    await expect(page.getByTestId('cluster-cover')).toHaveCount(0);
    expect(imageUrls).toEqual([]);
  },
);

test('the feed loads when the connection returns', async ({ app, page }) => {
  await app.setOffline(true);
  await app.launch();
  await expect(page.getByText('connect to load news')).toBeVisible();

  await app.setOffline(false);

  await expect(page.getByTestId('cluster-card').first()).toBeVisible();
});

test("a deal's card goes from Rumour to Done deal", async ({ app, server }) => {
  const playerName = createPlayerName();
  const sources = await server.listSources();
  const reports = [
    { title: `Everton eye January move for winger ${playerName}`, expected: 'Rumour' },
    { title: `Everton open talks to sign ${playerName}`, expected: 'In talks' },
    { title: `Everton agree £18m deal for ${playerName}`, expected: 'Agreed' },
    { title: `Everton confirm signing of ${playerName}`, expected: 'Done deal' },
  ];

  for (const [index, { title, expected }] of reports.entries()) {
    await server.publishArticles([{ sourceId: sources[index].id, title }]);
    await app.open();
    await expect(app.page.getByRole('progressbar')).toHaveCount(0);

    const card = await app.scrollTo(app.getCard(playerName));
    await expect(card.getByText(expected, { exact: true })).toBeVisible();
  }
});

test('an opened story says what changed since', async ({ app, server }) => {
  const { playerName, cluster } = await server.publishDeal({ club: 'Fulham', sourceCount: 1 });
  const newSources = (await server.listSources()).slice(1, 3);
  await app.open(`/clusters/${cluster.id}`);
  await expect(app.page.getByTestId('article-row')).toBeVisible();
  await server.publishArticles(
    newSources.map(source => ({
      sourceId: source.id,
      title: `Fulham confirm signing of ${playerName}`,
    })),
  );

  await app.launch();
  await app.openTab('Done Deals');

  await expect(app.getCard(playerName)).toContainText('Now a done deal · 2 new sources');
});

test('a segment keeps its scroll position', async ({ app, page }) => {
  await app.open();
  const adCard = await app.scrollTo(page.getByTestId('ad-card').first());

  await app.openTab('Done Deals');
  await app.openTab('Top');

  await expect(adCard).toBeInViewport();
});

test('the feed keeps its scroll position behind Story Detail', async ({ app, page, server }) => {
  const { playerName } = await server.publishDeal({ sourceCount: 2 });
  await app.open();
  const card = await app.scrollTo(app.getCard(playerName));
  await card.click();
  await expect(page.getByTestId('article-row')).toHaveCount(2);

  await app.pressButton('Back');

  await expect(card).toBeInViewport();
});

test('a tap on the Feed tab scrolls to the top', async ({ app, page }) => {
  await app.open();
  await app.scrollTo(page.getByTestId('ad-card').first());

  await app.openTab('Feed');

  await expect(page.getByTestId('cluster-list')).toHaveJSProperty('scrollTop', 0);
});

test("a story's sources are readable after an offline cold start", async ({
  app,
  page,
  server,
}) => {
  const { playerName } = await server.publishDeal({ sourceCount: 3 });
  await app.open();
  await app.scrollTo(app.getCard(playerName));
  await app.setOffline(true);
  await app.launch();

  await (await app.scrollTo(app.getCard(playerName))).click();

  await expect(page.getByTestId('article-row')).toHaveCount(3);
});

test('a tap on a source opens its article in the in-app browser', async ({ app, page, server }) => {
  const { playerName, cluster } = await server.publishDeal({ sourceCount: 1 });
  await app.open(`/clusters/${cluster.id}`);

  await page.getByTestId('article-row').click();

  await expect(page.getByTitle('Article').contentFrame().locator('h1')).toContainText(playerName);
});
