import { alarmScreens } from './alarmScreens';
import { authScreens } from './authScreens';
import { brigadeScreens } from './brigadeScreens';
import { guidanceScreens } from './guidanceScreens';
import { NavigationRoot } from './NavigationRoot';
import { createSourceRouter } from './sourceRouter';
import { Stack, stackDefaults } from './stack';
import { TabNavigator } from './TabNavigator';

export function RootNavigator() {
  return (
    <NavigationRoot>
      <Stack.Navigator {...stackDefaults} UNSTABLE_router={createSourceRouter}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {alarmScreens}
        {authScreens}
        {brigadeScreens}
        {guidanceScreens}
      </Stack.Navigator>
    </NavigationRoot>
  );
}
