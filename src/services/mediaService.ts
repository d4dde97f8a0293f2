import type { ApiSchema } from '@/models/api';
import type { PickedFile } from '@/services/device/files';
import { httpClient } from '@/services/httpClient';

export type Media = ApiSchema<'Media'>;
export type MediaKind = 'photo' | 'document';

/** `onProgress` receives the sent fraction of the file, from 0 to 1. */
export async function uploadMedia(
  file: PickedFile,
  kind: MediaKind,
  onProgress: (fraction: number) => void,
): Promise<Media> {
  const formData = new FormData();
  file.appendTo(formData, 'file');
  const { data } = await httpClient.post<Media>('/media', formData, {
    params: { kind },
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  });
  return data;
}
