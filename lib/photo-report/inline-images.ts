import type { Schemas } from '../api/types';

/** Keeps the arguments of `String.fromCharCode` within the engine's stack. */
const CHUNK_BYTES = 8192;

/** Returns a data URI for each photo id. One failed download rejects, so a report never lacks a photo. */
export async function inlineImages(
  photos: Schemas['Photo'][],
  downloadJpeg: (photo: Schemas['Photo']) => Promise<Uint8Array>,
): Promise<Record<string, string>> {
  const imagesById: Record<string, string> = {};
  for (const photo of photos)
    imagesById[photo.id] = `data:image/jpeg;base64,${encodeBase64(await downloadJpeg(photo))}`;
  return imagesById;
}

function encodeBase64(bytes: Uint8Array): string {
  const chunks = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    chunks.push(String.fromCharCode(...bytes.subarray(offset, offset + CHUNK_BYTES)));
  }
  return btoa(chunks.join(''));
}
