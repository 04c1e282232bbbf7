import { FAKE_WORKBOOK, FAKE_XLSX_BYTES } from "@quadrille/dev-mobile/testing/fakeApi";
import { randomUUID } from "expo-crypto";
import { createDraft } from "../conversion/draft";
import { createDocumentStore } from "../stores/documentStore";
import { createPagePath, createWorkbookPaths } from "../stores/filePaths";

/** Writes the files of a page, and returns its record. */
export async function storePage({ files }, overrides = {}) {
  const page = {
    id: randomUUID(),
    imagePath: createPagePath(),
    width: 1200,
    height: 1600,
    rotation: 0,
    source: "library",
    sourcePath: createPagePath(),
    sourceWidth: 1800,
    sourceHeight: 2400,
    corners: null,
    isBlurry: false,
    ...overrides,
  };
  await files.write(page.imagePath, { width: page.width, height: page.height });
  await files.write(page.sourcePath, { width: page.sourceWidth, height: page.sourceHeight });
  return page;
}

/**
 * Stores a document as an earlier run would have, so call it before the app starts. It is done,
 * with `workbook` as its preview, unless `status` says otherwise.
 */
export async function storeDocument(
  services,
  { status = "done", pageCount = 1, workbook = FAKE_WORKBOOK, ...overrides } = {},
) {
  const pages =
    overrides.pages ??
    (await Promise.all(Array.from({ length: pageCount }, () => storePage(services))));
  const document = { ...createDraft(pages, []), status };
  if (status !== "draft") {
    Object.assign(document, {
      batchId: randomUUID(),
      requestId: randomUUID(),
      queuedAt: document.createdAt,
    });
  }
  if (status === "done") {
    Object.assign(document, createWorkbookPaths(), { sheetCount: workbook.sheets.length });
    await services.files.write(document.xlsxPath, FAKE_XLSX_BYTES);
    await services.files.write(document.previewPath, JSON.stringify(workbook));
  }

  const { saveDocuments, getDocument } = createDocumentStore(services).getState();
  await saveDocuments([{ ...document, ...overrides }]);
  return getDocument(document.id);
}
