import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppEffects } from './src/app/AppEffects';
import { AppProviders } from './src/app/AppProviders';
import { DeviceIntegrations } from './src/app/DeviceIntegrations';
import { BadgeCelebration } from './src/components/badges/BadgeCelebration';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Services } from './src/services/Services';

interface AppProps {
  services: Services;
  queryClient: QueryClient;
  /** The splash screen stays until this resolves and the first screen has rendered. */
  initialization: Promise<void>;
}

export function App({ services, queryClient, initialization }: AppProps) {
  const [isInitialized, setIsInitialized] = useState(false);

  useEffect(() => {
    initialization.then(() => setIsInitialized(true));
  }, [initialization]);

  if (!isInitialized) {
    return null;
  }
  return (
    <AppProviders
      services={services}
      queryClient={queryClient}
      onNavigationReady={services.splash.hide}
    >
      <RootNavigator />
      <DeviceIntegrations />
      <AppEffects />
      <BadgeCelebration />
    </AppProviders>
  );
}
