import { addYears } from 'date-fns/addYears';
import type { Cluster, DeviceInput, Entitlement, NotificationList } from '../../src/api';
import type { AccountState } from './accountRoutes';
import { requireFound, type Router } from './router';

/** The state of the one device that the in-memory API serves. */
export interface DeviceState {
  registration?: DeviceInput & { userId?: string };
  outbox: Cluster[];
}

export function registerDeviceRoutes(
  router: Router,
  { account }: { account: AccountState },
): DeviceState {
  const device: DeviceState = { outbox: [] };

  router.put<void, DeviceInput>('/v1/device', ({ body, token }) => {
    device.registration = { ...body, userId: account.findProfile(token)?.id };
  });

  router.delete('/v1/device', () => {
    device.registration = undefined;
  });

  router.get<NotificationList>('/v1/device/notifications', () => {
    requireFound(device.registration);
    return { items: device.outbox };
  });

  router.delete('/v1/device/notifications/:clusterId', ({ params }) => {
    device.outbox = device.outbox.filter(cluster => cluster.id !== params.clusterId);
  });

  router.post<Entitlement>('/v1/me/purchases', ({ token }) => {
    const adFreeUntil = addYears(Date.now(), 1).toISOString();
    Object.assign(account.requireProfile(token), { adFree: true, adFreeUntil });
    return { adFreeUntil };
  });

  return device;
}
