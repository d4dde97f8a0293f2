import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AlarmSignInGate } from '@/components/AlarmSignInGate';
import { ErrorBoundary } from '@/components/ErrorBoundary';

import type { AppParamList } from './types';

/** One typed navigator pair serves the root stack and every tab's stack. */
export const Stack = createNativeStackNavigator<AppParamList>();

/** Screens draw their own header, and a screen that throws takes down only itself. */
export const stackDefaults = {
  screenOptions: { headerShown: false },
  screenLayout: ({ children }: { children: ReactElement }) => (
    <ErrorBoundary>{children}</ErrorBoundary>
  ),
};

/** The `layout` of a screen that shows one alarm. It replaces the default `screenLayout`. */
export function renderAlarmLayout({ children }: { children: ReactElement }) {
  return (
    <ErrorBoundary>
      <AlarmSignInGate>{children}</AlarmSignInGate>
    </ErrorBoundary>
  );
}
