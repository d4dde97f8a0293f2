import { DOCUMENT_MIME_TYPES, type FileService, type PickedFile } from '@/services/device/files';
import { httpClient } from '@/services/httpClient';

const IMAGE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

function toPickedFile(file: File): PickedFile {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type,
    appendTo: (formData, fieldName) => formData.append(fieldName, file),
  };
}

function pickFile(mimeTypes: string[], usesCamera = false): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = mimeTypes.join(',');
  if (usesCamera) input.capture = 'environment';

  return new Promise((resolve) => {
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? toPickedFile(file) : null);
    });
    input.click();
  });
}

export const browserFiles: FileService = {
  pickImage: (source) => pickFile(IMAGE_MIME_TYPES, source === 'camera'),
  pickDocument: () => pickFile(DOCUMENT_MIME_TYPES),

  async shareDownload({ path, fileName }) {
    const { data } = await httpClient.get<Blob>(path, { responseType: 'blob' });
    const link = document.createElement('a');
    link.href = URL.createObjectURL(data);
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
