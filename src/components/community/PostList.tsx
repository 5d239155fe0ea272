import { useCallback, useState, type ReactElement } from 'react';
import type { Post, PostSort } from '../../api';
import { usePostList } from '../../hooks/community/usePosts';
import { ContentActionsSheet } from './ContentActionsSheet';
import { PagedList } from './PagedList';
import { PostCard } from './PostCard';

interface PostListProps {
  list: PostSort | 'own';
  emptyState: ReactElement;
  header?: ReactElement;
  onRefresh?: () => Promise<unknown>;
}

export function PostList({ list, ...listProps }: PostListProps) {
  const query = usePostList(list);
  const [selectedPost, setSelectedPost] = useState<Post>();
  const renderPost = useCallback(
    ({ item }: { item: Post }) => <PostCard post={item} onOpenActions={setSelectedPost} />,
    [],
  );

  return (
    <>
      <PagedList
        query={query}
        data={query.data}
        renderItem={renderPost}
        keyExtractor={post => post.id}
        getItemType={post => post.type}
        errorTitle="Couldn't load posts"
        {...listProps}
      />
      {selectedPost && (
        <ContentActionsSheet content={selectedPost} onClose={() => setSelectedPost(undefined)} />
      )}
    </>
  );
}
