export interface PickedFile {
  /** Local address, usable as the source of a preview image. */
  uri: string;
  name: string;
  mimeType: string;
  /** Adds the file as one part of a multipart upload. */
  appendTo(formData: FormData, fieldName: string): void;
}

export interface Download {
  /** API path with its query string, such as `/alarms/1/confirmation.pdf`. */
  path: string;
  fileName: string;
  mimeType: string;
}

export const DOCUMENT_MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png'];

/** Each picker resolves to null when the user cancels it. */
export interface FileService {
  pickImage(source: 'library' | 'camera'): Promise<PickedFile | null>;
  pickDocument(): Promise<PickedFile | null>;
  /** Downloads a private file with the session's token and passes it to the user. */
  shareDownload(download: Download): Promise<void>;
}
