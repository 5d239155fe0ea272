import type { PathConfigMap } from '@react-navigation/native';
import { Stack } from '../stack';

export type CommunityParamList = {
  PostDetail: { postId: string };
  Compose: undefined;
  Moderation: undefined;
};

export const communityLinks: PathConfigMap<CommunityParamList> = { PostDetail: 'posts/:postId' };

export const communityScreens = <Stack.Group>{null}</Stack.Group>;
