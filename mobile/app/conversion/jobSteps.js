import { ErrorCode, LONG_SIDE_BY_QUALITY } from "@quadrille/api-contract";
import { createWorkbookPaths } from "../stores/filePaths";
import { assertNotAborted } from "../utils/abortSignals";
import { ApiError, ConversionError, LocalErrorCode } from "./errors";

/**
 * The two steps of a document's job. Each resolves to the changes to record on the document, and
 * calls `onProgress` with a fraction. Neither changes a status.
 */
export function createJobSteps({ jobClient, files, images, settingsStore, entitlementStore }) {
  async function getPurchaseProof() {
    try {
      return await entitlementStore.getState().getPurchaseProof();
    } catch (cause) {
      throw new ConversionError(ErrorCode.STORE_UNAVAILABLE, { cause });
    }
  }

  /** Returns the stored JPEG, or a temporary copy if the page must be rotated or reduced. */
  async function preparePage({ imagePath, width, height, rotation }, maxLongSide) {
    const uri = files.getUri(imagePath);
    if (rotation === 0 && Math.max(width, height) <= maxLongSide)
      return { uri, isTemporary: false };
    const copy = await images.saveJpeg(uri, { maxLongSide, rotation });
    return { uri: copy.uri, isTemporary: true };
  }

  async function uploadPages({ title, batchId, requestId, pages }, { signal, onProgress }) {
    const quality = settingsStore.getState().imageQuality;
    const purchaseProof = await getPurchaseProof();
    const fields = { title, quality, batchId, requestId, ...purchaseProof };
    const uploads = [];
    try {
      // Sequential, so that one bitmap is in memory at a time.
      for (const page of pages) {
        assertNotAborted(signal);
        uploads.push(await preparePage(page, LONG_SIDE_BY_QUALITY[quality]));
      }
      const pageUris = uploads.map(({ uri }) => uri);
      await jobClient.submitJob({ fields, pageUris, onProgress }, signal);
      return { acceptedAt: new Date().toISOString(), usedFreeQuota: !purchaseProof };
    } catch (error) {
      if (error instanceof ApiError || error instanceof ConversionError) throw error;
      throw new ConversionError(LocalErrorCode.PAGE_UNREADABLE, { cause: error });
    } finally {
      const copies = uploads.filter(({ isTemporary }) => isTemporary);
      await Promise.allSettled(copies.map(({ uri }) => files.deleteCached(uri)));
    }
  }

  async function saveWorkbook(xlsxBytes, preview, signal) {
    const paths = createWorkbookPaths();
    try {
      await files.write(paths.xlsxPath, xlsxBytes);
      await files.write(paths.previewPath, JSON.stringify(preview));
      assertNotAborted(signal);
      return paths;
    } catch (cause) {
      await Promise.allSettled(Object.values(paths).map((path) => files.delete(path)));
      throw new ConversionError(LocalErrorCode.STORAGE_FAILED, { cause });
    }
  }

  async function receiveWorkbook({ requestId, acceptedAt, pages }, { signal, onProgress }) {
    const { xlsxUrl, preview } = await jobClient.waitForJob(
      {
        jobId: requestId,
        acceptedAt,
        onProgress: (completedPageCount) => onProgress(completedPageCount / pages.length),
      },
      signal,
    );
    const xlsxBytes = await jobClient.downloadXlsx(xlsxUrl, signal);
    return {
      ...(await saveWorkbook(xlsxBytes, preview, signal)),
      sheetCount: preview.sheets.length,
      correctionsPath: null,
      // A done document cannot be cropped again, so its uncropped images are released.
      pages: pages.map((page) => ({ ...page, sourcePath: null })),
    };
  }

  return { uploadPages, receiveWorkbook };
}
