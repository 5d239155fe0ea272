import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import { createQueryClient } from '../api/queryClient';
import { runBackgroundRefresh } from '../services/background/runBackgroundRefresh';
import type { Services } from '../services/Services';
import { initializeApp } from './initializeApp';

/** Called once by each entry point. Initialisation starts here because background tasks mount no component. */
export function registerApp(services: Services): void {
  const queryClient = createQueryClient();
  const initialization = initializeApp(services, queryClient);

  services.backgroundFetch.registerHeadlessTask(async () => {
    await initialization;
    await runBackgroundRefresh(services);
  });

  function Root() {
    return <App services={services} queryClient={queryClient} initialization={initialization} />;
  }
  AppRegistry.registerComponent(appName, () => Root);
}
