import type { NavigatorScreenParams, PathConfigMap } from '@react-navigation/native';
import { EditProfileScreen } from '../../screens/profile/EditProfileScreen';
import { SignInNavigator, type SignInParamList } from '../SignInNavigator';
import { SLIDE_UP_OPTIONS, Stack } from '../stack';

export type AuthParamList = {
  SignIn: NavigatorScreenParams<SignInParamList> | undefined;
  EditProfile: undefined;
};

export const authLinks: PathConfigMap<AuthParamList> = {
  SignIn: { initialRouteName: 'Credentials', screens: { EnterCode: 'sign-in' } },
};

export const authScreens = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={SignInNavigator} options={SLIDE_UP_OPTIONS} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
  </Stack.Group>
);
