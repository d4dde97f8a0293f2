import type { ApiSchema } from '@/models/api';
import { httpClient } from '@/services/httpClient';

export type AccessKeyResource = 'intake-keys' | 'display-links';

export interface AccessKeyScope {
  brigadeId: string;
  resource: AccessKeyResource;
}

const getKeysPath = ({ brigadeId, resource }: AccessKeyScope) =>
  `/brigades/${brigadeId}/${resource}`;

export async function fetchAccessKeys(scope: AccessKeyScope) {
  return (await httpClient.get<{ items: ApiSchema<'AccessKey'>[] }>(getKeysPath(scope))).data.items;
}

export async function createAccessKey(scope: AccessKeyScope, key: ApiSchema<'NewAccessKeyInput'>) {
  return (await httpClient.post<ApiSchema<'CreatedAccessKey'>>(getKeysPath(scope), key)).data;
}

export async function revokeAccessKey(scope: AccessKeyScope, keyId: string): Promise<void> {
  await httpClient.delete(`${getKeysPath(scope)}/${keyId}`);
}
