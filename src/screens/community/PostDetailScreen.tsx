import Bookmark from 'lucide-react-native/icons/bookmark';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import type { Post } from '../../api';
import { CommentThread } from '../../components/comments/CommentThread';
import { ContentActionsSheet } from '../../components/community/ContentActionsSheet';
import { LoadErrorState } from '../../components/community/LoadErrorState';
import { PostLayout } from '../../components/community/PostLayout';
import { PostSkeleton } from '../../components/community/PostSkeleton';
import { UnavailablePost } from '../../components/community/UnavailablePost';
import { AppText, Divider, IconButton, Screen, ScreenHeader } from '../../components/ui';
import { usePostActions } from '../../hooks/community/usePostActions';
import { usePost } from '../../hooks/community/usePosts';
import type { RootScreenProps } from '../../navigation/types';

export function PostDetailScreen({ navigation, route }: RootScreenProps<'PostDetail'>) {
  const { postId } = route.params;
  const { post, isUnavailable, error, refetch } = usePost(postId);
  const [areActionsOpen, setAreActionsOpen] = useState(false);

  function closeScreen() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  if (!post) {
    return (
      <Screen>
        <ScreenHeader title="Post" />
        {isUnavailable && <UnavailablePost postId={postId} onClose={closeScreen} />}
        {error && !isUnavailable && (
          <LoadErrorState title="Couldn't load this post" query={{ error, refetch }} />
        )}
        {!error && !isUnavailable && <PostSkeleton rowCount={1} />}
      </Screen>
    );
  }

  return (
    <Screen avoidsKeyboard>
      <ScreenHeader
        title={post.type === 'poll' ? 'Poll' : 'Post'}
        trailing={<HeaderActions post={post} />}
      />
      <CommentThread
        key={post.id}
        target={{ targetType: 'post', targetId: post.id }}
        isClosed={post.status === 'hidden'}
        onRefresh={refetch}
        header={
          <>
            <PostLayout post={post} onOpenActions={() => setAreActionsOpen(true)}>
              <AppText
                accessibilityRole="header"
                variant="headlineLarge"
                color="textStrong"
                selectable
              >
                {post.title}
              </AppText>
              {post.body ? (
                <AppText color="textBody" selectable>
                  {post.body}
                </AppText>
              ) : null}
            </PostLayout>
            <Divider />
          </>
        }
      />
      {areActionsOpen && (
        <ContentActionsSheet
          content={post}
          onClose={() => setAreActionsOpen(false)}
          onPostRemoved={closeScreen}
        />
      )}
    </Screen>
  );
}

function HeaderActions({ post }: { post: Post }) {
  const { isSaved, toggleSaved, sharePost } = usePostActions(post);
  return (
    <>
      <IconButton icon={Share} accessibilityLabel="Share" onPress={sharePost} />
      <IconButton
        icon={Bookmark}
        accessibilityLabel={isSaved ? 'Remove from Read Later' : 'Save for later'}
        isFilled={isSaved}
        onPress={toggleSaved}
      />
    </>
  );
}
