import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRefreshOnReturn } from '@/hooks/useRefreshOnReturn';

/** Runs `refresh` on a pull, with a spinner, and on each return to the screen, without one. */
export function useRefreshControl(refresh: (() => Promise<unknown>) | undefined) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  useRefreshOnReturn(refresh);
  if (!refresh) return undefined;

  return (
    <RefreshControl
      // An offline refetch is paused, so its promise stays pending until the connection returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={() => {
        setIsRefreshing(true);
        void refresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
