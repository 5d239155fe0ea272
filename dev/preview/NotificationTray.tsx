import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Logo } from '../../src/components/artwork';
import { AppText, Touchable } from '../../src/components/ui';
import { colors, radii, spacing } from '../../src/styles';
import type { FakeNotificationCenter } from '../fakes/fakeNotificationCenter';

/** The preview's replacement for the system's notification banners. */
export function NotificationTray({
  notificationCenter,
}: {
  notificationCenter: FakeNotificationCenter;
}) {
  const notifications = useStore(notificationCenter.store, state => state.notifications);
  return (
    <View style={styles.tray}>
      {notifications.map((notification, index) => (
        <Touchable
          key={index}
          testID="notification"
          onPress={() => notificationCenter.openNotification(notification)}
          style={styles.banner}
        >
          <Logo size={38} />
          <View style={styles.text}>
            <AppText weight="semiBold" color="textStrong">
              {notification.title}
            </AppText>
            <AppText variant="bodySmall">{notification.body}</AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { position: 'absolute', top: 0, left: spacing.md, right: spacing.md },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.controlSelected,
  },
  text: { flex: 1 },
});
