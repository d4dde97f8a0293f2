import { useSessionStore } from '@/services/local/sessionStore';

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.token !== null);
}
