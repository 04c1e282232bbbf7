import { IMAGE_TOO_SMALL_TEXT } from "../utils/limitMessages";
import { ImageTooSmallError } from "./sourcePhoto";

/**
 * Adds `photos` to the open draft, in order. A photo that fails does not stop the others.
 *
 * @returns {Promise<Array<{name: string, reason: string}>>} The photos that were not added.
 */
export async function importPhotos(photos, { pageFactory, draftStore, files, onProgress }) {
  const failures = [];
  // Sequential, so that one decoded photo is in memory at a time.
  for (const [index, { uri, fileName, mimeType }] of photos.entries()) {
    onProgress(index);
    try {
      const page = await pageFactory.createPage(uri, { source: "library", mimeType });
      await draftStore.getState().addPages([page]);
    } catch (error) {
      failures.push({
        name: fileName ? `Photo ${index + 1} (${fileName})` : `Photo ${index + 1}`,
        reason:
          error instanceof ImageTooSmallError
            ? IMAGE_TOO_SMALL_TEXT
            : "The file is damaged, or this phone’s storage is full",
      });
    }
    // The next start deletes the picker's copy if this fails.
    await files.deleteCached(uri).catch(() => {});
  }
  return failures;
}
