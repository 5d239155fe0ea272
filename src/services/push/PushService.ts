import type { DeviceInput } from '../../api';
import type { NotificationCenter } from './NotificationCenter';

export interface PushService extends Omit<NotificationCenter, 'displayNotification'> {
  /** Links the device to the current session, or to none, and replaces its blocks. */
  registerToken(deviceToken: string, blocks: DeviceInput): Promise<void>;
  unregisterToken(deviceToken: string): Promise<void>;
  /** Displays each of the device's pending notifications once. */
  receiveNotifications(deviceToken: string): Promise<void>;
}
