import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';

import { ApiError } from '@/services/apiError';
import { httpClient } from '@/services/httpClient';

import { DOCUMENT_MIME_TYPES, type FileService, type PickedFile } from '../files';

const IMAGE_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 0.85,
  // Makes iOS deliver JPEG instead of HEIC, which the server does not decode.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

function toPickedFile(uri: string, name: string, mimeType: string): PickedFile {
  return {
    uri,
    name,
    mimeType,
    // React Native's FormData streams a part from `uri`; the DOM typing knows only Blob.
    appendTo: (formData, fieldName) =>
      formData.append(fieldName, { uri, name, type: mimeType } as unknown as Blob),
  };
}

async function launchCamera(): Promise<ImagePicker.ImagePickerResult> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new ApiError('CAMERA_DENIED', 'The camera permission is denied.');
  return ImagePicker.launchCameraAsync(IMAGE_OPTIONS);
}

export const phoneFiles: FileService = {
  async pickImage(source) {
    const { assets } = await (source === 'camera'
      ? launchCamera()
      : ImagePicker.launchImageLibraryAsync(IMAGE_OPTIONS));
    const image = assets?.[0];
    if (!image) return null;
    return toPickedFile(image.uri, image.fileName ?? 'photo.jpg', image.mimeType ?? 'image/jpeg');
  },

  async pickDocument() {
    const { assets } = await getDocumentAsync({ type: DOCUMENT_MIME_TYPES });
    const document = assets?.[0];
    if (!document) return null;
    return toPickedFile(document.uri, document.name, document.mimeType ?? 'application/pdf');
  },

  async shareDownload({ path, fileName, mimeType }) {
    const { data } = await httpClient.get<ArrayBuffer>(path, { responseType: 'arraybuffer' });
    const file = new File(Paths.cache, fileName.replace(/[\\/:]/g, '-'));
    file.create({ overwrite: true });
    await file.write(new Uint8Array(data));
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },
};
