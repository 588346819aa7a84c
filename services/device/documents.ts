import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import type { LocalFile } from '@/lib/api/uploads';
import { CACHE_DIRECTORY } from '@/lib/storage/types';
import { toSafeFileName } from '@/lib/text';
import { deviceFileStorage } from './file-storage';

const SHARED_DIRECTORY = `${CACHE_DIRECTORY}/shared`;
const A4_POINTS = { width: 595, height: 842 };
/** iOS ignores the margins of a CSS `@page` rule and Android ignores these. */
const IOS_MARGIN_POINTS = { top: 40, right: 40, bottom: 40, left: 40 };

export async function printToPdf(html: string): Promise<string> {
  // Without `textZoom`, Android scales the text by the phone's font size.
  const { uri } = await Print.printToFileAsync({ html, ...A4_POINTS, margins: IOS_MARGIN_POINTS, textZoom: 100 });
  return uri;
}

/** The share sheet shows the name on disk, hence the copy. The receiving app may read it until the next share. */
export async function shareFile({ uri, fileName, mimeType }: LocalFile): Promise<void> {
  const name = `${SHARED_DIRECTORY}/${toSafeFileName(fileName)}`;
  await deviceFileStorage.deleteDirectory(SHARED_DIRECTORY);
  await deviceFileStorage.importFile(uri, name);
  await Sharing.shareAsync(await deviceFileStorage.getUri(name), { mimeType, dialogTitle: fileName });
}
