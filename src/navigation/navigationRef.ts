import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootStackParamList } from './types';

/** Navigates from code that runs outside any screen. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
