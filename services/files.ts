import * as DocumentPicker from 'expo-document-picker';
import { assertFileWithinLimit, type LocalFile } from '@/lib/api/uploads';
import { CACHE_DIRECTORY } from '@/lib/storage/types';
import { getAppServices } from './app-services';

/** Resolves to null on cancel, and rejects for a file over the 10 MB limit. */
export async function pickDocument(mimeTypes: string[] = ['*/*']): Promise<LocalFile | null> {
  const { assets } = await DocumentPicker.getDocumentAsync({
    type: mimeTypes,
    copyToCacheDirectory: true,
    base64: false,
  });
  const asset = assets?.[0];
  if (!asset) return null;
  await assertFileWithinLimit(getAppServices().fileStorage, asset.uri);
  return { uri: asset.uri, fileName: asset.name, mimeType: asset.mimeType ?? 'application/octet-stream' };
}

/** Opens downloaded or generated content in the share sheet. */
export async function shareContent(content: string | Uint8Array, file: Omit<LocalFile, 'uri'>): Promise<void> {
  const { fileStorage, shareFile } = getAppServices();
  const name = `${CACHE_DIRECTORY}/content-to-share`;
  await fileStorage.writeFile(name, content);
  await shareFile({ ...file, uri: await fileStorage.getUri(name) });
}

/** Prints `html` and opens the PDF in the share sheet. Images must be inlined as data URIs, and `@page` margins 40pt. */
export async function sharePdf(html: string, fileName: string): Promise<void> {
  const { printToPdf, shareFile } = getAppServices();
  await shareFile({ uri: await printToPdf(html), fileName, mimeType: 'application/pdf' });
}
