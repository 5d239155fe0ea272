import { DevSettings } from 'react-native';
import type { DeviceServices } from '../../src/services/DeviceServices';
import { nativeNotificationCenter } from '../../src/services/nativeDeviceServices';
import { FakeBillingService } from './fakeBillingService';
import { createFakePushService } from './fakePushService';

/** Returns the fakes of a debug build. The OS still displays the notifications. */
export function setUpPhoneDeviceServices(): Pick<DeviceServices, 'billing' | 'push'> {
  const push = createFakePushService(nativeNotificationCenter);
  DevSettings.addMenuItem('Emit test notification', push.emitTestNotification);
  return { billing: new FakeBillingService(), push };
}
