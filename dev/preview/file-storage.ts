import { del, delMany, get, keys, set } from 'idb-keyval';
import type { FileStorage } from '@/lib/storage/types';

export async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function readBlob(name: string): Promise<Blob> {
  const blob = await get<Blob>(name);
  if (!blob) throw new Error(`File "${name}" does not exist`);
  return blob;
}

async function listNamesUnder(directory: string): Promise<string[]> {
  return (await keys<string>()).filter((name) => name.startsWith(`${directory}/`));
}

async function importFile(sourceUri: string, name: string): Promise<void> {
  await set(name, await fetchBlob(sourceUri));
}

/** Keeps files in IndexedDB, so that they survive a reload as they survive a restart on a phone. */
export const previewFileStorage: FileStorage = {
  importFile,
  moveFile: importFile,
  writeFile: (name, content) => set(name, new Blob([content as BlobPart])),
  readText: async (name) => (await readBlob(name)).text(),
  hasFile: async (name) => (await get(name)) !== undefined,
  getUri: async (name) => URL.createObjectURL(await readBlob(name)),
  listFiles: async (directory) =>
    (await listNamesUnder(directory)).filter((name) => name.lastIndexOf('/') === directory.length),
  deleteFile: (name) => del(name),
  deleteDirectory: async (directory) => delMany(await listNamesUnder(directory)),
  readBytes: async (uri) => new Uint8Array(await (await fetchBlob(uri)).arrayBuffer()),
  getByteSize: async (uri) => (await fetchBlob(uri)).size,
  createFormPart: fetchBlob,
};
