import type { BackgroundFetchService } from './background/BackgroundFetchService';
import type { BillingService } from './billing/BillingService';
import type { PushService } from './push/PushService';
import type { WidgetService } from './widget/WidgetService';

export interface DeviceServices {
  backgroundFetch: BackgroundFetchService;
  billing: BillingService;
  push: PushService;
  widget: WidgetService;
}
