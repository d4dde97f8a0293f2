import { open } from 'node:fs/promises';

const SIGNATURES = [
  ['zip', /^PK/],
  ['pdf', /^%PDF/],
  ['xls', /^\xd0\xcf\x11\xe0/],
  ['json', /^(?:\xef\xbb\xbf)?\s*\{/],
] as const;

/** Uses the first bytes, because the URL of a download often has no file extension. */
export async function getFileFormat(filePath: string) {
  const file = await open(filePath);
  try {
    const { buffer } = await file.read(Buffer.alloc(256));
    const head = buffer.toString('latin1');
    return SIGNATURES.find(([, signature]) => signature.test(head))?.[0] ?? 'text';
  } finally {
    await file.close();
  }
}
