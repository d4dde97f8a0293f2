import { create } from 'zustand';

import type { SecureStorage } from '@/services/device/secureStorage';

export const SESSION_TOKEN_KEY = 'zastep.sessionToken';

export const useSessionStore = create<{ token: string | null }>(() => ({ token: null }));

let tokenStorage: SecureStorage | undefined;
let isTokenLoaded = false;

/** Loads the stored token. Later changes of the session are written to the same storage. */
export async function restoreSession(secureStorage: SecureStorage): Promise<void> {
  // Set before the read, so that a new sign-in is stored even when the old token is unreadable.
  tokenStorage = secureStorage;
  if (isTokenLoaded) return;
  useSessionStore.setState({ token: await secureStorage.getItem(SESSION_TOKEN_KEY) });
  isTokenLoaded = true;
}

export function getSessionToken(): string | null {
  return useSessionStore.getState().token;
}

export async function startSession(token: string): Promise<void> {
  await tokenStorage?.setItem(SESSION_TOKEN_KEY, token);
  useSessionStore.setState({ token });
}

/** Ends the session on this device only. */
export function clearSession(): void {
  useSessionStore.setState({ token: null });
  void tokenStorage?.removeItem(SESSION_TOKEN_KEY);
}

/** Calls `listener` whenever a session ends, so that its private data can be erased. */
export function onSessionEnd(listener: () => void): () => void {
  return useSessionStore.subscribe((state, previousState) => {
    if (previousState.token !== null && state.token !== previousState.token) listener();
  });
}
