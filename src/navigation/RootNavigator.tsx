import { NavigationContainer } from '@react-navigation/native';
import { useMemo, useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { AlarmRuntime } from '@/components/AlarmRuntime';
import { createNavigationTheme, useTheme } from '@/constants/theme';

import { alarmScreens } from './alarmScreens';
import { authScreens } from './authScreens';
import { brigadeScreens } from './brigadeScreens';
import { guidanceScreens } from './guidanceScreens';
import { createLinking } from './linking';
import { navigationRef } from './navigationRef';
import { Stack, stackDefaults } from './stack';

interface RootNavigatorProps {
  /** The navigator that holds the five tab stacks. */
  tabsComponent: ComponentType;
}

export function RootNavigator({ tabsComponent }: RootNavigatorProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const [linking] = useState(createLinking);
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking}
      onReady={() => setIsReady(true)}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator {...stackDefaults}>
        <Stack.Screen name="Tabs" component={tabsComponent} />
        {alarmScreens}
        {authScreens}
        {brigadeScreens}
        {guidanceScreens}
      </Stack.Navigator>
      {isReady && <AlarmRuntime />}
    </NavigationContainer>
  );
}
