import pLimit from 'p-limit';
import sharp from 'sharp';
import { createFieldError } from '../../http/errors.ts';

const MAX_INPUT_PIXELS = 64_000_000;
/** The size to which the app reduces its photos. */
const MAX_EDGE_PIXELS = 2000;
const PRINT_EDGE_PIXELS = 1000;
const THUMBNAIL_EDGE_PIXELS = 480;

export const IMAGE_CONTENT_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

// A decoded image takes far more memory than its file, so one is decoded at a time and none is cached.
const runWithDecoder = pLimit(1);
sharp.cache(false);

/** Re-encodes an image upright, in its own format and without metadata, and builds its thumbnail. */
export function processImage(inputPath: string, outputPaths: { original: string; thumbnail: string }) {
  return runWithDecoder(async () => {
    try {
      const { width, height, size } = await resizeImage(inputPath, MAX_EDGE_PIXELS)
        // Optimized Huffman tables save a few percent, but keep the whole image in memory.
        .jpeg({ optimiseCoding: false, force: false })
        .toFile(outputPaths.original);
      await resizeImage(outputPaths.original, THUMBNAIL_EDGE_PIXELS).toFile(outputPaths.thumbnail);
      return { width, height, byteSize: size };
    } catch (error) {
      // A full disk is no fault of the picture, and the phone retries only a 5xx by itself.
      if (error instanceof Error && error.message.includes('No space left')) throw error;
      throw createFieldError('file', 'This picture is damaged or larger than 64 megapixels.', 'invalid_image');
    }
  });
}

/** A JPEG small enough to inline in a PDF by the dozen, and about 300 dpi at half the width of an A4 page. */
export function buildPrintImage(original: Uint8Array): Promise<Buffer> {
  return runWithDecoder(() =>
    resizeImage(original, PRINT_EDGE_PIXELS).flatten({ background: 'white' }).jpeg().toBuffer(),
  );
}

function resizeImage(input: string | Uint8Array, edgePixels: number) {
  return sharp(input, { limitInputPixels: MAX_INPUT_PIXELS, failOn: 'error' })
    .autoOrient()
    .resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true });
}
