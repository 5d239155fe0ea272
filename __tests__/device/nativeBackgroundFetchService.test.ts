import './mockDeviceModules';
import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundTask } from '../../src/services/background/BackgroundFetchService';
import { nativeBackgroundFetchService } from '../../src/services/background/nativeBackgroundFetchService';

const backgroundFetch = jest.mocked(BackgroundFetch);

async function emitHeadlessEvent(task: BackgroundTask, { timeout = false } = {}) {
  nativeBackgroundFetchService.registerHeadlessTask(task);
  const [handleEvent] = backgroundFetch.registerHeadlessTask.mock.lastCall!;
  await handleEvent({ taskId: 'task-id', timeout });
}

beforeEach(() => jest.clearAllMocks());

it('finishes a fetch event after its task', async () => {
  const calls: string[] = [];
  backgroundFetch.finish.mockImplementationOnce(taskId => calls.push(`finish ${taskId}`));
  await nativeBackgroundFetchService.scheduleTask(async () => {
    await Promise.resolve();
    calls.push('task');
  });
  const [, handleEvent] = backgroundFetch.configure.mock.lastCall!;

  await handleEvent('task-id');

  expect(calls).toEqual(['task', 'finish task-id']);
});

it('resolves when the OS refuses background fetch', async () => {
  backgroundFetch.configure.mockRejectedValueOnce(new Error('status denied'));

  await expect(nativeBackgroundFetchService.scheduleTask(jest.fn())).resolves.toBeUndefined();
});

it('finishes a headless event whose task fails', async () => {
  const task = jest.fn().mockRejectedValue(new Error('task failed'));

  await expect(emitHeadlessEvent(task)).rejects.toThrow();

  expect(backgroundFetch.finish).toHaveBeenCalledWith('task-id');
});

it('finishes a headless timeout event without running the task', async () => {
  const task = jest.fn();

  await emitHeadlessEvent(task, { timeout: true });

  expect(task).not.toHaveBeenCalled();
  expect(backgroundFetch.finish).toHaveBeenCalledWith('task-id');
});
