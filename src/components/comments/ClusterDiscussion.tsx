import type { Cluster } from '../../api';
import { useTags } from '../../hooks/community/useTags';
import { TagSection } from '../tags/TagSection';
import { CommentThread, type CommentThreadProps } from './CommentThread';

interface ClusterDiscussionProps extends Pick<
  CommentThreadProps,
  'header' | 'onScroll' | 'onRefresh'
> {
  cluster: Cluster;
}

/** The scrolling body of Story Detail: `header`, then the cluster's tags and comments. */
export function ClusterDiscussion({
  cluster,
  header,
  onScroll,
  onRefresh,
}: ClusterDiscussionProps) {
  const { refetch: refetchTags } = useTags(cluster.id);
  return (
    <CommentThread
      key={cluster.id}
      target={{ targetType: 'cluster', targetId: cluster.id }}
      header={
        <>
          {header}
          <TagSection cluster={cluster} />
        </>
      }
      onRefresh={() => Promise.all([refetchTags(), onRefresh?.()])}
      onScroll={onScroll}
    />
  );
}
