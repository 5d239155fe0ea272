import {
  acknowledgeNotification,
  listNotifications,
  registerDevice,
  unregisterDevice,
  type Cluster,
} from '../../api';
import { getContentFilters } from '../../store/contentFilters';
import { usePushStore } from '../../store/pushStore';
import { applyBlocks, type VisibleCluster } from '../../utils/blocks';
import type { ClusterNotification, NotificationCenter } from './NotificationCenter';
import type { PushService } from './PushService';

function buildHeaders(deviceToken: string) {
  return { 'X-Device-Token': deviceToken };
}

export function buildNotification({
  cluster,
  leadArticle,
  sourceCount,
}: VisibleCluster): ClusterNotification {
  return {
    clusterId: cluster.id,
    title:
      sourceCount === 1
        ? `${leadArticle.source.name} is reporting`
        : `${sourceCount} sources are reporting`,
    body: leadArticle.title,
  };
}

/** Delivers notifications without a push vendor, by reading the device's outbox on the server. */
export function createPollingPushService(notificationCenter: NotificationCenter): PushService {
  async function displayCluster(cluster: Cluster) {
    const { displayedClusterIds, addDisplayedCluster } = usePushStore.getState();
    // The outbox can be older than the device's blocks.
    const visibleCluster = applyBlocks(cluster, getContentFilters());
    if (visibleCluster && !displayedClusterIds.includes(cluster.id)) {
      await notificationCenter.displayNotification(buildNotification(visibleCluster));
      addDisplayedCluster(cluster.id);
    }
  }

  return {
    ...notificationCenter,
    registerToken: (deviceToken, blocks) => registerDevice(blocks, buildHeaders(deviceToken)),
    unregisterToken: deviceToken => unregisterDevice(buildHeaders(deviceToken)),
    async receiveNotifications(deviceToken) {
      const headers = buildHeaders(deviceToken);
      const { items } = await listNotifications(headers);
      for (const cluster of items) {
        await displayCluster(cluster);
        await acknowledgeNotification(cluster.id, headers);
      }
    },
  };
}
