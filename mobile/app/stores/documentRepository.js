import { STATUSES } from "../conversion/statusTransitions";
import { parseRecord, serializeRecord } from "./recordRepository";

/**
 * @typedef {object} Document
 * @property {string} id
 * @property {string} title 1 to MAX_TITLE_LENGTH code points.
 * @property {string} createdAt ISO time.
 * @property {string} updatedAt ISO time.
 * @property {"draft" | "queued" | "uploading" | "processing" | "done" | "failed" | "cancelled"} status
 * @property {string | null} errorCode Why the last job failed. On a done document, a Reconvert did.
 * @property {string | null} xlsxPath
 * @property {string | null} previewPath The workbook model as JSON.
 * @property {string | null} correctionsPath The user's corrections to the workbook.
 * @property {number} sheetCount
 * @property {number} pageCount
 * @property {boolean} usedFreeQuota
 * @property {Page[]} pages
 * @property {"combined" | "perPage"} grouping How Convert groups the pages of a draft.
 * @property {Object<string, string>} pageTitles Edited titles of a "perPage" draft, by page id.
 * @property {string | null} batchId Shared by the documents of one Convert tap.
 * @property {string | null} requestId The idempotency key, which is also the job id.
 * @property {string | null} queuedAt ISO time; orders the queue.
 * @property {string | null} acceptedAt ISO time; starts the processing timeout.
 */

/**
 * @typedef {object} Page
 * @property {string} id
 * @property {string} documentId
 * @property {number} index
 * @property {string} imagePath The cropped JPEG, before `rotation`.
 * @property {number} width
 * @property {number} height
 * @property {0 | 90 | 180 | 270} rotation Clockwise degrees, applied for display and upload.
 * @property {"camera" | "library"} source
 * @property {string | null} sourcePath The uncropped JPEG; null once the document is done.
 * @property {number} sourceWidth
 * @property {number} sourceHeight
 * @property {number[][] | null} corners The crop as fractions of the source; null for all of it.
 * @property {boolean} isBlurry
 */

const KEY_PREFIX = "document:";
const MIGRATIONS = [];
// The time of one multiGet call is quadratic in its key count.
const KEYS_PER_READ = 250;
// iOS writes a value of this length to a file of its own, atomically. It moves a shorter one into a
// file that all keys share, and deletes the old copy first, so a full disk would lose the record.
const MIN_RECORD_LENGTH = 1025;

function isDocument(data) {
  return (
    typeof data?.id === "string" &&
    typeof data.title === "string" &&
    !Number.isNaN(Date.parse(data.createdAt)) &&
    STATUSES.includes(data.status) &&
    Array.isArray(data.pages) &&
    data.pages.length > 0 &&
    data.pages.every((page) => typeof page?.imagePath === "string")
  );
}

/** Stores each document under its own key, so that a change writes one record. */
export function createDocumentRepository(storage) {
  async function getKeys() {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(KEY_PREFIX));
  }

  return {
    /** An unreadable record is listed by its id, and stays in storage. */
    async loadAll() {
      const keys = await getKeys();
      const entries = [];
      for (let start = 0; start < keys.length; start += KEYS_PER_READ) {
        entries.push(...(await storage.multiGet(keys.slice(start, start + KEYS_PER_READ))));
      }
      const documents = [];
      const unreadableIds = [];
      for (const [key, text] of entries) {
        const data = parseRecord(text, MIGRATIONS);
        if (isDocument(data)) documents.push(data);
        else unreadableIds.push(key.slice(KEY_PREFIX.length));
      }
      return { documents, unreadableIds };
    },

    save: (documents) =>
      storage.multiSet(
        documents.map((document) => [
          KEY_PREFIX + document.id,
          serializeRecord(document, MIGRATIONS).padEnd(MIN_RECORD_LENGTH),
        ]),
      ),

    remove: (ids) => storage.multiRemove(ids.map((id) => KEY_PREFIX + id)),

    removeAll: async () => storage.multiRemove(await getKeys()),
  };
}
