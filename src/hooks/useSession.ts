import { useSessionStore } from '@/services/local/sessionStore';
import { signIn, signOut } from '@/services/sessionService';

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.token !== null);
}

const session = { signIn, signOut };

export function useSession() {
  return session;
}
