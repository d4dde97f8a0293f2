import { useState } from 'react';

import { useSaveMutation } from '@/hooks/useSaveMutation';
import type { PickedFile } from '@/services/device/files';
import { uploadMedia, type Media, type MediaKind } from '@/services/mediaService';

export type Upload = ReturnType<typeof useUpload>;

/**
 * Uploads a picked file and keeps it for `retry` after a failure. `onUploaded` may return a
 * promise, for example to attach the media to a record; its rejection fails the upload.
 */
export function useUpload(
  kind: MediaKind,
  onUploaded: (media: Media, file: PickedFile) => unknown,
) {
  const [progress, setProgress] = useState(0);
  const { mutate, reset, variables, status, error } = useSaveMutation({
    mutationFn: async (file: PickedFile) => {
      setProgress(0);
      await onUploaded(await uploadMedia(file, kind, setProgress), file);
    },
    showsErrorToast: false,
  });

  return {
    upload: (file: PickedFile) => mutate(file),
    retry: () => variables && mutate(variables),
    discard: reset,
    file: variables,
    status,
    /** True while a picked file is not on the server: it is being sent, or it failed. */
    isUnfinished: status === 'pending' || status === 'error',
    error,
    progress,
  };
}
