import { clearSession, startSession, useSessionStore } from '@/services/local/sessionStore';
import { revokeSession } from '@/services/sessionService';

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.token !== null);
}

/** Rejects when the server cannot be told, because the device would otherwise keep ringing. */
async function signOut(): Promise<void> {
  await revokeSession();
  clearSession();
}

const session = { signIn: startSession, signOut };

export function useSession() {
  return session;
}
