import type {
  BackgroundFetchService,
  BackgroundTask,
} from '../../src/services/background/BackgroundFetchService';
import type { WidgetItem, WidgetService } from '../../src/services/widget/WidgetService';
import { FakeBillingService } from './fakeBillingService';
import { createFakeNotificationCenter } from './fakeNotificationCenter';
import { createFakePushService } from './fakePushService';

class FakeWidgetService implements WidgetService {
  items: WidgetItem[] = [];

  async setItems(items: WidgetItem[]): Promise<void> {
    this.items = items;
  }
}

/** Records the tasks. Call one to simulate a background run. */
class FakeBackgroundFetchService implements BackgroundFetchService {
  scheduledTask?: BackgroundTask;
  headlessTask?: BackgroundTask;

  async scheduleTask(task: BackgroundTask): Promise<void> {
    this.scheduledTask = task;
  }

  registerHeadlessTask(task: BackgroundTask): void {
    this.headlessTask = task;
  }
}

export type FakeDeviceServices = ReturnType<typeof createFakeDeviceServices>;

export function createFakeDeviceServices() {
  const notificationCenter = createFakeNotificationCenter();
  return {
    backgroundFetch: new FakeBackgroundFetchService(),
    billing: new FakeBillingService(),
    notificationCenter,
    push: createFakePushService(notificationCenter),
    widget: new FakeWidgetService(),
  };
}
