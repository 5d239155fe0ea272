import type { PathConfigMap } from '@react-navigation/native';
import { BadgesScreen } from '../../screens/community/BadgesScreen';
import { ComposeScreen } from '../../screens/community/ComposeScreen';
import { ModerationScreen } from '../../screens/community/ModerationScreen';
import { PostDetailScreen } from '../../screens/community/PostDetailScreen';
import { Stack } from '../stack';

export type CommunityParamList = {
  PostDetail: { postId: string };
  Compose: undefined;
  Badges: undefined;
  Moderation: undefined;
};

export const communityLinks: PathConfigMap<CommunityParamList> = { PostDetail: 'posts/:postId' };

export const communityScreens = (
  <Stack.Group>
    <Stack.Screen name="PostDetail" component={PostDetailScreen} />
    <Stack.Screen
      name="Compose"
      component={ComposeScreen}
      options={{ presentation: 'fullScreenModal' }}
    />
    <Stack.Screen name="Badges" component={BadgesScreen} />
    <Stack.Screen name="Moderation" component={ModerationScreen} />
  </Stack.Group>
);
