/** Sign-out deletes every key with this prefix, and every file in CACHE_DIRECTORY. */
export const CACHE_KEY_PREFIX = 'cache:';
export const CACHE_DIRECTORY = 'cache';

/** The part of AsyncStorage that logic depends on. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/**
 * Files that the system never purges. A `name` is a relative path such as `callouts/1.jpg`. Store names and never
 * URIs, because iOS moves the document directory on an update.
 */
export interface FileStorage {
  /** Copies a picker, manipulator or print result out of the purgeable cache directory. */
  importFile(sourceUri: string, name: string): Promise<void>;
  /** Like `importFile`, but atomic and without needing free space. Rejects for a file that the app does not own. */
  moveFile(sourceUri: string, name: string): Promise<void>;
  writeFile(name: string, content: string | Uint8Array): Promise<void>;
  readText(name: string): Promise<string>;
  hasFile(name: string): Promise<boolean>;
  /** A URI for an image, an upload or the share sheet, valid until the app restarts. */
  getUri(name: string): Promise<string>;
  /** The names of the files directly in `directory`, each starting with `directory/`. */
  listFiles(directory: string): Promise<string[]>;
  /** Deleting what does not exist succeeds. */
  deleteFile(name: string): Promise<void>;
  deleteDirectory(directory: string): Promise<void>;
  readBytes(uri: string): Promise<Uint8Array>;
  getByteSize(uri: string): Promise<number>;
  /** The value to append to a FormData. */
  createFormPart(uri: string, mimeType: string): Promise<Blob>;
}
