import { expect, test } from './support/fixtures';
import { saveCluster } from './support/reader';

test(
  'opens a saved cluster offline after a restart',
  { tag: '@acceptance-6' },
  async ({ app, page, server }) => {
    const { playerName, cluster } = await server.publishDeal({ sourceCount: 3 });
    await saveCluster(app, cluster.id);
    await app.setOffline(true);
    await app.launch();
    await app.openTab('Read Later');

    await page.getByRole('button', { name: playerName }).click();

    await expect(page.getByRole('heading', { name: '3 sources' })).toBeVisible();
  },
);

test.describe('after a swipe to delete', () => {
  test.beforeEach(async ({ app, page, server }) => {
    const { playerName, cluster } = await server.publishDeal();
    await saveCluster(app, cluster.id);
    await app.openTab('Read Later');
    await app.swipeLeft(page.getByRole('button', { name: playerName }));
    await app.pressButton('Delete');
  });

  test('Read Later is empty', async ({ page }) => {
    await expect(page.getByText('Nothing saved yet')).toBeVisible();
  });

  test('Undo restores the item', async ({ app, page }) => {
    await app.pressButton('Undo');

    await expect(page.getByText('1 saved')).toBeVisible();
  });
});
