import sharp from 'sharp';
import { Problem } from '../http/problem.js';
import { createLimiter } from '../lib/limiter.js';

const MAX_PIXEL_COUNT = 50_000_000;
const IMAGE_EDGE_PX = 1600;
const THUMBNAIL_EDGE_PX = 320;

export interface EncodedImage {
  image: Buffer;
  thumbnail: Buffer;
}

function createInvalidImageProblem(): Problem {
  return new Problem(415, 'notAnImage', 'file must be a complete JPEG, PNG, WebP or GIF image');
}

async function encodeImage(file: Buffer): Promise<EncodedImage> {
  const { width, height } = await sharp(file, { limitInputPixels: false }).metadata();
  if (width * height > MAX_PIXEL_COUNT) {
    const detail = `file must have at most ${MAX_PIXEL_COUNT} pixels, received ${width}x${height}`;
    throw new Problem(413, 'imageTooLarge', detail);
  }
  // sharp writes no EXIF, XMP or IPTC unless asked to. Many cameras write JPEGs that give warnings.
  const image = await sharp(file, { autoOrient: true, failOn: 'truncated' })
    .resize(IMAGE_EDGE_PX, IMAGE_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer();
  const thumbnail = await sharp(image)
    .resize(THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX, { fit: 'cover' })
    .jpeg({ quality: 75 })
    .toBuffer();
  return { image, thumbnail };
}

/**
 * Returns a function that decodes an upload and encodes it again, upright and without metadata.
 * It takes one image at a time, so that uploads leave threads and CPU for sign-ins and alarms.
 */
export function createImageEncoder(): (file: Buffer) => Promise<EncodedImage> {
  sharp.concurrency(1);
  sharp.cache(false);
  // Keeps uploads away from the SVG, TIFF and HEIF parsers.
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({
    operation: ['Jpeg', 'Png', 'Webp', 'Nsgif'].map(format => `VipsForeignLoad${format}Buffer`),
  });

  const runLimited = createLimiter(1);
  return file =>
    runLimited(() => encodeImage(file)).catch((error: unknown) => {
      throw error instanceof Problem ? error : createInvalidImageProblem();
    });
}
