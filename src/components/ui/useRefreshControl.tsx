import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';

/** The spinner follows the user's pull only, not background refetches. */
export function useRefreshControl(refresh: (() => Promise<unknown>) | undefined) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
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
