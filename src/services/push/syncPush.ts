import { describeError, type DeviceInput } from '../../api';
import { getContentFilters } from '../../store/contentFilters';
import { usePreferencesStore } from '../../store/preferencesStore';
import { usePushStore } from '../../store/pushStore';
import { useSessionStore } from '../../store/sessionStore';
import type { PushService } from './PushService';

/** Identifies the registration that this process last uploaded. */
let uploadedRegistrationKey: string | undefined;
let previousSync: Promise<unknown> = Promise.resolve();

async function updateRegistration(push: PushService): Promise<void> {
  const { deviceToken, mayBeRegistered, setMayBeRegistered } = usePushStore.getState();
  const { blockedTopicIds, blockedSourceIds } = getContentFilters();
  const blocks: DeviceInput = {
    blockedTopicIds: [...blockedTopicIds],
    blockedSourceIds: [...blockedSourceIds],
  };
  const registrationKey = JSON.stringify([useSessionStore.getState().token, blocks]);
  if (mayBeRegistered && registrationKey === uploadedRegistrationKey) {
    return;
  }
  // A request that fails here can still have reached the server.
  uploadedRegistrationKey = undefined;
  setMayBeRegistered(true);
  await push.registerToken(deviceToken, blocks);
  uploadedRegistrationKey = registrationKey;
}

async function removeRegistration(push: PushService): Promise<void> {
  const { deviceToken, mayBeRegistered, setMayBeRegistered } = usePushStore.getState();
  uploadedRegistrationKey = undefined;
  if (mayBeRegistered) {
    await push.unregisterToken(deviceToken);
    setMayBeRegistered(false);
  }
}

async function shouldReceiveNotifications(push: PushService): Promise<boolean> {
  return (
    usePushStore.getState().isPushEnabled &&
    usePreferencesStore.getState().pushThreshold !== 'off' &&
    push.hasPermission()
  );
}

async function runSync(push: PushService): Promise<void> {
  if (!(await shouldReceiveNotifications(push))) {
    return removeRegistration(push);
  }
  await updateRegistration(push);
  try {
    await push.receiveNotifications(usePushStore.getState().deviceToken);
  } catch (error) {
    if (describeError(error).status !== 404) {
      throw error;
    }
    // The server has deleted the device.
    uploadedRegistrationKey = undefined;
    await updateRegistration(push);
  }
}

/**
 * Aligns the server's registration with the settings, blocks and session, then displays pending
 * notifications. Calls run one at a time, so an older registration never overwrites a newer one.
 */
export function syncPush(push: PushService): Promise<void> {
  const sync = previousSync.then(() => runSync(push));
  previousSync = Promise.allSettled([sync]);
  return sync;
}
