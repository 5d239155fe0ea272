export type BackgroundTask = () => Promise<void>;

export interface BackgroundFetchService {
  /** Asks the OS to run `task` periodically while the app is in the background. */
  scheduleTask(task: BackgroundTask): Promise<void>;
  /** Sets the task that Android runs instead after the app is terminated. Call it from the entry point. */
  registerHeadlessTask(task: BackgroundTask): void;
}
