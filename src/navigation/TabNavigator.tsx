import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabBar } from './TabBar';
import { TABS } from './tabs';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { t } = useTranslation();
  // The tab bar covers the bottom inset, so the screens above it must not add it again.
  const screenInsets = { ...useSafeAreaInsets(), bottom: 0 };

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => (
        <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      )}
    >
      {TABS.map(({ name, component, labelKey }) => (
        <Tab.Screen key={name} name={name} component={component} options={{ title: t(labelKey) }} />
      ))}
    </Tab.Navigator>
  );
}
