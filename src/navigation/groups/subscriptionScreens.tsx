import type { PathConfigMap } from '@react-navigation/native';
import { SubscriptionScreen } from '../../screens/subscription/SubscriptionScreen';
import { SLIDE_UP_OPTIONS, Stack } from '../stack';

export type SubscriptionParamList = {
  Subscription: undefined;
};

export const subscriptionLinks: PathConfigMap<SubscriptionParamList> = {
  Subscription: 'subscription',
};

export const subscriptionScreens = (
  <Stack.Group screenOptions={SLIDE_UP_OPTIONS}>
    <Stack.Screen name="Subscription" component={SubscriptionScreen} />
  </Stack.Group>
);
