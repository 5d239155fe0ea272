import type { PathConfigMap } from '@react-navigation/native';
import { Stack } from '../stack';

export type SubscriptionParamList = {
  Subscription: undefined;
};

export const subscriptionLinks: PathConfigMap<SubscriptionParamList> = {};

export const subscriptionScreens = <Stack.Group>{null}</Stack.Group>;
