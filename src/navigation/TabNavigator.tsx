import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ActiveAlarmBar } from '@/screens/alarm/ActiveAlarmBar';

import { TabBar } from './TabBar';
import { TABS } from './tabs';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { t } = useTranslation();

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      tabBar={(props) => (
        <>
          <ActiveAlarmBar />
          <TabBar {...props} />
        </>
      )}
    >
      {TABS.map(({ name, component, labelKey }) => (
        <Tab.Screen key={name} name={name} component={component} options={{ title: t(labelKey) }} />
      ))}
    </Tab.Navigator>
  );
}
