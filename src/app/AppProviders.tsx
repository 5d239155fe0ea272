import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { ToastHost } from '../components/ui';
import { linking } from '../navigation/linking';
import { navigationRef } from '../navigation/navigationRef';
import { navigationTheme } from '../navigation/theme';
import type { Services } from '../services/Services';
import { ServicesContext } from '../services/ServicesContext';
import { colors } from '../styles';

interface AppProvidersProps {
  services: Services;
  queryClient: QueryClient;
  onNavigationReady?: () => void;
  children: ReactNode;
}

export function AppProviders({
  services,
  queryClient,
  onNavigationReady,
  children,
}: AppProvidersProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <ErrorBoundary onError={services.splash.hide} onReset={() => queryClient.clear()}>
              <NavigationContainer
                ref={navigationRef}
                linking={linking}
                theme={navigationTheme}
                onReady={onNavigationReady}
              >
                {children}
              </NavigationContainer>
              <ToastHost />
            </ErrorBoundary>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
