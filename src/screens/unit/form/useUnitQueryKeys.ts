import type { QueryKey } from '@tanstack/react-query';

import { brigadeKeys } from '@/hooks/brigadeKeys';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { brigadeCardKeys } from '@/hooks/useBrigadeCard';
import { brigadePinKeys } from '@/hooks/useBrigadePins';
import { meKeys } from '@/hooks/useMe';

/** The queries that an edit in the Unit tab can make stale. The profile holds the brigade's name. */
export function useUnitQueryKeys(): QueryKey[] {
  const { brigadeId } = useActiveMembership();
  return [
    brigadeKeys.detail(brigadeId),
    brigadeCardKeys.detail(brigadeId),
    brigadePinKeys.all,
    meKeys.all,
  ];
}
