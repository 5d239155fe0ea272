import type { PathConfigMap } from '@react-navigation/native';
import { SubscriptionScreen } from '../../screens/subscription/SubscriptionScreen';
import { Stack } from '../stack';

export type SubscriptionParamList = {
  Subscription: undefined;
};

export const subscriptionLinks: PathConfigMap<SubscriptionParamList> = {
  Subscription: 'subscription',
};

export const subscriptionScreens = (
  <Stack.Group screenOptions={{ presentation: 'fullScreenModal' }}>
    <Stack.Screen name="Subscription" component={SubscriptionScreen} />
  </Stack.Group>
);
