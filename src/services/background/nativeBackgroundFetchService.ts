import BackgroundFetch, { type BackgroundFetchConfig } from 'react-native-background-fetch';
import type { BackgroundFetchService, BackgroundTask } from './BackgroundFetchService';

const CONFIG: BackgroundFetchConfig = {
  // In minutes; 15 is the minimum of both platforms.
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

/** The OS throttles an app that leaves `taskId` unfinished, so a failed task finishes too. */
async function runTask(task: BackgroundTask, taskId: string): Promise<void> {
  try {
    await task();
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

export const nativeBackgroundFetchService: BackgroundFetchService = {
  async scheduleTask(task) {
    try {
      await BackgroundFetch.configure(
        CONFIG,
        taskId => runTask(task, taskId),
        taskId => BackgroundFetch.finish(taskId),
      );
    } catch {
      // iOS rejects while Background App Refresh is off. Foreground polling is unaffected.
    }
  },

  registerHeadlessTask(task) {
    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? BackgroundFetch.finish(taskId) : runTask(task, taskId),
    );
  },
};
