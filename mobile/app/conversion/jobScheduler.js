import { createStore } from "zustand";
import { isInProgress } from "./statusTransitions";

// More keeps more of the server's workers busy; fewer leaves each upload more bandwidth.
const MAX_CONCURRENT_JOBS = 3;
// Shorter notices a recovered server sooner; longer saves battery.
const DEFAULT_RETRY_DELAY_MS = 3000;
// Longer repeats fewer uploads; shorter takes less of their time limit while the app is suspended.
const MAX_PAUSE_MS = 10_000;

/**
 * Decides when `runJob(documentId, signal)` runs: one batch at a time, oldest first, while the app
 * is online and in the foreground. In the background, a running job continues for as long as the
 * system allows, since an aborted download may already be charged.
 */
export function createJobScheduler({ documentStore, refreshQuota, runJob }) {
  const store = createStore(() => ({
    isOnline: true,
    isForeground: false,
    hasRunningJobs: false,
    /** @type {"unreachable" | "busy" | null} Why the scheduler waits before it retries. */
    backoffReason: null,
  }));
  const controllers = new Map();
  let retryTimer = null;
  let pauseStartTime = 0;

  function getOldestBatch() {
    const { documentIds, getDocuments } = documentStore.getState();
    const pending = getDocuments(documentIds)
      .filter(({ status }) => isInProgress(status))
      .sort((first, second) => Date.parse(first.queuedAt) - Date.parse(second.queuedAt));
    return pending.filter(({ batchId }) => batchId === pending[0].batchId);
  }

  function isEnabled() {
    const { isOnline, isForeground } = store.getState();
    return isOnline && isForeground;
  }

  function startJob(id) {
    const controller = new AbortController();
    controllers.set(id, controller);
    runJob(id, controller.signal).finally(() => {
      controllers.delete(id);
      startJobs();
    });
  }

  function startJobs() {
    if (isEnabled() && !store.getState().backoffReason) {
      for (const { id } of getOldestBatch().slice(0, MAX_CONCURRENT_JOBS)) {
        if (!controllers.has(id)) startJob(id);
      }
    }
    store.setState({ hasRunningJobs: controllers.size > 0 });
  }

  /** Starts no job for `delayMs`. */
  function backOff(backoffReason, delayMs) {
    if (!isEnabled()) return;
    clearTimeout(retryTimer);
    store.setState({ backoffReason });
    retryTimer = setTimeout(endBackoff, delayMs ?? DEFAULT_RETRY_DELAY_MS);
  }

  function isApiReachable() {
    return refreshQuota().then(
      () => true,
      (error) => !error.isUnreachable,
    );
  }

  async function endBackoff() {
    // A small request tests the connection, so that the documents stay queued meanwhile.
    if (getOldestBatch().length > 0 && !(await isApiReachable())) {
      backOff("unreachable");
    } else {
      store.setState({ backoffReason: null });
      startJobs();
    }
  }

  function abortJobs() {
    for (const controller of controllers.values()) controller.abort();
  }

  function resumeJobs() {
    // An aborted job starts again, with new time limits.
    if (Date.now() - pauseStartTime > MAX_PAUSE_MS) abortJobs();
    // The server may have refunded an expired job meanwhile. Without a response the copy stands.
    refreshQuota().catch(() => {});
    startJobs();
  }

  /** @param {{isOnline?: boolean, isForeground?: boolean}} conditions */
  function setConditions(conditions) {
    const wasEnabled = isEnabled();
    store.setState(conditions);
    if (!store.getState().isOnline) abortJobs();
    if (isEnabled() === wasEnabled) return;

    clearTimeout(retryTimer);
    store.setState({ backoffReason: null });
    if (isEnabled()) resumeJobs();
    else pauseStartTime = Date.now();
  }

  return {
    store,
    isEnabled,
    startJobs,
    backOff,
    setConditions,
    abortJob: (documentId) => controllers.get(documentId)?.abort(),
  };
}
