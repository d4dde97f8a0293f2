import { useQuery, useQueryClient } from '@tanstack/react-query';

import { brigadeKeys } from '@/hooks/brigadeKeys';
import { useSaveMutation } from '@/hooks/useSaveMutation';
import {
  decideJoinRequest,
  fetchJoinRequests,
  type JoinDecision,
} from '@/services/membershipService';

const joinRequestKeys = {
  list: (brigadeId: string) => [...brigadeKeys.detail(brigadeId), 'joinRequests'] as const,
};

export function useJoinRequests(brigadeId: string, { enabled = true } = {}) {
  return useQuery({
    queryKey: joinRequestKeys.list(brigadeId),
    queryFn: () => fetchJoinRequests(brigadeId),
    staleTime: 0,
    enabled,
  });
}

export function useDecideJoinRequest(brigadeId: string, membershipId: string) {
  const queryClient = useQueryClient();
  const refreshRequests = () =>
    queryClient.invalidateQueries({ queryKey: joinRequestKeys.list(brigadeId) });
  return useSaveMutation({
    mutationFn: (decision: JoinDecision) => decideJoinRequest(brigadeId, membershipId, decision),
    invalidates: [brigadeKeys.detail(brigadeId)],
    // Another admin may have answered the request, or the applicant may have withdrawn it.
    onError: () => void refreshRequests(),
  });
}
