import { writeXlsx } from "@quadrille/workbook";
import { createWorkbookPaths, getRecoveryPath } from "../stores/filePaths";
import { assertNotAborted } from "../utils/abortSignals";
import { ConversionError, LocalErrorCode } from "./errors";

/**
 * The second step of a job: waits for the workbook and saves it.
 *
 * The download makes the charge final, so the preview is first written to a recovery file. If the
 * app is then killed and the job expires, the XLSX is built from that file.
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
      return { preview, xlsxBytes: await jobClient.downloadXlsx(xlsxUrl, signal) };
    } catch (error) {
      const hasExpired = error.status === 404;
      if (!hasExpired || !recoveredPreview) throw error;
      return { preview: recoveredPreview, xlsxBytes: await writeXlsx(recoveredPreview) };
    }
  }

  return async function receiveWorkbook(document, { signal, onProgress }) {
    const { preview, xlsxBytes } = await fetchWorkbook(document, { signal, onProgress });
    const { xlsxPath, previewPath } = createWorkbookPaths();
    await writeFiles({ [xlsxPath]: xlsxBytes, [previewPath]: JSON.stringify(preview) }, signal);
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
