import { useQuery } from '@tanstack/react-query';

import { useIsSignedIn } from '@/hooks/useSession';
import { fetchMe } from '@/services/sessionService';

export const meKeys = { all: ['me'] as const };

export function useMe() {
  return useQuery({ queryKey: meKeys.all, queryFn: fetchMe, enabled: useIsSignedIn() });
}
