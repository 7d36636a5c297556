import { encode as encodeBlurhash } from 'blurhash';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { HttpError, InvalidInputError } from '../../http/errors.ts';
import { LIMITS } from '../../limits.ts';
import type { MediaVariant } from './media.schemas.ts';

export const IMAGE_MIME_TYPE = 'image/webp';

const VARIANT_BOUNDS: Record<MediaVariant, { edgePixels: number; sizeBytes: number }> = {
  thumbnail: { edgePixels: 360, sizeBytes: 25_000 },
  display: { edgePixels: 1_280, sizeBytes: 200_000 },
  original: { edgePixels: 2_560, sizeBytes: 2_000_000 },
};

export interface ProcessedImage {
  variants: Record<MediaVariant, Buffer>;
  width: number;
  height: number;
  blurhash: string;
}

// Decoded images are large: process one at a time and keep none in libvips's cache.
const limitConcurrency = pLimit(1);
sharp.cache(false);

function resizeToFit(image: Sharp, edgePixels: number): Sharp {
  return image.clone().resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true });
}

/** Encodes without metadata, and at smaller dimensions until a detailed photo fits the variant's size bound. */
async function encodeVariant(image: Sharp, variant: MediaVariant): Promise<Buffer> {
  const bounds = VARIANT_BOUNDS[variant];
  for (let edgePixels = bounds.edgePixels; ; edgePixels = Math.round(edgePixels * 0.8)) {
    const bytes = await resizeToFit(image, edgePixels).webp({ quality: 76, effort: 2 }).toBuffer();
    if (bytes.length <= bounds.sizeBytes) {
      return bytes;
    }
  }
}

async function computeBlurhash(image: Sharp): Promise<string> {
  const { data, info } = await resizeToFit(image, 32)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return encodeBlurhash(new Uint8ClampedArray(data), info.width, info.height, 3, 3);
}

function rejectUndecodableImage(error: unknown): never {
  throw new InvalidInputError({ body: `image cannot be decoded: ${String(error)}` }, 'unsupported_image');
}

async function decodeUprightImage(source: string | Buffer) {
  const image = sharp(source, { autoOrient: true, limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata().catch(rejectUndecodableImage);
  if (width * height > LIMITS.imagePixelCount) {
    throw new HttpError(
      413,
      'too_large',
      `image has ${width * height} pixels, limit is ${LIMITS.imagePixelCount}`,
    );
  }
  return resizeToFit(image, VARIANT_BOUNDS.original.edgePixels)
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(rejectUndecodableImage);
}

/** Turns an image upright and encodes its variants. `source` is a file path or the image's bytes. */
export function processImage(source: string | Buffer): Promise<ProcessedImage> {
  return limitConcurrency(async () => {
    const { data, info } = await decodeUprightImage(source);
    const { width, height, channels } = info;
    const image = sharp(data, { raw: { width, height, channels } });
    const variants = {
      thumbnail: await encodeVariant(image, 'thumbnail'),
      display: await encodeVariant(image, 'display'),
      original: await encodeVariant(image, 'original'),
    };
    return { variants, width, height, blurhash: await computeBlurhash(image) };
  });
}
