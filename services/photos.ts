import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { MAX_PHOTO_EDGE_PIXELS } from '@/constants/limits';

const JPEG_QUALITY = 0.75;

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
  return granted ? listUris(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] })) : 'denied';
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
    return { uri: result.uri, width: result.width, height: result.height };
  } finally {
    // Twenty decoded photos would exhaust native memory before the garbage collector frees them.
    for (const nativeObject of [context, original, resized]) nativeObject?.release();
  }
}

function listUris({ assets }: ImagePicker.ImagePickerResult): string[] {
  return assets?.map(({ uri }) => uri) ?? [];
}
