import { useNavigation } from '@react-navigation/native';
import type { Topic } from '../api';
import { useOnboardingStore } from '../store/onboardingStore';
import { usePreferencesStore } from '../store/preferencesStore';

/** Returns a function that follows `clubs` and replaces the onboarding screens with the tabs. */
export function useFinishOnboarding() {
  const navigation = useNavigation();
  const completeOnboarding = useOnboardingStore(state => state.completeOnboarding);
  const setTopicState = usePreferencesStore(state => state.setTopicState);

  return (clubs: Topic[] = []) => {
    clubs.forEach(club => setTopicState(club, 'follow'));
    completeOnboarding();
    navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
  };
}
