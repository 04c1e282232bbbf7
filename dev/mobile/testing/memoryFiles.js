const DOCUMENT_DIRECTORY_URI = "file:///documents/";

function getContent(contents, key) {
  if (!contents.has(key)) throw new Error(`The file "${key}" does not exist.`);
  return contents.get(key);
}

/**
 * The `files` service in memory. `stored` is keyed by path and `cached` by URI. While `isFull` is
 * set, writes reject.
 */
export function createMemoryFiles(entries = []) {
  const stored = new Map(entries);
  const cached = new Map();
  const files = {
    stored,
    cached,
    isFull: false,
    getUri: (path) => DOCUMENT_DIRECTORY_URI + path,
    readBytes: async (path) => getContent(stored, path),
    readText: async (path) => getContent(stored, path),
    delete: async (path) => stored.delete(path),
    list: async (directory) =>
      [...stored.keys()].filter((path) => path.startsWith(`${directory}/`)),
    deleteCached: async (uri) => cached.delete(uri),
    deleteSharedCopies: async () => {},
    clearCache: async () => cached.clear(),

    async readCachedBytes(uri) {
      return cached.get(uri) ?? getContent(stored, uri.replace(DOCUMENT_DIRECTORY_URI, ""));
    },

    async write(path, content) {
      if (files.isFull) throw new Error("No space left on device.");
      stored.set(path, content);
    },
  };
  return files;
}
