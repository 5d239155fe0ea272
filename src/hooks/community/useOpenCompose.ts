import { useNavigation } from '@react-navigation/native';
import { useRequireSignIn } from '../useRequireSignIn';

export function useOpenCompose(): () => void {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  return () => requireSignIn('write a post', () => navigation.navigate('Compose'));
}
