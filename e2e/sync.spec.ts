import type { Session, SyncOperation, SyncState } from '../src/api';
import type { AppDriver } from './support/AppDriver';
import type { DevServer } from './support/DevServer';
import { expect, test } from './support/fixtures';
import { createMember, createSession, openSignedIn } from './support/members';
import { saveCluster } from './support/reader';
import { signInWithPassword, signOut } from './support/signInSteps';

/** Syncs as another device of `member` would. */
function syncAccount(
  server: DevServer,
  member: Session,
  changes: Omit<SyncOperation, 'changedAt'>[] = [],
): Promise<SyncState> {
  const operations = changes.map(change => ({ ...change, changedAt: new Date().toISOString() }));
  return server.sendRequest('POST', '/v1/me/sync', { data: { operations }, token: member.token });
}

async function waitForAccountState(
  server: DevServer,
  member: Session,
  expected: Record<string, unknown>,
) {
  await expect.poll(() => syncAccount(server, member)).toMatchObject(expected);
}

function getTopicControl(device: AppDriver, name: string | RegExp) {
  return device.page.getByRole('radio', { name, exact: true });
}

async function expectFollowedClubs(app: AppDriver, expectedNames: string[]) {
  await app.openTab('Topics');
  await app.openTab('Following');
  await expect(app.page.getByRole('button', { name: /, Premier League$/ })).toHaveText(
    expectedNames.map(name => new RegExp(name)),
  );
}

test("merges the device's data into the account, where a block beats a follow", async ({
  app,
  server,
}) => {
  const member = await createMember(server);
  await syncAccount(server, member, [
    { action: 'followTopic', itemId: 'arsenal' },
    { action: 'blockTopic', itemId: 'chelsea' },
  ]);
  const { cluster } = await server.publishDeal();
  await saveCluster(app, cluster.id);
  await app.openTab('Topics');
  await getTopicControl(app, 'Follow Chelsea').click();
  await getTopicControl(app, 'Follow Liverpool').click();

  await signInWithPassword(app, member.profile.email);

  await expectFollowedClubs(app, ['Arsenal', 'Liverpool']);
  await waitForAccountState(server, member, {
    blockedTopics: [{ id: 'chelsea' }],
    savedItems: [{ itemId: cluster.id }],
  });
});

test('opens offline a cluster that another device saved', async ({ app, page, server }) => {
  const member = await createMember(server);
  const { cluster, playerName } = await server.publishDeal({ sourceCount: 3 });
  await syncAccount(server, member, [{ action: 'saveCluster', itemId: cluster.id }]);
  await openSignedIn(app, member);
  await app.openTab('Read Later');
  await page.getByText('1 saved').waitFor();
  await app.setOffline(true);

  await page.getByRole('button', { name: playerName }).click();

  await expect(page.getByRole('heading', { name: '3 sources' })).toBeVisible();
});

test.describe('two devices', () => {
  let member: Session;

  test.beforeEach(async ({ app, secondApp, server }) => {
    member = await createMember(server);
    await openSignedIn(app, member);
    await openSignedIn(secondApp, await createSession(server, member.profile.email));
    for (const device of [app, secondApp]) {
      await device.openTab('Topics');
      await getTopicControl(device, 'Follow Arsenal').waitFor();
    }
  });

  test('keep the edits that each made offline', async ({ app, secondApp, server }) => {
    await app.setOffline(true);
    await secondApp.setOffline(true);
    await getTopicControl(app, 'Follow Arsenal').click();
    await getTopicControl(secondApp, 'Follow Chelsea').click();

    await app.setOffline(false);
    await waitForAccountState(server, member, { followedTopics: [{ id: 'arsenal' }] });
    await secondApp.setOffline(false);

    await expectFollowedClubs(secondApp, ['Arsenal', 'Chelsea']);
    await app.setOffline(true);
    await app.setOffline(false);
    await expectFollowedClubs(app, ['Arsenal', 'Chelsea']);
  });

  test('do not bring back a deletion with an older offline edit', async ({
    app,
    secondApp,
    server,
  }) => {
    await secondApp.setOffline(true);
    await getTopicControl(secondApp, 'Follow Arsenal').click();
    await getTopicControl(app, 'Follow Arsenal').click();
    await getTopicControl(app, /^Neutral.* Arsenal$/).click();
    await getTopicControl(app, 'Follow Chelsea').click();
    await waitForAccountState(server, member, { followedTopics: [{ id: 'chelsea' }] });

    await secondApp.setOffline(false);

    await expectFollowedClubs(secondApp, ['Chelsea']);
  });
});

test('passes nothing from one account to the next on the same device', async ({ app, server }) => {
  const [firstMember, secondMember] = [await createMember(server), await createMember(server)];
  await syncAccount(server, secondMember, [{ action: 'followTopic', itemId: 'chelsea' }]);
  await openSignedIn(app, firstMember);
  await app.openTab('Topics');
  await getTopicControl(app, 'Follow Arsenal').click();
  await signOut(app);

  await signInWithPassword(app, secondMember.profile.email);

  await expectFollowedClubs(app, ['Chelsea']);
});
