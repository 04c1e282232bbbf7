import { subMilliseconds } from "date-fns/subMilliseconds";
import { randomUUID } from "expo-crypto";
import { appendToTitle, createDefaultTitle, createUniqueName } from "../utils/titles";

export function createDraft(pages, existingTitles) {
  const now = new Date();
  return {
    id: randomUUID(),
    title: createUniqueName(createDefaultTitle(now), existingTitles),
    createdAt: now.toISOString(),
    status: "draft",
    errorCode: null,
    xlsxPath: null,
    previewPath: null,
    correctionsPath: null,
    sheetCount: 0,
    usedFreeQuota: false,
    pages,
    grouping: "combined",
    pageTitles: {},
    batchId: null,
    requestId: null,
    queuedAt: null,
    acceptedAt: null,
  };
}

export function isSplitByPage({ grouping, pages }) {
  return grouping === "perPage" && pages.length > 1;
}

/** Returns the title that `page` gets as a document of its own. */
export function getPageTitle(draft, page) {
  return draft.pageTitles[page.id] ?? appendToTitle(draft.title, ` – page ${page.index + 1}`);
}

/** Returns the documents that the draft's grouping describes. The first keeps the draft's id. */
export function splitDraft(draft) {
  const groups = isSplitByPage(draft)
    ? draft.pages.map((page) => ({ title: getPageTitle(draft, page), pages: [page] }))
    : [{ title: draft.title, pages: draft.pages }];
  const now = new Date();

  return groups.map((group, index) => ({
    ...draft,
    ...group,
    id: index === 0 ? draft.id : randomUUID(),
    // Lists are sorted newest first, so this keeps the documents in page order.
    createdAt: subMilliseconds(now, index).toISOString(),
    grouping: "combined",
    pageTitles: {},
  }));
}
