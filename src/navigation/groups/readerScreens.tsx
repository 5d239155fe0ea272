import type { PathConfigMap } from '@react-navigation/native';
import type { LegalDocumentName } from '../../components/settings/legalDocuments';
import { ChooseClubsScreen } from '../../screens/onboarding/ChooseClubsScreen';
import { WelcomeScreen } from '../../screens/onboarding/WelcomeScreen';
import { SearchScreen } from '../../screens/search/SearchScreen';
import { BlockedScreen } from '../../screens/settings/BlockedScreen';
import { FeedbackScreen } from '../../screens/settings/FeedbackScreen';
import { LegalScreen } from '../../screens/settings/LegalScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { TopicScreen } from '../../screens/topics/TopicScreen';
import { Stack } from '../stack';

export type ReaderParamList = {
  Welcome: undefined;
  ChooseClubs: undefined;
  Topic: { topicId: string };
  Search: undefined;
  Blocked: undefined;
  Settings: undefined;
  Feedback: undefined;
  Legal: { document?: LegalDocumentName } | undefined;
};

export const readerLinks: PathConfigMap<ReaderParamList> = { Topic: 'topics/:topicId' };

export const readerScreens = (
  <Stack.Group>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="ChooseClubs" component={ChooseClubsScreen} />
    {/* No getId: it reorders routes, which leaves a native stack unresponsive. */}
    <Stack.Screen name="Topic" component={TopicScreen} />
    <Stack.Screen name="Search" component={SearchScreen} options={{ animation: 'fade' }} />
    <Stack.Screen name="Blocked" component={BlockedScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="Feedback" component={FeedbackScreen} />
    <Stack.Screen name="Legal" component={LegalScreen} />
  </Stack.Group>
);
