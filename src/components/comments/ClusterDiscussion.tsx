import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Cluster } from '../../api';
import { setClusterCommentCount } from '../../api/clusterCache';
import { useComments } from '../../hooks/community/useComments';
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
  const target = { targetType: 'cluster', targetId: cluster.id } as const;
  const queryClient = useQueryClient();
  const { refetch: refetchTags } = useTags(cluster.id);
  const commentCount = useComments(target).data?.commentCount;

  useEffect(() => {
    if (commentCount !== undefined) {
      setClusterCommentCount(queryClient, cluster.id, commentCount);
    }
  }, [queryClient, cluster.id, commentCount]);

  return (
    <CommentThread
      key={cluster.id}
      target={target}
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
