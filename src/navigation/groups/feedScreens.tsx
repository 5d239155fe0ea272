import type { PathConfigMap } from '@react-navigation/native';
import { Stack } from '../stack';

export type FeedParamList = {
  ClusterDetail: { clusterId: string };
  ArticleBrowser: { url: string; title: string };
};

export const feedLinks: PathConfigMap<FeedParamList> = { ClusterDetail: 'clusters/:clusterId' };

export const feedScreens = <Stack.Group>{null}</Stack.Group>;
