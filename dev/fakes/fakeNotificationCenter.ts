import { createStore } from 'zustand/vanilla';
import type {
  ClusterNotification,
  NotificationCenter,
  OpenListener,
} from '../../src/services/push/NotificationCenter';

interface NotificationCenterState {
  permission: 'undetermined' | 'granted' | 'denied';
  /** Displayed and not opened yet, oldest first. A repeated display adds a second entry. */
  notifications: ClusterNotification[];
}

export type FakeNotificationCenter = ReturnType<typeof createFakeNotificationCenter>;

/** Keeps notifications in memory. The first prompt and the system settings both grant permission. */
export function createFakeNotificationCenter() {
  const store = createStore<NotificationCenterState>(() => ({
    permission: 'undetermined',
    notifications: [],
  }));
  const openListeners = new Set<OpenListener>();

  const notificationCenter: NotificationCenter = {
    hasPermission: async () => store.getState().permission === 'granted',
    async requestPermission() {
      if (store.getState().permission === 'undetermined') {
        store.setState({ permission: 'granted' });
      }
    },
    openSystemSettings: async () => store.setState({ permission: 'granted' }),
    async displayNotification(notification) {
      store.setState(({ notifications }) => ({ notifications: [...notifications, notification] }));
    },
    subscribeToOpens(listener) {
      openListeners.add(listener);
      return () => openListeners.delete(listener);
    },
  };

  /** Simulates a tap. */
  function openNotification(notification: ClusterNotification) {
    store.setState(({ notifications }) => ({
      notifications: notifications.filter(candidate => candidate !== notification),
    }));
    openListeners.forEach(listener => listener(notification.clusterId));
  }

  return { ...notificationCenter, store, openNotification };
}
