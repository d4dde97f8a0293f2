import { useQuery } from '@tanstack/react-query';

import { useSaveMutation } from '@/hooks/useSaveMutation';
import type { ApiSchema } from '@/models/api';
import { createIntakeKey, fetchIntakeKeys, revokeIntakeKey } from '@/services/intakeKeyService';

const intakeKeyKeys = { list: (brigadeId: string) => ['brigades', brigadeId, 'intakeKeys'] };

export function useIntakeKeys(brigadeId: string) {
  return useQuery({
    queryKey: intakeKeyKeys.list(brigadeId),
    queryFn: () => fetchIntakeKeys(brigadeId),
  });
}

export function useCreateIntakeKey(brigadeId: string) {
  return useSaveMutation({
    mutationFn: (key: ApiSchema<'NewIntakeKeyInput'>) => createIntakeKey(brigadeId, key),
    invalidates: [intakeKeyKeys.list(brigadeId)],
  });
}

export function useRevokeIntakeKey(brigadeId: string) {
  return useSaveMutation({
    mutationFn: (keyId: string) => revokeIntakeKey(brigadeId, keyId),
    invalidates: [intakeKeyKeys.list(brigadeId)],
  });
}
