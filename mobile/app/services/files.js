import { Directory, File, Paths } from "expo-file-system";

const SHARE_DIRECTORY = "Share";
// Where expo-camera, expo-image-manipulator and expo-image-picker write their output.
const CACHE_DIRECTORIES = ["Camera", "ImageManipulator", "ImagePicker", SHARE_DIRECTORY];

function getFile(path) {
  return new File(Paths.document, path);
}

function createParentDirectory(file) {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

/**
 * The app's files. A `path` is relative to the document directory, because iOS moves that directory
 * when the app is updated. A `uri` names a temporary file in the cache.
 */
export function createFiles() {
  return {
    getUri: (path) => getFile(path).uri,
    readBytes: async (path) => getFile(path).bytes(),
    readText: async (path) => getFile(path).text(),
    delete: async (path) => deleteIfPresent(getFile(path)),

    /** @param {Uint8Array | string} content */
    async write(path, content) {
      const file = getFile(path);
      createParentDirectory(file);
      file.write(content);
      // On a nearly full disk, Android writes the bytes that fit and reports no error.
      if (content instanceof Uint8Array && file.size !== content.length) {
        file.delete();
        throw new Error(`Only a part of ${content.length} bytes was written to "${path}".`);
      }
    },

    /** Returns the paths of the files in `directoryPath`. */
    async list(directoryPath) {
      const directory = new Directory(Paths.document, directoryPath);
      return directory.exists ? directory.list().map(({ name }) => `${directoryPath}/${name}`) : [];
    },

    /** Returns the URI of a copy named `fileName`. Android shares files from the cache only. */
    async createSharedCopy(path, fileName) {
      const copy = new File(Paths.cache, SHARE_DIRECTORY, fileName);
      createParentDirectory(copy);
      await getFile(path).copy(copy, { overwrite: true });
      return copy.uri;
    },

    deleteSharedCopies: async () => deleteIfPresent(new Directory(Paths.cache, SHARE_DIRECTORY)),
    readCachedBytes: async (uri) => new File(uri).bytes(),
    deleteCached: async (uri) => deleteIfPresent(new File(uri)),

    async clearCache() {
      for (const name of CACHE_DIRECTORIES) deleteIfPresent(new Directory(Paths.cache, name));
    },

    /** Returns the value that React Native's FormData streams from the JPEG at `uri`. */
    async createUploadPart(uri, name) {
      // XMLHttpRequest would report a missing file as a network error.
      if (!new File(uri).exists) throw new Error(`The file of upload part ${name} does not exist.`);
      return { uri, name, type: "image/jpeg" };
    },
  };
}
