import type { AppDriver } from './AppDriver';

export async function followTopic(app: AppDriver, topicName: string): Promise<void> {
  await app.openTab('Topics');
  await app.page.getByRole('searchbox').fill(topicName);
  await app.page.getByRole('radio', { name: `Follow ${topicName}`, exact: true }).click();
}

/** Launches the app on the cluster, saves it and returns to the tabs. */
export async function saveCluster(app: AppDriver, clusterId: string): Promise<void> {
  await app.open(`/clusters/${clusterId}`);
  await app.pressButton('Save for later');
  await app.pressButton('Back');
}

export async function openSettings(app: AppDriver): Promise<void> {
  await app.openTab('Profile');
  await app.pressButton('Settings');
}
