import { MAX_PHOTO_EDGE_PX } from '@bht/domain/media';
import { once, Semaphore } from 'es-toolkit';
import { ApiError } from '../../http/api-error';

export const MAX_UPLOAD_BYTES = 20 * 1024 * 1024;
const MAX_INPUT_PIXELS = 64_000_000;

// Node's four pool threads also verify tokens and run gzip, so uploads must not occupy them all.
const encoderSlots = new Semaphore(2);

// Loaded on first use, because libvips is a large part of an idle server's memory.
const loadSharp = once(async () => {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({
    operation: [
      'VipsForeignLoadJpegBuffer',
      'VipsForeignLoadPngBuffer',
      'VipsForeignLoadWebpBuffer',
    ],
  });
  return sharp;
});

function rejectUnreadableImage(): never {
  throw new ApiError(415, 'unsupported_image', 'file: Expected an intact JPEG, PNG or WebP image');
}

/** Returns an upright JPEG of at most `MAX_PHOTO_EDGE_PX`, with no metadata. */
export async function encodePhoto(input: Uint8Array): Promise<Buffer> {
  const image = (await loadSharp())(input.length > 0 ? input : rejectUnreadableImage(), {
    limitInputPixels: false,
    failOn: 'error',
  });
  const { width, height } = await image.metadata().catch(rejectUnreadableImage);
  if (width * height > MAX_INPUT_PIXELS) {
    throw new ApiError(413, 'image_too_large', `file: Expected at most ${MAX_INPUT_PIXELS} pixels`);
  }
  await encoderSlots.acquire();
  return image
    .autoOrient()
    .resize(MAX_PHOTO_EDGE_PX, MAX_PHOTO_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer()
    .catch(rejectUnreadableImage)
    .finally(() => encoderSlots.release());
}
