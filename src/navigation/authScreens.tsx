import type { PathConfigMap } from '@react-navigation/native';

import { PendingScreen } from './PendingScreen';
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
    <Stack.Screen name="SignIn" component={PendingScreen} />
    <Stack.Screen name="Join" component={PendingScreen} />
  </Stack.Group>
);
