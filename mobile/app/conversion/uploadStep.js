import { ErrorCode, LONG_SIDE_BY_QUALITY } from "@quadrille/api-contract";
import { assertNotAborted } from "../utils/abortSignals";
import { ApiError, ConversionError, LocalErrorCode } from "./errors";

/**
 * The first step of a job: submits the pages.
 *
 * @returns {import("./conversionQueue").JobStep}
 */
export function createUploadStep({ jobClient, files, images, settingsStore, entitlementStore }) {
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
    if (rotation === 0 && Math.max(width, height) <= maxLongSide) {
      return { uri, isTemporary: false };
    }
    const copy = await images.saveJpeg(uri, { maxLongSide, rotation });
    return { uri: copy.uri, isTemporary: true };
  }

  return async function uploadPages({ title, batchId, requestId, pages }, { signal, onProgress }) {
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
  };
}
