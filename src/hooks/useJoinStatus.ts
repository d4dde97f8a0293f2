import { useQuery, useQueryClient } from '@tanstack/react-query';

import { brigadeKeys } from '@/hooks/brigadeKeys';
import { meKeys } from '@/hooks/useMe';
import { useSaveMutation } from '@/hooks/useSaveMutation';
import {
  fetchJoinStatus,
  submitJoinRequest,
  withdrawJoinRequest,
} from '@/services/membershipService';

const joinStatusKeys = {
  detail: (brigadeId: string) => [...brigadeKeys.detail(brigadeId), 'joinStatus'] as const,
};

export function useJoinStatus(brigadeId: string) {
  return useQuery({
    queryKey: joinStatusKeys.detail(brigadeId),
    queryFn: () => fetchJoinStatus(brigadeId),
    staleTime: 0,
  });
}

export function useSubmitJoinRequest(brigadeId: string) {
  const queryClient = useQueryClient();
  return useSaveMutation({
    mutationFn: (note: string) => submitJoinRequest(brigadeId, note),
    onSuccess: (status) => queryClient.setQueryData(joinStatusKeys.detail(brigadeId), status),
    invalidates: [meKeys.all],
  });
}

export function useWithdrawJoinRequest(brigadeId: string) {
  return useSaveMutation({
    mutationFn: () => withdrawJoinRequest(brigadeId),
    invalidates: [meKeys.all, joinStatusKeys.detail(brigadeId)],
  });
}
