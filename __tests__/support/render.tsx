import { timeoutManager } from '@tanstack/react-query';
import { act, configure, renderAsync } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { App } from '../../App';
import { createInMemoryApi, type InMemoryApi } from '../../dev/inMemoryApi';
import { apiClient } from '../../src/api/client';
import { createQueryClient } from '../../src/api/queryClient';
import { AppProviders } from '../../src/app/AppProviders';
import { initializeApp } from '../../src/app/initializeApp';
import { navigationRef } from '../../src/navigation/navigationRef';
import { rootScreens } from '../../src/navigation/RootNavigator';
import { Stack } from '../../src/navigation/stack';
import type { RootStackParamList } from '../../src/navigation/types';
import type { Services } from '../../src/services/Services';
import { useOnboardingStore } from '../../src/store/onboardingStore';
import { fakeNetInfo } from './fakeNetInfo';
import { createTestServices } from './testServices';

configure({ asyncUtilTimeout: 10_000 });

// Cache expiry timers must not keep the Jest process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  clearInterval: timer => clearInterval(timer),
});

interface RenderOptions {
  api?: InMemoryApi;
  services?: Partial<Services>;
  isOnline?: boolean;
}

interface RenderAppOptions extends RenderOptions {
  /** A screen to open on top of the tabs. */
  route?: { name: keyof RootStackParamList; params?: object };
  /** The deep link that launches the app. */
  url?: string;
  /** Shows the first-run screens, which are otherwise skipped. */
  isFirstStart?: boolean;
}

function createTestEnvironment(options: RenderAppOptions) {
  const api = options.api ?? createInMemoryApi();
  const services = { ...createTestServices(), ...options.services };
  const queryClient = createQueryClient();
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({ queries: { ...queries, retry: false }, mutations });

  function setConnected(isConnected: boolean) {
    api.isReachable = isConnected;
    fakeNetInfo.setConnected(isConnected);
  }

  apiClient.defaults.adapter = api.adapter;
  jest.mocked(Linking.getInitialURL).mockResolvedValue(options.url ?? null);
  fakeNetInfo.setConnected(true);
  if (options.isOnline === false) {
    setConnected(false);
  }
  const setOnline = (isOnline: boolean) => act(async () => setConnected(isOnline));
  return { api, services, queryClient, setOnline };
}

/** Starts the whole app against the in-memory API. */
export async function renderApp(options: RenderAppOptions = {}) {
  const environment = createTestEnvironment(options);
  const { services, queryClient } = environment;
  const initialization = initializeApp(services, queryClient);
  await initialization;
  if (!options.isFirstStart) {
    useOnboardingStore.getState().completeOnboarding();
  }
  await renderAsync(
    <App services={services} queryClient={queryClient} initialization={initialization} />,
  );
  const { route } = options;
  if (route) {
    await act(async () => navigationRef.navigate(route.name, route.params));
  }
  return environment;
}

/** Renders `element` as the first screen of the app's stack, inside the app's providers. */
export async function renderScreen(element: ReactElement, options: RenderOptions = {}) {
  const environment = createTestEnvironment(options);
  const { services, queryClient } = environment;
  await initializeApp(services, queryClient);
  await renderAsync(
    <AppProviders services={services} queryClient={queryClient}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="ScreenUnderTest">{() => element}</Stack.Screen>
        {rootScreens}
      </Stack.Navigator>
    </AppProviders>,
  );
  return environment;
}
