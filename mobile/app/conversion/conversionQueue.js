import { ErrorCode } from "@quadrille/api-contract";
import { randomUUID } from "expo-crypto";
import { createStore } from "zustand";
import { assertNotAborted } from "../utils/abortSignals";
import { splitDraft } from "./draft";
import { isDeliveryError, LocalErrorCode } from "./errors";
import { createJobClient } from "./jobClient";
import { createJobScheduler } from "./jobScheduler";
import { createReceiveStep } from "./receiveStep";
import { canTransition, getNextStatus, isInProgress } from "./statusTransitions";
import { createUploadStep } from "./uploadStep";

/**
 * @callback JobStep
 * @param {import("../stores/documentRepository").Document} document
 * @param {{signal: AbortSignal, onProgress: (fraction: number) => void}} options
 * @returns {Promise<object>} The changes to record on the document, without its status.
 */

// An upload that breaks off this often, although the API responds in between, will not get through.
const MAX_UPLOAD_INTERRUPTIONS = 5;

/** Converts documents in the background. Nothing else changes a document's status. */
export function createConversionQueue(dependencies) {
  const { documentStore } = dependencies;
  const { getDocument, saveDocuments, updateDocument } = documentStore.getState();
  const jobClient = createJobClient(dependencies);
  const uploadPages = createUploadStep({ ...dependencies, jobClient });
  const receiveWorkbook = createReceiveStep({ ...dependencies, jobClient });
  const scheduler = createJobScheduler({
    documentStore,
    refreshQuota: jobClient.refreshQuota,
    runJob,
  });
  /** The completed fraction of each running step, by document id. */
  const progressStore = createStore(() => ({}));
  const interruptionCounts = new Map();
  const endListeners = new Set();

  function allowsEvent(id, event) {
    const document = getDocument(id);
    return document !== undefined && canTransition(document.status, event);
  }

  /** Changes the status at once. Rejects if the record cannot be written. */
  function applyEvent(id, event, changes) {
    return updateDocument(id, { ...changes, status: getNextStatus(getDocument(id).status, event) });
  }

  // The record already holds the requestId, from which the next start can resume. So a job goes on
  // when a later status cannot be written.
  function applyJobEvent(id, event, changes) {
    return applyEvent(id, event, changes).catch(() => {});
  }

  function deleteServerJob({ id, requestId, status }) {
    jobClient.deleteJob(requestId, {
      wasUploading: status === "uploading",
      isResubmitted: () =>
        getDocument(id)?.requestId === requestId && isInProgress(getDocument(id).status),
    });
  }

  /** Applies "fail" or "cancel", or returns a reconverted document to its previous workbook. */
  function endWithoutResult(id, event, errorCode) {
    interruptionCounts.delete(id);
    return getDocument(id).xlsxPath
      ? applyJobEvent(id, "revert", { errorCode })
      : applyJobEvent(id, event, { errorCode, usedFreeQuota: false });
  }

  function notifyJobEnd(id) {
    const document = getDocument(id);
    if (document) for (const listener of endListeners) listener(document);
  }

  async function runStep(step, id, signal) {
    assertNotAborted(signal);
    const onProgress = (fraction) => progressStore.setState({ [id]: fraction });
    try {
      const changes = await step(getDocument(id), { signal, onProgress });
      assertNotAborted(signal);
      return changes;
    } finally {
      onProgress(0);
    }
  }

  async function completeJob(id, result) {
    const document = getDocument(id);
    interruptionCounts.delete(id);
    try {
      await applyEvent(id, "complete", result);
      deleteServerJob(document);
    } catch {
      // The workbook is usable until the app ends, but its record is not on disk.
      await updateDocument(id, { errorCode: LocalErrorCode.STORAGE_FAILED }).catch(() => {});
    }
    notifyJobEnd(id);
  }

  async function failJob(id, { errorCode, status }) {
    const document = getDocument(id);
    await endWithoutResult(id, "fail", errorCode ?? ErrorCode.SERVER_ERROR);
    const wasRejected = document.status === "uploading" && status >= 400 && status < 500;
    if (!wasRejected && !isDeliveryError(errorCode)) deleteServerJob(document);
    notifyJobEnd(id);
  }

  async function handleJobError(id, error) {
    const isUploading = getDocument(id).status === "uploading";
    if (error.isUnreachable && isUploading) {
      interruptionCounts.set(id, (interruptionCounts.get(id) ?? 0) + 1);
    }

    if (interruptionCounts.get(id) === MAX_UPLOAD_INTERRUPTIONS) {
      await failJob(id, { errorCode: LocalErrorCode.UPLOAD_FAILED });
    } else if (error.isUnreachable) {
      scheduler.backOff("unreachable");
    } else if (error.status === 429 || error.errorCode === ErrorCode.STORE_UNAVAILABLE) {
      scheduler.backOff("busy", error.retryAfterMs);
    } else if (error.status === 404 && !isUploading) {
      // The job expired before its download, so it was refunded.
      scheduler.backOff("busy");
      await applyJobEvent(id, "requeue");
    } else {
      await failJob(id, error);
    }
  }

  async function runJob(id, signal) {
    try {
      if (allowsEvent(id, "upload")) await applyJobEvent(id, "upload");
      // Repeating a POST that the server has accepted charges nothing: requestId is the same.
      if (allowsEvent(id, "accept")) {
        await applyJobEvent(id, "accept", await runStep(uploadPages, id, signal));
      }
      await completeJob(id, await runStep(receiveWorkbook, id, signal));
    } catch (error) {
      // An error in the background may come from the app's suspension, so the job runs again later.
      if (!signal.aborted && scheduler.isEnabled()) await handleJobError(id, error);
      if (getDocument(id)?.status === "uploading") await applyJobEvent(id, "requeue");
    }
  }

  /** Stores the documents as queued, and only then starts their jobs. */
  async function enqueueDocuments(documents, event) {
    const queuedAt = new Date().toISOString();
    try {
      await saveDocuments(
        documents.map((document) => ({
          ...document,
          status: getNextStatus(document.status, event),
          errorCode: null,
          queuedAt,
        })),
      );
    } catch {
      // Without a stored requestId, a restart could lead to a second charge.
      await Promise.all(
        documents.map(({ id }) => stopJob(id, "fail", LocalErrorCode.STORAGE_FAILED)),
      );
    }
    scheduler.startJobs();
  }

  async function stopJob(id, event, errorCode) {
    if (!allowsEvent(id, event)) return;
    const document = getDocument(id);
    scheduler.abortJob(id);
    await endWithoutResult(id, event, errorCode);
    deleteServerJob(document);
  }

  // An action that the current status does not allow, such as a second tap, does nothing.
  return {
    progressStore,
    schedulerStore: scheduler.store,
    setConditions: scheduler.setConditions,
    refreshQuota: jobClient.refreshQuota,

    /** Queues the documents of a draft as one batch, and resolves to their ids. */
    async convert(draftId) {
      if (!allowsEvent(draftId, "convert")) return [];
      const draft = getDocument(draftId);
      const batchId = draft.batchId ?? randomUUID();
      const documents = splitDraft(draft).map((document) => ({
        ...document,
        batchId,
        requestId: randomUUID(),
      }));
      await enqueueDocuments(documents, "convert");
      return documents.map(({ id }) => id);
    },

    async retry(id) {
      if (allowsEvent(id, "retry")) await enqueueDocuments([getDocument(id)], "retry");
    },

    async reconvert(id) {
      if (!allowsEvent(id, "reconvert")) return;
      const document = getDocument(id);
      const jobIds = isDeliveryError(document.errorCode)
        ? {}
        : { batchId: randomUUID(), requestId: randomUUID() };
      await enqueueDocuments([{ ...document, ...jobIds }], "reconvert");
    },

    cancel: (id) => stopJob(id, "cancel", null),

    /** Turns a failed or cancelled document into a draft. */
    async reopen(id) {
      if (!allowsEvent(id, "edit")) return;
      const { batchId } = getDocument(id);
      const documents = [...documentStore.getState().documents.values()];
      // If the rest of the batch took the free slot, the slot still has room for these pages.
      const holdsSlot = documents.some((other) => other.batchId === batchId && other.usedFreeQuota);
      await applyEvent(id, "edit", { errorCode: null, batchId: holdsSlot ? batchId : null });
    },

    /** Calls `listener(document)` when a job completes or fails. Returns the unsubscribe function. */
    onJobEnd(listener) {
      endListeners.add(listener);
      return () => endListeners.delete(listener);
    },
  };
}
