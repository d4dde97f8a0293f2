import { useQueryClient } from '@tanstack/react-query';

import { brigadeKeys } from '@/hooks/brigadeKeys';
import { meKeys } from '@/hooks/useMe';
import { useSaveMutation } from '@/hooks/useSaveMutation';
import {
  leaveBrigade,
  removeMember,
  setMemberRoles,
  type Role,
} from '@/services/membershipService';

export function useSetMemberRoles(brigadeId: string, membershipId: string) {
  const queryClient = useQueryClient();
  return useSaveMutation({
    mutationFn: (roles: Role[]) => setMemberRoles(brigadeId, membershipId, roles),
    // Awaited, so that the switch keeps its new state until the member's page has it too.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: brigadeKeys.detail(brigadeId) }),
    invalidates: [meKeys.all],
  });
}

export function useRemoveMember(brigadeId: string, membershipId: string) {
  return useSaveMutation({
    mutationFn: () => removeMember(brigadeId, membershipId),
    invalidates: [brigadeKeys.detail(brigadeId)],
  });
}

export function useLeaveBrigade(brigadeId: string) {
  const queryClient = useQueryClient();
  return useSaveMutation({
    mutationFn: () => leaveBrigade(brigadeId),
    onSuccess: async () => {
      await queryClient.invalidateQueries({ queryKey: meKeys.all });
      queryClient.removeQueries({ queryKey: brigadeKeys.detail(brigadeId) });
    },
  });
}
