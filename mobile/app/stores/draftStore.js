import { createStore } from "zustand";
import { createDraft } from "../conversion/draft";

/**
 * The draft that the Scanner and Batch review edit. A draft is a stored document with status
 * "draft": its first page creates it, and it stays on Home until it is converted or emptied.
 */
export function createDraftStore({ documentStore }) {
  const { getDocument, saveDocuments, updateDocument, removeDocuments } = documentStore.getState();

  return createStore((set, get) => {
    const getDraft = () => getDocument(get().documentId);
    const getPages = () => getDraft()?.pages ?? [];
    const updateDraft = (changes) => updateDocument(get().documentId, changes);

    return {
      /** Null until the first page is added. */
      documentId: null,

      getPages,
      open: (documentId) => set({ documentId }),
      /** Makes the next page start a new draft. */
      close: () => set({ documentId: null }),

      addPages(pages) {
        if (getDraft()?.status === "draft") {
          return updateDraft({ pages: [...getPages(), ...pages] });
        }

        const existingTitles = [...documentStore.getState().documents.values()].map(
          ({ title }) => title,
        );
        const draft = createDraft(pages, existingTitles);
        set({ documentId: draft.id });
        return saveDocuments([draft]);
      },

      updatePage: (id, changes) =>
        updateDraft({
          pages: getPages().map((page) => (page.id === id ? { ...page, ...changes } : page)),
        }),

      removePage(id) {
        const pages = getPages().filter((page) => page.id !== id);
        return pages.length > 0 ? updateDraft({ pages }) : removeDocuments([get().documentId]);
      },

      movePage(fromIndex, toIndex) {
        const pages = getPages();
        return updateDraft({
          pages: pages.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, pages[fromIndex]),
        });
      },

      setGrouping: (grouping) => updateDraft({ grouping }),
      setTitle: (title) => updateDraft({ title }),
      setPageTitle: (pageId, title) =>
        updateDraft({ pageTitles: { ...getDraft().pageTitles, [pageId]: title } }),
    };
  });
}
