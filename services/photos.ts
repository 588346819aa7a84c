import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { MAX_PHOTO_EDGE_PIXELS } from '@/constants/limits';
import { getAppServices } from './app-services';

const JPEG_QUALITY = 0.75;
const JPEG_END_MARKER = [0xff, 0xd9];

export type PhotoSource = 'camera' | 'gallery';

/** A JPEG in the purgeable cache directory. */
export interface ResizedPhoto {
  uri: string;
  width: number;
  height: number;
}

/** Resolves to the URIs of the originals, which is empty on cancel. The system's gallery picker needs no permission. */
export async function pickPhotos(source: PhotoSource, maxCount: number): Promise<string[] | 'denied'> {
  if (source === 'gallery') {
    const options = { allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount, orderedSelection: true };
    return listUris(await ImagePicker.launchImageLibraryAsync({ mediaTypes: ['images'], ...options }));
  }
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return 'denied';
  return ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }).then(listUris, (error: { code?: string }) => {
    // Up to Android 9 the camera also asks for the storage permission.
    if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return 'denied';
    throw error;
  });
}

/** The URIs that a picker returned after Android killed the app behind it. Each result is returned once. */
export async function getPendingPhotos(): Promise<string[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? listUris(result) : [];
}

/** Returns an upright JPEG whose long edge is at most MAX_PHOTO_EDGE_PIXELS. It never enlarges. */
export async function resizePhoto(uri: string): Promise<ResizedPhoto> {
  const context = ImageManipulator.manipulate(uri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    // The picker's dimensions can be 0 or swapped, so the rendered image is measured.
    original = await context.renderAsync();
    const longEdge = original.width >= original.height ? 'width' : 'height';
    if (original[longEdge] > MAX_PHOTO_EDGE_PIXELS)
      resized = await context.resize({ [longEdge]: MAX_PHOTO_EDGE_PIXELS }).renderAsync();
    const result = await (resized ?? original).saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    await assertCompleteJpeg(result.uri);
    return { uri: result.uri, width: result.width, height: result.height };
  } finally {
    // Twenty decoded photos would exhaust native memory before the garbage collector frees them.
    for (const nativeObject of [context, original, resized]) nativeObject?.release();
  }
}

/** On Android `saveAsync` ignores the result of `Bitmap.compress`, so a full disk gives a truncated file and no error. */
async function assertCompleteJpeg(uri: string): Promise<void> {
  const lastBytes = (await getAppServices().fileStorage.readBytes(uri)).slice(-JPEG_END_MARKER.length);
  if (JPEG_END_MARKER.some((byte, index) => byte !== lastBytes[index]))
    throw new Error(`The JPEG at ${uri} is truncated`);
}

function listUris({ assets }: ImagePicker.ImagePickerResult): string[] {
  return assets?.map(({ uri }) => uri) ?? [];
}
