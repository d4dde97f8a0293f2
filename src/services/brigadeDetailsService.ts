import type { ApiSchema } from '@/models/api';
import { httpClient } from '@/services/httpClient';

export type BrigadeChanges = ApiSchema<'BrigadeChangesInput'>;

export async function updateBrigade(brigadeId: string, changes: BrigadeChanges) {
  await httpClient.patch(`/brigades/${brigadeId}`, changes);
}

export async function addPhoto(brigadeId: string, mediaId: string) {
  await httpClient.post(`/brigades/${brigadeId}/photos`, { mediaId });
}

export async function updatePhoto(
  brigadeId: string,
  photoId: string,
  fields: ApiSchema<'PhotoFieldsInput'>,
) {
  await httpClient.put(`/brigades/${brigadeId}/photos/${photoId}`, fields);
}

export async function deletePhoto(brigadeId: string, photoId: string) {
  await httpClient.delete(`/brigades/${brigadeId}/photos/${photoId}`);
}
