import type { PropsWithChildren } from 'react';
import { AppRegistry } from 'react-native';
import type { DeviceServices } from '../../src/services/DeviceServices';
import { createFakeDeviceServices, type FakeDeviceServices } from '../fakes/fakeDeviceServices';
import { NotificationTray } from './NotificationTray';

declare global {
  /** Lets the browser console and Playwright control the fakes. */
  var fakeDevice: FakeDeviceServices;
}

function AppWithNotificationTray({ children }: PropsWithChildren) {
  return (
    <>
      {children}
      <NotificationTray notificationCenter={fakeDevice.notificationCenter} />
    </>
  );
}

/** Returns the fakes of the browser preview, and draws their notifications above the app. */
export function setUpPreviewDeviceServices(): DeviceServices {
  globalThis.fakeDevice = createFakeDeviceServices();
  // The push toggle is persisted, so a reload must not reset the permission.
  fakeDevice.notificationCenter.store.setState({ permission: 'granted' });
  AppRegistry.setWrapperComponentProvider(() => AppWithNotificationTray);
  return fakeDevice;
}
