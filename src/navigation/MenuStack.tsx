import type { PathConfigMap } from '@react-navigation/native';

import { PendingScreen } from './PendingScreen';
import { Stack, stackDefaults } from './stack';

export type MenuParamList = {
  Menu: undefined;
  Notifications: undefined;
};

export const menuPaths: PathConfigMap<MenuParamList> = {
  Menu: 'menu',
  Notifications: 'menu/notifications',
};

export function MenuStack() {
  return (
    <Stack.Navigator {...stackDefaults}>
      <Stack.Screen name="Menu" component={PendingScreen} />
      <Stack.Screen name="Notifications" component={PendingScreen} />
    </Stack.Navigator>
  );
}
