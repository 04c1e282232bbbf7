import { createStore } from "zustand";
import { createDocumentRepository } from "./documentRepository";
import { DATA_DIRECTORIES, getFilePaths } from "./filePaths";

function getIdsNewestFirst(documents) {
  return [...documents.values()]
    .map(({ id, createdAt }) => ({ id, time: Date.parse(createdAt) }))
    .sort((first, second) => second.time - first.time)
    .map(({ id }) => id);
}

function addDerivedFields(document) {
  return {
    ...document,
    updatedAt: new Date().toISOString(),
    pageCount: document.pages.length,
    pages: document.pages.map((page, index) =>
      page.index === index && page.documentId === document.id
        ? page
        : { ...page, index, documentId: document.id },
    ),
  };
}

/** Returns the ids of the documents that an interrupted Convert split from a draft that remains. */
function findIncompleteSplitIds(documents) {
  const draftPageIds = new Set(
    documents.flatMap(({ status, pages }) => (status === "draft" ? pages.map(({ id }) => id) : [])),
  );
  return documents
    .filter(({ status, pages }) => status !== "draft" && draftPageIds.has(pages[0].id))
    .map(({ id }) => id);
}

/**
 * The library. An action changes the state at once, then writes the records, then deletes the files
 * that they no longer reference. If the write fails, the action rejects and deletes nothing.
 */
export function createDocumentStore({ storage, files }) {
  const repository = createDocumentRepository(storage);
  /** Documents that have no record yet. */
  const newIds = new Set();
  /** Documents whose last write failed. */
  const unsavedIds = new Set();

  async function listDataFiles() {
    const pathLists = await Promise.all(DATA_DIRECTORIES.map((directory) => files.list(directory)));
    return pathLists.flat();
  }

  async function deleteUnreferencedFiles(paths, documents) {
    const referencedPaths = new Set(documents.flatMap(getFilePaths));
    const unreferencedPaths = paths.filter((path) => !referencedPaths.has(path));
    // A file that cannot be deleted now is deleted by the next `load`.
    await Promise.allSettled(unreferencedPaths.map((path) => files.delete(path)));
  }

  return createStore((set, get) => {
    function setDocuments(documents) {
      set({ documents, documentIds: getIdsNewestFirst(documents) });
    }

    async function writeGroup(ids) {
      const documents = get().getDocuments(ids);
      if (documents.length > 0) await repository.save(documents);
      for (const id of ids) newIds.delete(id);
    }

    /** Also writes the documents whose last write failed. */
    async function writeRecords(ids) {
      const pendingIds = [...new Set([...unsavedIds, ...ids])];
      const addedIds = pendingIds.filter((id) => newIds.has(id));
      const replacedIds = pendingIds.filter((id) => !newIds.has(id));
      unsavedIds.clear();
      try {
        // iOS writes key by key, so a draft keeps its pages until their new documents are stored.
        await writeGroup(addedIds);
        await writeGroup(replacedIds);
      } catch (error) {
        for (const id of pendingIds) unsavedIds.add(id);
        throw error;
      }
    }

    return {
      /** @type {Map<string, import("./documentRepository").Document>} */
      documents: new Map(),
      /** Newest first. Keeps its identity while the order is unchanged. */
      documentIds: [],
      unreadableIds: [],

      getDocument: (id) => get().documents.get(id),
      getDocuments: (ids) => ids.map(get().getDocument).filter(Boolean),

      async load() {
        const { documents, unreadableIds } = await repository.loadAll();
        const documentsById = new Map(documents.map((document) => [document.id, document]));
        for (const id of findIncompleteSplitIds(documents)) {
          await repository.remove([id]);
          documentsById.delete(id);
        }
        setDocuments(documentsById);
        set({ unreadableIds });
        // An interrupted action may have left files. Those of an unreadable record look the same.
        if (unreadableIds.length === 0) {
          await deleteUnreferencedFiles(await listDataFiles(), documents);
        }
      },

      /** Adds or replaces whole documents. */
      async saveDocuments(changedDocuments) {
        const saved = changedDocuments.map(addDerivedFields);
        const replaced = get().getDocuments(saved.map(({ id }) => id));
        const keepsOrder = saved.every(
          ({ id, createdAt }) => get().getDocument(id)?.createdAt === createdAt,
        );
        const documents = new Map(get().documents);
        for (const document of saved) {
          if (!documents.has(document.id)) newIds.add(document.id);
          documents.set(document.id, document);
        }
        if (keepsOrder) set({ documents });
        else setDocuments(documents);

        await writeRecords(saved.map(({ id }) => id));
        await deleteUnreferencedFiles(replaced.flatMap(getFilePaths), saved);
      },

      /** Does nothing if the document has been deleted. */
      async updateDocument(id, changes) {
        const document = get().getDocument(id);
        if (document) await get().saveDocuments([{ ...document, ...changes }]);
      },

      /** Never rejects: a record that still cannot be written waits for the next attempt. */
      retryFailedWrites: () => writeRecords([]).catch(() => {}),

      async removeDocuments(ids) {
        const removed = get().getDocuments(ids);
        const documents = new Map(get().documents);
        for (const id of ids) documents.delete(id);
        setDocuments(documents);

        await repository.remove(ids);
        await deleteUnreferencedFiles(removed.flatMap(getFilePaths), []);
        await files.deleteSharedCopies();
        // The record of a draft also held the pages of documents that were split from it unsaved.
        await get().retryFailedWrites();
      },

      /** The next `load` deletes their files, which no record references. */
      async removeUnreadableRecords() {
        await repository.remove(get().unreadableIds);
        set({ unreadableIds: [] });
      },

      /** Also removes unreadable records and their files. */
      async removeAllDocuments() {
        setDocuments(new Map());
        set({ unreadableIds: [] });

        await repository.removeAll();
        await deleteUnreferencedFiles(await listDataFiles(), []);
        await files.clearCache();
      },
    };
  });
}
