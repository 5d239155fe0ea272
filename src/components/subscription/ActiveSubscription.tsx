import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLinkActions } from '../../hooks/useLinkActions';
import { STORE_DETAILS } from '../../services/billing/storeDetails';
import { useServices } from '../../services/ServicesContext';
import { Button, Panel, PanelRow, StatusChip } from '../ui';
import { SubscriptionLayout } from './SubscriptionLayout';
import { SubscriptionTerms } from './SubscriptionTerms';

const TITLE = "You're ad-free";

export function ActiveSubscription({ adFreeUntil }: { adFreeUntil: string }) {
  const navigation = useNavigation();
  const { billing } = useServices();
  const { openLinkExternally: openStoreSubscriptions } = useLinkActions({
    title: 'Manage subscription',
    url: STORE_DETAILS[billing.store].subscriptionsUrl,
  });
  useAnnouncement(TITLE);
  return (
    <SubscriptionLayout
      title={TITLE}
      subtitle="Thank you for backing Swoop."
      footer={
        <View>
          <Button label="Done" onPress={navigation.goBack} />
          <Button label="Manage subscription" variant="link" onPress={openStoreSubscriptions} />
          <SubscriptionTerms />
        </View>
      }
    >
      <Panel>
        <PanelRow
          icon={Sparkles}
          label="Subscription"
          trailing={<StatusChip label="Active" tone="success" hasDot />}
        />
        <PanelRow
          icon={CalendarCheck}
          label="Ad-free until"
          value={format(adFreeUntil, 'd MMMM yyyy')}
        />
      </Panel>
    </SubscriptionLayout>
  );
}
