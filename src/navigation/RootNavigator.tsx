import { shouldShowOnboarding } from '../store/onboardingStore';
import { authScreens } from './groups/authScreens';
import { communityScreens } from './groups/communityScreens';
import { feedScreens } from './groups/feedScreens';
import { readerScreens } from './groups/readerScreens';
import { subscriptionScreens } from './groups/subscriptionScreens';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

export const rootScreens = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    {feedScreens}
    {readerScreens}
    {authScreens}
    {communityScreens}
    {subscriptionScreens}
  </>
);

export function RootNavigator() {
  return (
    <Stack.Navigator
      initialRouteName={shouldShowOnboarding() ? 'Welcome' : 'Tabs'}
      screenOptions={{ headerShown: false }}
    >
      {rootScreens}
    </Stack.Navigator>
  );
}
