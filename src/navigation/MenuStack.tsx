import type { PathConfigMap } from '@react-navigation/native';

import { useIsSignedIn } from '@/hooks/useSession';
import { AccountScreen } from '@/screens/menu/AccountScreen';
import { CreditsScreen } from '@/screens/menu/CreditsScreen';
import { EditProfileScreen } from '@/screens/menu/EditProfileScreen';
import { LayerDefaultsScreen } from '@/screens/menu/LayerDefaultsScreen';
import { MenuScreen } from '@/screens/menu/MenuScreen';
import { NotificationsScreen } from '@/screens/menu/NotificationsScreen';
import { PrivacyScreen } from '@/screens/menu/PrivacyScreen';

import { Stack, stackDefaults } from './stack';

export type MenuParamList = {
  Menu: undefined;
  Notifications: undefined;
  Account: undefined;
  EditProfile: undefined;
  LayerDefaults: undefined;
  Privacy: undefined;
  Credits: undefined;
};

export const menuPaths: PathConfigMap<MenuParamList> = {
  Menu: 'menu',
  Notifications: 'menu/notifications',
  Account: 'menu/account',
  EditProfile: 'menu/account/profile',
  LayerDefaults: 'menu/layers',
  Privacy: 'menu/privacy',
  Credits: 'menu/credits',
};

/** The account's screens leave the stack by themselves when the session ends. */
export function useMenuScreens() {
  const isSignedIn = useIsSignedIn();

  return (
    <Stack.Group>
      <Stack.Screen name="Menu" component={MenuScreen} />
      <Stack.Screen name="LayerDefaults" component={LayerDefaultsScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
      {isSignedIn && (
        <Stack.Group>
          <Stack.Screen name="Notifications" component={NotificationsScreen} />
          <Stack.Screen name="Account" component={AccountScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        </Stack.Group>
      )}
    </Stack.Group>
  );
}

export function MenuStack() {
  return <Stack.Navigator {...stackDefaults}>{useMenuScreens()}</Stack.Navigator>;
}
