import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { colors } from '../../styles';
import type { ClusterNotification, NotificationCenter, OpenListener } from './NotificationCenter';

const CHANNEL = { id: 'prominent', name: 'Prominent stories', importance: AndroidImportance.HIGH };

/** Notifee parses notification text as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

async function hasPermission(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  const isChannelBlocked = await notifee.isChannelBlocked(CHANNEL.id);
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED && !isChannelBlocked;
}

async function displayNotification({ clusterId, title, body }: ClusterNotification): Promise<void> {
  await notifee.createChannel(CHANNEL);
  await notifee.displayNotification({
    id: clusterId,
    title: escapeText(title),
    body: escapeText(body),
    android: {
      channelId: CHANNEL.id,
      smallIcon: 'ic_notification',
      color: colors.brand,
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
      showTimestamp: true,
      // Without pressAction, a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  });
}

/** Call it from the entry point: Android delivers background events without mounting a component. */
export function createNotifeeNotificationCenter(): NotificationCenter {
  const openListeners = new Set<OpenListener>();

  function emitOpen(notification: Notification | undefined) {
    const clusterId = notification?.id;
    if (clusterId) {
      openListeners.forEach(listener => listener(clusterId));
    }
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS && openListeners.size > 0) {
      emitOpen(detail.notification);
      // Android keeps each tap until this call reads it, so the next mount would open it again.
      await notifee.getInitialNotification();
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    hasPermission,
    displayNotification,
    async requestPermission() {
      await notifee.requestPermission();
    },
    openSystemSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    subscribeToOpens(listener) {
      openListeners.add(listener);
      // The event of a tap that launched the app precedes the first listener.
      notifee.getInitialNotification().then(initial => emitOpen(initial?.notification));
      return () => openListeners.delete(listener);
    },
  };
}
