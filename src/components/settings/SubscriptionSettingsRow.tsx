import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { selectIsAdFree, useSessionStore } from '../../store/sessionStore';
import { PanelRow } from '../ui';

export function SubscriptionSettingsRow() {
  const navigation = useNavigation();
  const isAdFree = useSessionStore(selectIsAdFree);
  return (
    <PanelRow
      label="Subscription"
      icon={Sparkles}
      value={isAdFree ? 'Ad-free' : 'Free'}
      onPress={() => navigation.navigate('Subscription')}
    />
  );
}
