import { useEffect } from 'react';
import { usePushNotifications } from '../hooks/device/usePushNotifications';
import { useUnfinishedPurchases } from '../hooks/device/useUnfinishedPurchases';
import { useWidgetUpdates } from '../hooks/device/useWidgetUpdates';
import { runBackgroundRefresh } from '../services/background/runBackgroundRefresh';
import { useServices } from '../services/ServicesContext';

/** Runs the device services. It is a component so that their subscriptions re-render nothing else. */
export function DeviceIntegrations() {
  const services = useServices();
  usePushNotifications();
  useUnfinishedPurchases();
  useWidgetUpdates();

  useEffect(() => {
    services.backgroundFetch.scheduleTask(() => runBackgroundRefresh(services));
  }, [services]);

  return null;
}
