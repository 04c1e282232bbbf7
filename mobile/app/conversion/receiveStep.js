import { writeXlsx } from "@quadrille/workbook";
import { createWorkbookPaths, getRecoveryPath } from "../stores/filePaths";
import { assertNotAborted } from "../utils/abortSignals";
import { ConversionError, LocalErrorCode } from "./errors";

/**
 * The second step of a job: waits for the workbook and saves it.
 *
 * The charge is final once the server has sent the XLSX, even if it never arrives. So the XLSX is
 * built from the preview if the download fails. The preview is first written to a recovery file,
 * in case the app is killed and the job expires.
 *
 * @returns {import("./conversionQueue").JobStep}
 */
export function createReceiveStep({ jobClient, files }) {
  /** Leaves none of the files if a write fails or `signal` aborts. */
  async function writeFiles(contentsByPath, signal) {
    try {
      for (const [path, content] of Object.entries(contentsByPath)) {
        await files.write(path, content);
      }
      assertNotAborted(signal);
    } catch (cause) {
      await Promise.allSettled(Object.keys(contentsByPath).map((path) => files.delete(path)));
      throw new ConversionError(LocalErrorCode.STORAGE_FAILED, { cause });
    }
  }

  /** Resolves to null if the file is absent or truncated. */
  function readRecoveryFile(path) {
    return files
      .readText(path)
      .then(JSON.parse)
      .catch(() => null);
  }

  /** Resolves to `{preview, xlsxBytes}`. `xlsxBytes` is null if it cannot be downloaded. */
  async function fetchWorkbook({ requestId, acceptedAt, pageCount }, { signal, onProgress }) {
    const recoveryPath = getRecoveryPath(requestId);
    const recoveredPreview = await readRecoveryFile(recoveryPath);
    try {
      const { xlsxUrl, preview } = await jobClient.waitForJob(
        {
          jobId: requestId,
          acceptedAt,
          onProgress: (completedPageCount) => onProgress(completedPageCount / pageCount),
        },
        signal,
      );
      if (!recoveredPreview) await writeFiles({ [recoveryPath]: JSON.stringify(preview) }, signal);
      const xlsxBytes = await jobClient.downloadXlsx(xlsxUrl, signal).catch(() => null);
      return { preview, xlsxBytes };
    } catch (error) {
      const hasExpired = error.status === 404;
      if (!hasExpired || !recoveredPreview) throw error;
      return { preview: recoveredPreview, xlsxBytes: null };
    }
  }

  return async function receiveWorkbook(document, { signal, onProgress }) {
    const { preview, xlsxBytes } = await fetchWorkbook(document, { signal, onProgress });
    assertNotAborted(signal);
    const { xlsxPath, previewPath } = createWorkbookPaths();
    const contentsByPath = {
      [xlsxPath]: xlsxBytes ?? (await writeXlsx(preview)),
      [previewPath]: JSON.stringify(preview),
    };
    await writeFiles(contentsByPath, signal);
    return {
      xlsxPath,
      previewPath,
      sheetCount: preview.sheets.length,
      correctionsPath: null,
      // A done document cannot be cropped again, so its uncropped images are released.
      pages: document.pages.map((page) => ({ ...page, sourcePath: null })),
    };
  };
}
