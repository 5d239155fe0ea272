import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Shield from 'lucide-react-native/icons/shield';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconComponent } from '../components/ui';
import { CommunityScreen } from '../screens/community/CommunityScreen';
import { FeedScreen } from '../screens/feed/FeedScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { ReadLaterScreen } from '../screens/readLater/ReadLaterScreen';
import { TopicsScreen } from '../screens/topics/TopicsScreen';
import { colors, fonts } from '../styles';
import type { TabParamList } from './types';

const TAB_BAR_HEIGHT = 54;

const Tab = createBottomTabNavigator<TabParamList>();

function buildTabOptions(title: string, icon: IconComponent): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        icon={icon}
        size={23}
        color={focused ? 'textStrong' : 'placeholder'}
        strokeWidth={focused ? 2.2 : 1.7}
      />
    ),
  };
}

export function TabNavigator() {
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.textStrong,
        tabBarInactiveTintColor: colors.placeholder,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen name="Feed" component={FeedScreen} options={buildTabOptions('Feed', Newspaper)} />
      <Tab.Screen
        name="Topics"
        component={TopicsScreen}
        options={buildTabOptions('Topics', Shield)}
      />
      <Tab.Screen
        name="Community"
        component={CommunityScreen}
        options={buildTabOptions('Community', MessagesSquare)}
      />
      <Tab.Screen
        name="ReadLater"
        component={ReadLaterScreen}
        options={buildTabOptions('Read Later', Bookmark)}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={buildTabOptions('Profile', CircleUserRound)}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: {
    // Overlaps the tab's padding, so that "Community" fits on a 320-point screen.
    minWidth: 62,
    fontFamily: fonts.medium,
    fontWeight: 'normal',
    fontSize: 10,
    lineHeight: 14,
    letterSpacing: -0.1,
  },
});
