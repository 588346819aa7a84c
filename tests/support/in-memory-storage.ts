/** A KeyValueStorage. */
export function createInMemoryStorage() {
  const values = new Map();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

/** A FileStorage. `files` maps URIs to content; a test puts a picker's result in it under any `file:///cache/` URI. */
export function createInMemoryFileStorage() {
  const files = new Map();
  const toUri = (name) => `file:///documents/${name}`;
  const readUri = (uri) => {
    if (!files.has(uri)) throw new Error(`File "${uri}" does not exist`);
    return files.get(uri);
  };
  const listNamesUnder = (directory) =>
    [...files.keys()].filter((uri) => uri.startsWith(toUri(`${directory}/`))).map((uri) => uri.slice(toUri('').length));
  return {
    files,
    importFile: async (sourceUri, name) => void files.set(toUri(name), readUri(sourceUri)),
    async moveFile(sourceUri, name) {
      // As on iOS and Android, the destination is deleted even if the source is missing.
      files.delete(toUri(name));
      files.set(toUri(name), readUri(sourceUri));
      files.delete(sourceUri);
    },
    writeFile: async (name, content) => void files.set(toUri(name), content),
    readText: async (name) => Buffer.from(readUri(toUri(name))).toString(),
    hasFile: async (name) => files.has(toUri(name)),
    getUri: async (name) => toUri(name),
    listFiles: async (directory) =>
      listNamesUnder(directory).filter((name) => name.lastIndexOf('/') === directory.length),
    deleteFile: async (name) => void files.delete(toUri(name)),
    deleteDirectory: async (directory) => listNamesUnder(directory).forEach((name) => files.delete(toUri(name))),
    readBytes: async (uri) => Buffer.from(readUri(uri)),
    getByteSize: async (uri) => readUri(uri).length,
    createFormPart: async (uri) => Buffer.from(readUri(uri)).toString(),
  };
}

export function createInMemoryTokenStorage() {
  let storedValue = null;
  return {
    load: async () => storedValue,
    save: async (value) => void (storedValue = value),
    clear: async () => void (storedValue = null),
  };
}
