import { advanceToNextPoll, getPushSwitch, openWithPushEnabled } from './support/device';
import { expect, test } from './support/fixtures';
import { openSettings } from './support/reader';

// Marks the earlier prominent clusters as notified, so that they do not use the device's daily limit.
test.beforeEach(async ({ server }) => {
  await server.runJob('poll');
  await server.runJob('notify');
});

test(
  'notifies once of a prominent cluster, and a tap opens it',
  { tag: '@acceptance-11' },
  async ({ app, page, server }) => {
    await openWithPushEnabled(app);
    const { playerName } = await server.publishDeal({ sourceCount: 4 });
    const notifications = page.getByTestId('notification');

    await server.runJob('notify');
    await advanceToNextPoll(page);
    await notifications.waitFor();
    await server.runJob('notify');
    await advanceToNextPoll(page);

    await expect(notifications).toHaveText([new RegExp(`4 sources are reporting.*${playerName}`)]);
    await notifications.click();
    await expect(page.getByRole('heading', { name: playerName })).toBeVisible();
    await expect(page.getByRole('heading', { name: '4 sources' })).toBeVisible();
    await expect(notifications).toHaveCount(0);
  },
);

test('does not notify of a cluster with three sources', async ({ app, page, server }) => {
  await openWithPushEnabled(app);
  await server.publishDeal({ sourceCount: 3 });
  const prominentDeal = await server.publishDeal({ sourceCount: 4 });

  await server.runJob('notify');
  await advanceToNextPoll(page);

  await expect(page.getByTestId('notification')).toHaveText([new RegExp(prominentDeal.playerName)]);
});

test('refers to the system settings when the permission is denied', async ({ app, page }) => {
  await app.open();
  await openSettings(app);
  await page.evaluate(() => fakeDevice.notificationCenter.store.setState({ permission: 'denied' }));

  await getPushSwitch(page).click();

  await expect(getPushSwitch(page)).toContainText('Enable in system settings');
});
