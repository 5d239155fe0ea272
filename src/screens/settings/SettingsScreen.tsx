import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { ScrollView, StyleSheet } from 'react-native';
import { version } from '../../../package.json';
import { ModerationSettingsRow } from '../../components/moderation/ModerationSettingsRow';
import { AccountSettingsSection } from '../../components/settings/AccountSettingsSection';
import { NotificationSettingsSection } from '../../components/settings/NotificationSettingsSection';
import { OperatorContactRow } from '../../components/settings/OperatorContactRow';
import { ReadingSettingsSection } from '../../components/settings/ReadingSettingsSection';
import { SubscriptionSettingsRow } from '../../components/settings/SubscriptionSettingsRow';
import { AppText, Panel, PanelRow, Screen, ScreenHeader } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../styles';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollView contentContainerStyle={styles.content}>
        <ReadingSettingsSection />
        <NotificationSettingsSection />
        <Panel title="Swoop">
          <SubscriptionSettingsRow />
          <ModerationSettingsRow />
          <PanelRow
            icon={Mail}
            label="Send feedback"
            onPress={() => navigation.navigate('Feedback')}
          />
          <OperatorContactRow />
          <PanelRow
            icon={Lock}
            label="Privacy and community rules"
            onPress={() => navigation.navigate('Legal')}
          />
        </Panel>
        <AccountSettingsSection />
        <AppText variant="caption" color="textMuted" align="center">{`Swoop ${version}`}</AppText>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gutter, padding: spacing.gutter },
});
