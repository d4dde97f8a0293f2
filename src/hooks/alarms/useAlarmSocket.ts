import { focusManager, useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { meKeys } from '@/hooks/useMe';
import { openAlarmSocket } from '@/services/alarmSocket';
import { useSessionStore } from '@/services/local/sessionStore';

import { applyServerMessage } from './applyServerMessage';

/** Keeps the query cache current for as long as the user is signed in and online. */
export function useAlarmSocket(): void {
  const queryClient = useQueryClient();
  const token = useSessionStore((session) => session.token);
  const isOnline = useIsOnline();
  const isRestoring = useIsRestoring();

  useEffect(() => {
    if (!token || !isOnline || isRestoring) return;
    const openSocket = () =>
      openAlarmSocket(token, {
        onMessage: (message) => applyServerMessage(queryClient, message),
        // If the token is revoked, this request answers 401 and ends the session.
        onRefusal: () => void queryClient.invalidateQueries({ queryKey: meKeys.all }),
      });
    let socket = openSocket();
    // The system may have dropped the connection of a suspended app without telling it.
    const unsubscribe = focusManager.subscribe((isFocused) => {
      if (!isFocused || socket.checkConnection()) return;
      // A new socket connects at once, while the old one would first wait out its backoff.
      socket.close();
      socket = openSocket();
    });
    return () => {
      unsubscribe();
      socket.close();
    };
  }, [queryClient, token, isOnline, isRestoring]);
}
