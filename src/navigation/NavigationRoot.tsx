import { NavigationContainer } from '@react-navigation/native';
import { useMemo, useState, type PropsWithChildren } from 'react';

import { AlarmRuntime } from '@/components/AlarmRuntime';
import { createNavigationTheme, useTheme } from '@/constants/theme';

import { createLinking } from './linking';
import { navigationRef } from './navigationRef';

/** Gives the root navigator, `children`, its links and theme, and runs dispatch beside it. */
export function NavigationRoot({ children }: PropsWithChildren) {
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
      documentTitle={{ enabled: false }}
    >
      {children}
      {isReady && <AlarmRuntime />}
    </NavigationContainer>
  );
}
