import sharp from 'sharp';
import { ApiError } from '../../lib/errors.ts';
import { detectFileFormat, type FileFormat } from './file-format.ts';
import type { FileVariant } from './files.ts';
import type { media, MediaKind } from './tables.ts';

/** Covers 108-megapixel cameras. JPEG is scaled down while it is decoded, so it costs less. */
const MAX_JPEG_PIXEL_COUNT = 110_000_000;
const MAX_OTHER_PIXEL_COUNT = 40_000_000;
const MAX_SIDE_PIXELS = { photo: 1920, thumbnail: 480, document: 2560 };
const JPEG_QUALITY = 82;

// One libvips thread per image leaves the other cores to alarms.
sharp.concurrency(1);
sharp.cache(false);

interface EncodedUpload {
  mimeType: (typeof media.$inferSelect)['mimeType'];
  files: { variant: FileVariant; content: Buffer }[];
}

function rejectUnreadableImage(): never {
  throw new ApiError(422, 'IMAGE_UNREADABLE', 'The image is truncated or corrupt.');
}

async function checkPixelCount(content: Buffer, format: FileFormat) {
  const { width, height } = await sharp(content, { failOn: 'error', limitInputPixels: false })
    .metadata()
    .catch(rejectUnreadableImage);
  const maxPixelCount = format === 'jpeg' ? MAX_JPEG_PIXEL_COUNT : MAX_OTHER_PIXEL_COUNT;
  if (width * height > maxPixelCount) {
    throw new ApiError(413, 'IMAGE_TOO_LARGE', `The image exceeds ${maxPixelCount} pixels.`);
  }
}

/** Applies the EXIF orientation to the pixels. sharp writes no metadata unless asked to. */
function encodeJpeg(content: Buffer, variant: FileVariant) {
  const maxSide = MAX_SIDE_PIXELS[variant];
  // The default, `failOn: 'warning'`, rejects photos from Samsung cameras.
  return sharp(content, { failOn: 'error', autoOrient: true })
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(rejectUnreadableImage);
}

/** Converts an image to JPEG files, and passes a PDF document through unchanged. */
export async function encodeUpload(content: Buffer, kind: MediaKind): Promise<EncodedUpload> {
  const format = detectFileFormat(content);
  if (format === 'pdf' && kind === 'document') {
    return { mimeType: 'application/pdf', files: [{ variant: 'document', content }] };
  }
  if (format === 'heic') {
    throw new ApiError(415, 'HEIC_UNSUPPORTED', 'HEIC is not supported; convert it to JPEG.');
  }
  if (format === undefined || format === 'pdf') {
    const message = 'file must be JPEG, PNG or WebP; a document may also be PDF.';
    throw new ApiError(415, 'FILE_TYPE_UNSUPPORTED', message);
  }
  await checkPixelCount(content, format);
  const image = await encodeJpeg(content, kind);
  const files: EncodedUpload['files'] = [{ variant: kind, content: image }];
  if (kind === 'photo') {
    files.push({ variant: 'thumbnail', content: await encodeJpeg(image, 'thumbnail') });
  }
  return { mimeType: 'image/jpeg', files };
}
