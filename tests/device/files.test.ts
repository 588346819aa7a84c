import { respondToNativeRequest } from '../support/native-networking';
import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import * as DocumentPicker from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { createApiClient } from '@/lib/api/client';
import { createTransport } from '@/lib/api/transport';
import { uploadMedia } from '@/lib/api/uploads';
import { setAppServices } from '@/services/app-services';
import { printToPdf, shareFile } from '@/services/device/documents';
import { deviceFileStorage as fileStorage } from '@/services/device/file-storage';
import { pickDocument, shareContent } from '@/services/files';
import { getPendingPhotos, pickPhotos, resizePhoto } from '@/services/photos';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///print.pdf' })) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  setAppServices({ fileStorage, shareFile });
  for (const entry of new Directory(Paths.document).list()) entry.delete();
});

function createCachedFile(content = 'content') {
  const file = new File(Paths.cache, 'picked');
  file.write(content);
  return file;
}

describe('file storage', () => {
  it('keeps an imported file after the cache directory is purged', async () => {
    const cachedFile = createCachedFile('photo');
    await fileStorage.importFile(cachedFile.uri, 'callouts/a/1.jpg');
    cachedFile.delete();
    expect(await fileStorage.readText('callouts/a/1.jpg')).toBe('photo');
  });

  it('leaves nothing in the cache directory after a move', async () => {
    const cachedFile = createCachedFile('photo');
    await fileStorage.moveFile(cachedFile.uri, 'callouts/a/originals/1');
    expect([await fileStorage.readText('callouts/a/originals/1'), cachedFile.exists]).toEqual(['photo', false]);
  });

  it('refuses to move a content URI', async () => {
    await expect(fileStorage.moveFile('content://media/1', 'a/1.jpg')).rejects.toThrow('must be a file URI');
  });

  it('replaces a file on a second import', async () => {
    await fileStorage.writeFile('a/1.jpg', 'first');
    await fileStorage.importFile(createCachedFile('second').uri, 'a/1.jpg');
    expect(await fileStorage.readText('a/1.jpg')).toBe('second');
  });

  it('lists files by relative name, without directories', async () => {
    await fileStorage.writeFile('a/1.jpg', '1');
    await fileStorage.writeFile('a/b/2.jpg', '2');
    expect(await fileStorage.listFiles('a')).toEqual(['a/1.jpg']);
  });

  it.each(['listFiles', 'deleteFile', 'deleteDirectory'])('accepts a missing name in %s', async (method) => {
    await expect(fileStorage[method]('missing')).resolves.not.toThrow();
  });
});

describe('transfers through XMLHttpRequest', () => {
  const api = createApiClient(createTransport({ getBaseUrl: () => 'https://api.example', onReachability: jest.fn() }));

  async function uploadFile() {
    const request = respondToNativeRequest();
    const { uri } = createCachedFile();
    await uploadMedia(api, fileStorage, {
      id: 'id',
      uri,
      fileName: 'Devis façade n°2.pdf',
      mimeType: 'application/pdf',
    });
    return { uri, ...(await request) };
  }

  it('uploads a file by its URI, with its name as a text field', async () => {
    const { uri, parts } = await uploadFile();
    expect(parts).toMatchObject([
      { fieldName: 'id' },
      { fieldName: 'fileName', string: 'Devis façade n°2.pdf' },
      { fieldName: 'file', uri, type: 'application/pdf' },
    ]);
  });

  it('sends no form-urlencoded content type, which Android rejects for a multipart body', async () => {
    const { headers } = await uploadFile();
    expect([undefined, 'multipart/form-data']).toContain(headers['content-type']);
  });

  it('downloads bytes unchanged', async () => {
    void respondToNativeRequest({ body: [0, 255, 128] });
    expect([...(await api.download('/media/id'))]).toEqual([0, 255, 128]);
  });

  it('reads the message of a refused download', async () => {
    void respondToNativeRequest({ status: 422, body: '{"code":"invalid","message":"Période trop longue."}' });
    await expect(api.download('/media/id')).rejects.toThrow('Période trop longue.');
  });

  it.each([
    ['offline', false],
    ['timeout', true],
  ])('reports a native failure as %s when isTimeout is %s', async (kind, isTimeout) => {
    void respondToNativeRequest({ errorMessage: 'Failed', isTimeout });
    await expect(api.get('/me')).rejects.toMatchObject({ kind });
  });
});

