import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AuthParamList } from './groups/authScreens';
import type { CommunityParamList } from './groups/communityScreens';
import type { FeedParamList } from './groups/feedScreens';
import type { ReaderParamList } from './groups/readerScreens';
import type { SubscriptionParamList } from './groups/subscriptionScreens';

export type TabParamList = {
  Feed: undefined;
  Topics: undefined;
  Community: undefined;
  ReadLater: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & FeedParamList &
  ReaderParamList &
  AuthParamList &
  CommunityParamList &
  SubscriptionParamList;

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

/** The type argument of `useNavigation` for stack actions such as `push` and `replace`. */
export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
