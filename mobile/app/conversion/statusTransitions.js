// "revert" ends a failed or cancelled Reconvert, which still has its previous workbook.
const ENDINGS = { fail: "failed", cancel: "cancelled", revert: "done" };

/** `TRANSITIONS[status][event]` is the next status. */
const TRANSITIONS = {
  draft: { convert: "queued" },
  queued: { upload: "uploading", ...ENDINGS },
  uploading: { accept: "processing", requeue: "queued", ...ENDINGS },
  processing: { complete: "done", requeue: "queued", ...ENDINGS },
  done: { reconvert: "queued" },
  failed: { retry: "queued", edit: "draft" },
  cancelled: { retry: "queued", edit: "draft" },
};

export const STATUSES = Object.keys(TRANSITIONS);

export function canTransition(status, event) {
  return event in TRANSITIONS[status];
}

export function getNextStatus(status, event) {
  if (!canTransition(status, event)) {
    throw new Error(`Event "${event}" is not allowed in status "${status}".`);
  }
  return TRANSITIONS[status][event];
}

/** True while the queue is responsible for the document: queued, uploading or processing. */
export function isInProgress(status) {
  return canTransition(status, "cancel");
}
