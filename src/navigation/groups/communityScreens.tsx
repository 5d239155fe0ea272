import type { PathConfigMap } from '@react-navigation/native';
import { BadgesScreen } from '../../screens/community/BadgesScreen';
import { ComposeScreen } from '../../screens/community/ComposeScreen';
import { ModerationScreen } from '../../screens/community/ModerationScreen';
import { PostDetailScreen } from '../../screens/community/PostDetailScreen';
import { SLIDE_UP_OPTIONS, Stack } from '../stack';

export type CommunityParamList = {
  PostDetail: { postId: string };
  Compose: undefined;
  Badges: undefined;
  Moderation: undefined;
};

// The pattern refuses an id that would change the path of the API request.
export const communityLinks: PathConfigMap<CommunityParamList> = {
  PostDetail: 'posts/:postId([A-Za-z0-9-]+)',
};

export const communityScreens = (
  <Stack.Group>
    <Stack.Screen name="PostDetail" component={PostDetailScreen} />
    <Stack.Screen name="Compose" component={ComposeScreen} options={SLIDE_UP_OPTIONS} />
    <Stack.Screen name="Badges" component={BadgesScreen} />
    <Stack.Screen name="Moderation" component={ModerationScreen} />
  </Stack.Group>
);
