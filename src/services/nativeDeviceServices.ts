import { nativeBackgroundFetchService } from './background/nativeBackgroundFetchService';
import { storeBillingService } from './billing/storeBillingService';
import type { DeviceServices } from './DeviceServices';
import { createNotifeeNotificationCenter } from './push/notifeeNotificationCenter';
import { createPollingPushService } from './push/pollingPushService';
import { nativeWidgetService } from './widget/nativeWidgetService';

export const nativeNotificationCenter = createNotifeeNotificationCenter();

export const nativeDeviceServices: DeviceServices = {
  backgroundFetch: nativeBackgroundFetchService,
  billing: storeBillingService,
  push: createPollingPushService(nativeNotificationCenter),
  widget: nativeWidgetService,
};
