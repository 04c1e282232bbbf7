const CACHE_NAME = "quadrille-files";

async function fetchBlob(uri) {
  const response = await fetch(uri);
  return response.blob();
}

async function readBlobBytes(blob) {
  return new Uint8Array(await blob.arrayBuffer());
}

/** The `files` service on the browser's Cache Storage, so that files survive a reload. */
export function createBrowserFiles() {
  // `getUri` is synchronous, so every file has an object URL from the start.
  const urisByPath = new Map();
  const cachePromise = openCache();

  async function openCache() {
    const cache = await caches.open(CACHE_NAME);
    for (const request of await cache.keys()) {
      const response = await cache.match(request);
      urisByPath.set(
        new URL(request.url).pathname.slice(1),
        URL.createObjectURL(await response.blob()),
      );
    }
    return cache;
  }

  async function readBlob(path) {
    const response = await (await cachePromise).match(`/${path}`);
    if (!response) throw new Error(`The file at path "${path}" does not exist.`);
    return response.blob();
  }

  return {
    getUri: (path) => urisByPath.get(path),
    readBytes: async (path) => readBlobBytes(await readBlob(path)),
    readText: async (path) => (await readBlob(path)).text(),

    async write(path, content) {
      const blob = new Blob([content]);
      await (await cachePromise).put(`/${path}`, new Response(blob));
      urisByPath.set(path, URL.createObjectURL(blob));
    },

    async delete(path) {
      await (await cachePromise).delete(`/${path}`);
      urisByPath.delete(path);
    },

    async list(directoryPath) {
      await cachePromise;
      return [...urisByPath.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
    },

    readCachedBytes: async (uri) => readBlobBytes(await fetchBlob(uri)),
    deleteCached: async (uri) => URL.revokeObjectURL(uri),
    // A browser's temporary files are object URLs, which end with the page.
    deleteSharedCopies: async () => {},
    // The app waits for this at start, so `getUri` is ready for the first screen.
    clearCache: () => cachePromise,

    createUploadPart: async (uri, name) =>
      new File([await fetchBlob(uri)], name, { type: "image/jpeg" }),
  };
}
