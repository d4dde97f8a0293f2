import type { PathConfigMap } from '@react-navigation/native';

import { JoinScreen } from '@/screens/auth/join/JoinScreen';
import { SignInScreen } from '@/screens/auth/sign-in/SignInScreen';

import { Stack } from './stack';

export type AuthParamList = {
  SignIn: undefined;
  Join: { brigadeId?: string } | undefined;
};

export const authPaths: PathConfigMap<AuthParamList> = {
  SignIn: 'sign-in',
  Join: 'join',
};

export const authScreens = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="Join" component={JoinScreen} />
  </Stack.Group>
);
