import { useNavigation } from '@react-navigation/native';
import Shield from 'lucide-react-native/icons/shield';
import { Notice } from '../ui';

/** Explains why My Feed equals Top while the reader follows nothing. */
export function FollowTopicsNotice() {
  const navigation = useNavigation();
  return (
    <Notice
      icon={Shield}
      tone="info"
      message="Follow clubs and players to make this feed yours."
      action={{ label: 'Browse', onPress: () => navigation.navigate('Tabs', { screen: 'Topics' }) }}
    />
  );
}
