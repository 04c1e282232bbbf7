import { randomUUID } from "expo-crypto";

const PAGE_DIRECTORY = "pages";
const WORKBOOK_DIRECTORY = "workbooks";

export const DATA_DIRECTORIES = [PAGE_DIRECTORY, WORKBOOK_DIRECTORY];

// Files are never overwritten. New content gets a new path, so a failed write leaves the old file.

export function createPagePath() {
  return `${PAGE_DIRECTORY}/${randomUUID()}.jpg`;
}

export function createWorkbookPaths() {
  const basePath = `${WORKBOOK_DIRECTORY}/${randomUUID()}`;
  return { xlsxPath: `${basePath}.xlsx`, previewPath: `${basePath}.json` };
}

export function createCorrectionsPath() {
  return `${WORKBOOK_DIRECTORY}/${randomUUID()}.json`;
}

/** The XLSX with a set of corrections is named after their file, so its name shows if it is stale. */
export function getCorrectedXlsxPath(correctionsPath) {
  return correctionsPath.replace(/\.json$/, ".xlsx");
}

/** Returns where the preview of a finished job is kept until its document is done. */
export function getRecoveryPath(requestId) {
  return `${WORKBOOK_DIRECTORY}/${requestId}.recovery.json`;
}

/** Returns the path of every file that a document references. The recovery file may not exist. */
export function getFilePaths({ status, requestId, xlsxPath, previewPath, correctionsPath, pages }) {
  const recoveryPath = status === "processing" ? getRecoveryPath(requestId) : null;
  const pagePaths = pages.flatMap((page) => [page.imagePath, page.sourcePath]);
  return [xlsxPath, previewPath, correctionsPath, recoveryPath, ...pagePaths].filter(Boolean);
}
