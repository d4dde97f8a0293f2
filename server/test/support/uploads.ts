import sharp from 'sharp';
import type { MediaKind } from '../../src/modules/media/tables.ts';
import type { TestServer } from './test-server.ts';

export const PDF_CONTENT = Buffer.from('%PDF-1.4\n%%EOF\n');

export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'red' } });
}

/** Every file claims to be a JPEG, so that only its content can identify it. */
export function uploadFile(
  server: TestServer,
  user: { token: string },
  content: Buffer,
  kind: MediaKind = 'photo',
) {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(content)], { type: 'image/jpeg' }), 'photo.jpg');
  return server.request(user, 'POST', `/media?kind=${kind}`, form);
}

export async function uploadPhoto(server: TestServer, user: { token: string }) {
  const response = await uploadFile(server, user, await createImage().jpeg().toBuffer());
  return response.json<{ id: string; url: string; thumbnailUrl: string }>();
}

export async function uploadDocument(server: TestServer, user: { token: string }) {
  return (await uploadFile(server, user, PDF_CONTENT, 'document')).json<{ id: string }>();
}
