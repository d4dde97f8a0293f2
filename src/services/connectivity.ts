import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { resolveApiUrl } from '@/constants/config';

/** Reports the network and foreground state to TanStack Query, which the rest of the app reads. */
export function startConnectivityTracking(): void {
  NetInfo.configure({
    // The default probe contacts a third party. Any answer of our server proves a connection.
    reachabilityUrl: resolveApiUrl('/health'),
    reachabilityMethod: 'GET',
    // Chromium keeps a request pending until its body is read.
    reachabilityTest: (response) => response.text().then(() => true),
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      setOnline(isConnected !== false && isInternetReachable !== false),
    ),
  );
  focusManager.setEventListener((setFocused) => {
    // The system can start the app in the background, and no event reports the initial state.
    setFocused(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) => {
      setFocused(state === 'active');
      // A suspended app misses network changes, and a stale "offline" would pause every query.
      if (state === 'active') void NetInfo.refresh();
    });
    return () => subscription.remove();
  });
}
