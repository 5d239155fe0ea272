import type { PathConfigMap } from '@react-navigation/native';
import { Stack } from '../stack';

export type AuthParamList = {
  SignIn: undefined;
};

export const authLinks: PathConfigMap<AuthParamList> = { SignIn: 'sign-in' };

export const authScreens = <Stack.Group>{null}</Stack.Group>;
