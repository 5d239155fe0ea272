import { expect, test } from './support/fixtures';
import { followTopic } from './support/reader';

test(
  'shows only the followed club in My Feed',
  { tag: '@acceptance-4' },
  async ({ app, page, server }) => {
    const { playerName } = await server.publishDeal({ club: 'Brentford' });
    await server.publishDeal({ club: 'Fulham' });
    await app.open();

    await followTopic(app, 'Brentford');

    await app.openTab('Feed');
    await app.openTab('My Feed');
    await expect(await app.scrollTo(app.getCard(playerName))).toBeVisible();
    const visibleCards = page.getByTestId('cluster-card').filter({ has: page.getByRole('button') });
    await expect(visibleCards.filter({ hasNotText: 'Brentford' })).toHaveCount(0);
  },
);

test("shows a club's cluster in My Feed when its league is followed", async ({ app, server }) => {
  const { playerName } = await server.publishDeal({ club: 'Feyenoord' });
  await app.open();

  await followTopic(app, 'Eredivisie');

  await app.openTab('Feed');
  await app.openTab('My Feed');
  await expect(await app.scrollTo(app.getCard(playerName))).toBeVisible();
});

test("opens a club's page from its topic chip", async ({ app, page, server }) => {
  const { playerName } = await server.publishDeal({ club: 'Everton' });
  await app.open();
  const card = await app.scrollTo(app.getCard(playerName));

  await card.getByText('Everton', { exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Everton' })).toBeVisible();
  await expect(app.getCard(playerName)).toBeVisible();
});

test("lists a player's clusters newest first", async ({ app, page, server }) => {
  const [source] = await server.listSources();
  const tenDaysAgo = new Date(Date.now() - 10 * 24 * 3_600_000).toISOString();
  await server.publishArticles([
    { sourceId: source.id, title: 'Lazio eye move for Jordan Pickford', publishedAt: tenDaysAgo },
    { sourceId: source.id, title: 'Torino agree deal to sign Jordan Pickford' },
  ]);

  await app.open('/topics/jordan-pickford');

  await expect(page.getByRole('button', { name: 'Jordan Pickford' })).toHaveText([
    /Torino/,
    /Lazio/,
  ]);
});
