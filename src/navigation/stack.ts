import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { RootStackParamList } from './types';

export const Stack = createNativeStackNavigator<RootStackParamList>();

/**
 * For a screen that looks like a full-screen modal. A native modal on iOS would cover the toasts,
 * and turn each screen opened from it into a page sheet with other insets.
 */
export const SLIDE_UP_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 350,
  gestureEnabled: false,
};
