import { Directory, File, Paths } from 'expo-file-system';
import type { FileStorage } from '@/lib/storage/types';

function getFile(name: string): File {
  return new File(Paths.document, name);
}

function prepareFile(name: string): File {
  const file = getFile(name);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const deviceFileStorage: FileStorage = {
  importFile: async (sourceUri, name) => new File(sourceUri).copy(prepareFile(name), { overwrite: true }),
  async moveFile(sourceUri, name) {
    // Android's picker can return a `content:` URI, and moving that would delete the user's own picture.
    if (!sourceUri.startsWith('file:')) throw new Error(`sourceUri must be a file URI, received "${sourceUri}"`);
    await new File(sourceUri).move(prepareFile(name), { overwrite: true });
  },
  writeFile: async (name, content) => prepareFile(name).write(content),
  readText: async (name) => getFile(name).text(),
  hasFile: async (name) => getFile(name).exists,
  getUri: async (name) => getFile(name).uri,
  async listFiles(directoryName) {
    const directory = new Directory(Paths.document, directoryName);
    const entries = directory.exists ? directory.list() : [];
    return entries.filter((entry) => entry instanceof File).map((file) => `${directoryName}/${file.name}`);
  },
  deleteFile: async (name) => deleteIfExists(getFile(name)),
  deleteDirectory: async (directoryName) => deleteIfExists(new Directory(Paths.document, directoryName)),
  readBytes: async (uri) => new File(uri).bytes(),
  getByteSize: async (uri) => new File(uri).size,
  // React Native's FormData streams a part of this shape from disk; its type declares only Blob.
  createFormPart: async (uri, mimeType) => ({ uri, name: 'file', type: mimeType }) as unknown as Blob,
};
