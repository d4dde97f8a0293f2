import type { ApiSchema } from '@/models/api';
import type { Download } from '@/services/device/files';
import { httpClient } from '@/services/httpClient';

export const DATA_EXPORT_DOWNLOAD: Download = {
  path: '/me/export',
  fileName: 'zastep-data.json',
  mimeType: 'application/json',
};

export async function updateProfile(changes: ApiSchema<'ProfileChangesInput'>) {
  return (await httpClient.patch<ApiSchema<'Me'>>('/me', changes)).data;
}

export async function deleteAccount(): Promise<void> {
  await httpClient.delete('/me');
}
