import type { ApiSchema } from '@/models/api';
import { httpClient } from '@/services/httpClient';

const getKeysPath = (brigadeId: string) => `/brigades/${brigadeId}/intake-keys`;

export async function fetchIntakeKeys(brigadeId: string) {
  const response = await httpClient.get<{ items: ApiSchema<'IntakeKey'>[] }>(
    getKeysPath(brigadeId),
  );
  return response.data.items;
}

export async function createIntakeKey(brigadeId: string, key: ApiSchema<'NewIntakeKeyInput'>) {
  return (await httpClient.post<ApiSchema<'CreatedIntakeKey'>>(getKeysPath(brigadeId), key)).data;
}

export async function revokeIntakeKey(brigadeId: string, keyId: string): Promise<void> {
  await httpClient.delete(`${getKeysPath(brigadeId)}/${keyId}`);
}
