const SIGNATURE_BYTE_COUNT = 12;

/** Matched against the first bytes in hexadecimal. The HEIC brands are heic, heix and mif1. */
const SIGNATURES = [
  { format: 'jpeg', pattern: /^ffd8ff/ },
  { format: 'png', pattern: /^89504e470d0a1a0a/ },
  { format: 'webp', pattern: /^52494646.{8}57454250/ },
  { format: 'heic', pattern: /^.{8}66747970(68656963|68656978|6d696631)/ },
  { format: 'pdf', pattern: /^255044462d/ },
] as const;

export type FileFormat = (typeof SIGNATURES)[number]['format'];

/** Detects the format from the content; the client's file name and MIME type are not trusted. */
export function detectFileFormat(content: Buffer): FileFormat | undefined {
  const signature = content.toString('hex', 0, SIGNATURE_BYTE_COUNT);
  return SIGNATURES.find(({ pattern }) => pattern.test(signature))?.format;
}
