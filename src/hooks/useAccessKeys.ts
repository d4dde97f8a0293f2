import { useQuery } from '@tanstack/react-query';

import { brigadeKeys } from '@/hooks/brigadeKeys';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useSaveMutation } from '@/hooks/useSaveMutation';
import type { ApiSchema } from '@/models/api';
import {
  createAccessKey,
  fetchAccessKeys,
  revokeAccessKey,
  type AccessKeyResource,
} from '@/services/accessKeyService';

function useAccessKeyScope(resource: AccessKeyResource) {
  const { brigadeId } = useActiveMembership();
  return { scope: { brigadeId, resource }, queryKey: [...brigadeKeys.detail(brigadeId), resource] };
}

export function useAccessKeys(resource: AccessKeyResource) {
  const { scope, queryKey } = useAccessKeyScope(resource);
  return useQuery({ queryKey, queryFn: () => fetchAccessKeys(scope) });
}

export function useCreateAccessKey(resource: AccessKeyResource) {
  const { scope, queryKey } = useAccessKeyScope(resource);
  return useSaveMutation({
    mutationFn: (key: ApiSchema<'NewAccessKeyInput'>) => createAccessKey(scope, key),
    invalidates: [queryKey],
  });
}

export function useRevokeAccessKey(resource: AccessKeyResource) {
  const { scope, queryKey } = useAccessKeyScope(resource);
  return useSaveMutation({
    mutationFn: (keyId: string) => revokeAccessKey(scope, keyId),
    invalidates: [queryKey],
  });
}
