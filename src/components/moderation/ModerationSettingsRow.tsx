import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useIsModerator } from '../../hooks/community/useMember';
import { PanelRow } from '../ui';

/** Renders nothing unless the member is a moderator. */
export function ModerationSettingsRow() {
  const navigation = useNavigation();
  const isModerator = useIsModerator();
  return isModerator ? (
    <PanelRow
      label="Moderation"
      icon={ShieldCheck}
      onPress={() => navigation.navigate('Moderation')}
    />
  ) : null;
}
