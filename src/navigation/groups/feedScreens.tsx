import type { PathConfigMap } from '@react-navigation/native';
import { ArticleBrowserScreen } from '../../screens/feed/ArticleBrowserScreen';
import { ClusterDetailScreen } from '../../screens/feed/ClusterDetailScreen';
import { Stack } from '../stack';

export type FeedParamList = {
  ClusterDetail: { clusterId: string };
  ArticleBrowser: { url: string; title: string };
};

// The pattern refuses an id that would change the path of the API request.
export const feedLinks: PathConfigMap<FeedParamList> = {
  ClusterDetail: 'clusters/:clusterId([A-Za-z0-9-]+)',
};

export const feedScreens = (
  <Stack.Group>
    <Stack.Screen name="ClusterDetail" component={ClusterDetailScreen} />
    <Stack.Screen
      name="ArticleBrowser"
      component={ArticleBrowserScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
  </Stack.Group>
);
