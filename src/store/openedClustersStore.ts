import { z } from 'zod';
import { Stage, type Cluster } from '../api';
import { buildClusterSnapshot, type ClusterSnapshot } from '../utils/clusterChanges';
import { createLenientArraySchema, createPersistedStore } from './createPersistedStore';

const MAX_SNAPSHOT_COUNT = 500;

const snapshotSchema: z.ZodType<ClusterSnapshot> = z.object({
  clusterId: z.string(),
  stage: z.enum(Stage).nullable(),
  articleCount: z.number(),
  sourceIds: z.array(z.string()),
});

/** `snapshots` is ordered from the most recently opened. */
const schema = z.object({ snapshots: createLenientArraySchema(snapshotSchema) });

export const useOpenedClustersStore = createPersistedStore(
  { name: 'openedClusters', version: 1, schema },
  set => ({
    recordOpenedCluster: (cluster: Cluster) =>
      set(({ snapshots }) => {
        const otherSnapshots = snapshots.filter(({ clusterId }) => clusterId !== cluster.id);
        return {
          snapshots: [buildClusterSnapshot(cluster), ...otherSnapshots].slice(
            0,
            MAX_SNAPSHOT_COUNT,
          ),
        };
      }),
  }),
);

export function selectClusterSnapshot({ snapshots }: z.infer<typeof schema>, clusterId: string) {
  return snapshots.find(snapshot => snapshot.clusterId === clusterId);
}
