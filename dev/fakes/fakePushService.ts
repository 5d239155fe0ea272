import { getFeed } from '../../src/api';
import type { NotificationCenter } from '../../src/services/push/NotificationCenter';
import {
  buildNotification,
  createPollingPushService,
} from '../../src/services/push/pollingPushService';
import type { PushService } from '../../src/services/push/PushService';
import { getContentFilters } from '../../src/store/contentFilters';
import { filterBlockedClusters } from '../../src/utils/blocks';

export interface FakePushService extends PushService {
  registeredTokens: ReadonlySet<string>;
  /** Displays a notification for the feed's first cluster, without the server's outbox. */
  emitTestNotification(): Promise<void>;
}

/** Records tokens and emits test notifications. The server's outbox is polled as in production. */
export function createFakePushService(notificationCenter: NotificationCenter): FakePushService {
  const pollingService = createPollingPushService(notificationCenter);
  const registeredTokens = new Set<string>();
  return {
    ...pollingService,
    registeredTokens,
    async registerToken(deviceToken, blocks) {
      await pollingService.registerToken(deviceToken, blocks);
      registeredTokens.add(deviceToken);
    },
    async unregisterToken(deviceToken) {
      await pollingService.unregisterToken(deviceToken);
      registeredTokens.delete(deviceToken);
    },
    async emitTestNotification() {
      const { items } = await getFeed();
      const [visibleCluster] = filterBlockedClusters(items, getContentFilters());
      if (!visibleCluster) {
        throw new Error('emitTestNotification: the feed has no unblocked cluster');
      }
      await notificationCenter.displayNotification(buildNotification(visibleCluster));
    },
  };
}
