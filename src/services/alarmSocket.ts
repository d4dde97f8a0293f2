import { create } from 'zustand';

import type { ApiSchema } from '@/models/api';
import { openLiveSocket } from '@/services/liveSocket';

export type ServerMessage = ApiSchema<'ServerMessage'>;
type LiveSocket = ReturnType<typeof openLiveSocket>;

/** Holds the socket from the server's `ready` message until the connection is lost. */
const useReadySocket = create<{ socket: LiveSocket | null }>(() => ({ socket: null }));

export function useIsSocketReady(): boolean {
  return useReadySocket(({ socket }) => socket !== null);
}

/** Returns false when the socket is not ready, so that the caller can use HTTP. */
export function sendSocketMessage(message: ApiSchema<'ClientMessageInput'>): boolean {
  return useReadySocket.getState().socket?.send(message) ?? false;
}

/** Opens the one socket that carries the events of all of the user's brigades. */
export function openAlarmSocket(
  token: string,
  listener: { onMessage(message: ServerMessage): void; onRefusal(): void },
): LiveSocket {
  const socket = openLiveSocket<ServerMessage>({
    path: '/ws',
    token,
    onMessage(message) {
      listener.onMessage(message);
      if (message.type === 'ready') useReadySocket.setState({ socket });
    },
    onDisconnect: () => useReadySocket.setState({ socket: null }),
    onRefusal: listener.onRefusal,
  });
  return socket;
}
