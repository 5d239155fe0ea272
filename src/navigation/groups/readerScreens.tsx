import type { PathConfigMap } from '@react-navigation/native';
import { Stack } from '../stack';

export type ReaderParamList = {
  Welcome: undefined;
  ChooseClubs: undefined;
  Topic: { topicId: string };
  Search: undefined;
  Blocked: undefined;
  Settings: undefined;
  Feedback: undefined;
  Legal: undefined;
};

export const readerLinks: PathConfigMap<ReaderParamList> = {};

export const readerScreens = <Stack.Group>{null}</Stack.Group>;
