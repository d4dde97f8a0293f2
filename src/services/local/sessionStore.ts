import { create } from 'zustand';

import type { SecureStorage } from '@/services/device/secureStorage';

export const SESSION_TOKEN_KEY = 'zastep.sessionToken';
const UNREVOKED_TOKEN_KEY = 'zastep.unrevokedToken';

interface SessionState {
  token: string | null;
  /** False until the storage was read, which iOS refuses between a restart and the first unlock. */
  isLoaded: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ token: null, isLoaded: false }));

let tokenStorage: SecureStorage | undefined;

/** Loads the stored token. Later changes of the session are written to the same storage. */
export async function restoreSession(secureStorage: SecureStorage): Promise<void> {
  // Set before the read, so that a new sign-in is stored even when the old token is unreadable.
  tokenStorage = secureStorage;
  if (useSessionStore.getState().isLoaded) return;
  const token = await secureStorage.getItem(SESSION_TOKEN_KEY);
  useSessionStore.setState((state) => (state.isLoaded ? state : { token, isLoaded: true }));
}

export function getSessionToken(): string | null {
  return useSessionStore.getState().token;
}

export async function startSession(token: string): Promise<void> {
  await tokenStorage?.setItem(SESSION_TOKEN_KEY, token);
  useSessionStore.setState({ token, isLoaded: true });
}

/** Ends the session on this device only. */
export function clearSession(): void {
  useSessionStore.setState({ token: null });
  void tokenStorage?.removeItem(SESSION_TOKEN_KEY);
}

/** The token of a session that ended on this device while the server could not be reached. */
export async function loadUnrevokedToken(): Promise<string | null> {
  return (await tokenStorage?.getItem(UNREVOKED_TOKEN_KEY)) ?? null;
}

export async function saveUnrevokedToken(token: string): Promise<void> {
  await tokenStorage?.setItem(UNREVOKED_TOKEN_KEY, token);
}

export async function removeUnrevokedToken(): Promise<void> {
  await tokenStorage?.removeItem(UNREVOKED_TOKEN_KEY);
}

/** Calls `listener` whenever a session ends, so that its private data can be erased. */
export function onSessionEnd(listener: () => void): () => void {
  return useSessionStore.subscribe((state, previousState) => {
    if (previousState.token !== null && state.token !== previousState.token) listener();
  });
}