describe('documents', () => {
  it('prints A4 with the margins that iOS needs', async () => {
    await printToPdf('<p>Text</p>');
    expect(Print.printToFileAsync.mock.calls[0][0]).toMatchObject({ width: 595, height: 842, margins: { top: 40 } });
  });

  it("prints at a text size that ignores Android's font scale", async () => {
    await printToPdf('<p>Text</p>');
    expect(Print.printToFileAsync.mock.calls[0][0].textZoom).toBe(100);
  });

  it.each([
    ['Devis façade n°2.pdf', 'Devis façade n°2.pdf'],
    ['Plan [v2].pdf', 'Plan -v2-.pdf'],
    ['../tokens', '-tokens'],
    [`${'é'.repeat(200)}.pdf`, `${'é'.repeat(125)}.pdf`],
  ])('shares %s under a name that the file system accepts', async (fileName, expectedName) => {
    await shareContent('content', { fileName, mimeType: 'application/pdf' });
    expect(new File(Sharing.shareAsync.mock.calls[0][0]).name).toBe(expectedName);
  });

  it('refuses a picked document over 10 MB by its size on disk', async () => {
    const { uri } = createCachedFile(new Uint8Array(10_485_761));
    DocumentPicker.getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'plans.pdf' }] });
    await expect(pickDocument()).rejects.toThrow('10 MB');
  });

  it('returns null when the document picker is cancelled', async () => {
    DocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await pickDocument()).toBeNull();
  });
});

describe('photos', () => {
  function mockManipulator(size, saveAsync = async () => createCachedFile(new Uint8Array([0xff, 0xd8, 0xff, 0xd9]))) {
    const release = jest.fn();
    const context = {
      release,
      resize: jest.fn(() => context),
      renderAsync: async () => ({ ...size, release, saveAsync }),
    };
    ImageManipulator.manipulate.mockReturnValue(context);
    return context;
  }

  it.each([
    [4000, 3000, [[{ width: 2000 }]]],
    [3000, 4000, [[{ height: 2000 }]]],
    [2000, 1500, []],
  ])('limits the long edge of a %i×%i photo to 2000 px', async (width, height, expectedCalls) => {
    const { resize } = mockManipulator({ width, height });
    await resizePhoto('file:///original.heic');
    expect(resize.mock.calls).toEqual(expectedCalls);
  });

  it('releases the context and both images when saving fails', async () => {
    const { release } = mockManipulator({ width: 4000, height: 3000 }, () => Promise.reject(new Error('Disk full')));
    await expect(resizePhoto('file:///original.heic')).rejects.toThrow('Disk full');
    expect(release).toHaveBeenCalledTimes(3);
  });

  it.each([
    ['empty', []],
    ['without its end marker', [0xff, 0xd8, 0xff, 0xe0]],
  ])('rejects when the saved JPEG is %s', async (_description, bytes) => {
    mockManipulator({ width: 4000, height: 3000 }, async () => createCachedFile(new Uint8Array(bytes)));
    await expect(resizePhoto('file:///original.heic')).rejects.toThrow('truncated');
  });

  it('reports the camera as denied when Android 9 is refused the storage permission', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
    expect(await pickPhotos('camera', 20)).toBe('denied');
  });

  it('does not open the camera without its permission', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await pickPhotos('camera', 20)).toBe('denied');
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  it('limits the gallery selection to maxCount images', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    await pickPhotos('gallery', 3);
    expect(ImagePicker.launchImageLibraryAsync.mock.calls[0][0]).toMatchObject({
      mediaTypes: ['images'],
      selectionLimit: 3,
    });
  });

  it.each([
    ['a photo', { assets: [{ uri: 'file:///photo.jpg' }] }, ['file:///photo.jpg']],
    ['an error', { code: 'ERR', message: 'Failed' }, []],
    ['nothing', null, []],
  ])('reads a pending picker result that holds %s', async (_description, result, expectedUris) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);
    expect(await getPendingPhotos()).toEqual(expectedUris);
  });
});
