import { ErrorCode, FREE_INTERVAL_MS } from "@quadrille/api-contract";
import { ApiError } from "@quadrille/mobile/app/conversion/errors";
import { buildWorkbook } from "@quadrille/workbook";
import { createTableBlock } from "@quadrille/workbook/testing";

const TABLE_ROWS = [
  ["Item", "Qty"],
  ["Pencil", "12"],
];

export const FAKE_WORKBOOK = buildWorkbook([{ blocks: [createTableBlock(TABLE_ROWS)] }]);

/** An empty ZIP archive. */
export const FAKE_XLSX_BYTES = Uint8Array.of(0x50, 0x4b, 0x05, 0x06, ...new Array(18).fill(0));

export function createResponseError(status, errorCode, details) {
  return new ApiError(`Request failed with status code ${status}`, {
    status,
    errorCode,
    ...details,
  });
}

function rejectOnAbort(signal) {
  return new Promise((resolve, reject) => {
    signal.addEventListener("abort", () => reject(new ApiError("canceled")));
  });
}

/**
 * The `api` service in memory, with the server's rules for one device: a batch takes the free slot,
 * a repeated requestId is not charged, and a job that is not delivered is refunded. A test steers
 * it through the properties at the top of the returned object.
 */
export function createFakeApi() {
  const jobs = new Map();
  /** `{batchId, nextFreeAt}` by requestId. */
  const charges = new Map();

  function getQuota() {
    const [charge] = charges.values();
    return { nextFreeAt: charge?.nextFreeAt ?? null, serverTime: Date.now() + api.clockOffsetMs };
  }

  function assertReachable() {
    if (!api.isReachable) throw new ApiError("Network Error");
  }

  function findJob(jobId) {
    assertReachable();
    if (!jobs.has(jobId)) throw createResponseError(404, ErrorCode.NOT_FOUND);
    return jobs.get(jobId);
  }

  function chargeJob({ requestId, batchId }) {
    const quota = getQuota();
    if ([...charges.values()].some((charge) => charge.batchId !== batchId)) {
      throw createResponseError(402, ErrorCode.QUOTA_EXCEEDED, { body: quota });
    }
    const nextFreeAt =
      quota.nextFreeAt ?? new Date(quota.serverTime + FREE_INTERVAL_MS).toISOString();
    charges.set(requestId, { batchId, nextFreeAt });
  }

  function removeJob(jobId) {
    if (!jobs.get(jobId).isDelivered) charges.delete(jobId);
    jobs.delete(jobId);
  }

  const api = {
    isReachable: true,
    /** Rejects each POST, before anything is charged. */
    submitError: null,
    /** Accepts each POST, but never responds. */
    isUploadStalled: false,
    /** @type {"processing" | "done" | "failed"} What polls report. */
    jobStatus: "done",
    jobErrorCode: null,
    workbook: FAKE_WORKBOOK,
    xlsxBytes: FAKE_XLSX_BYTES,
    /** The server's clock minus the device's. */
    clockOffsetMs: 0,

    jobs,
    charges,
    /** The `{fields, pageUris}` of each POST that arrived. */
    submissions: [],
    expireJobs: () => [...jobs.keys()].forEach(removeJob),
    spendQuota: () => chargeJob({ requestId: "earlier-request", batchId: "earlier-batch" }),

    async submitConversion({ fields, pageUris, signal }) {
      assertReachable();
      api.submissions.push({ fields, pageUris });
      if (api.submitError) throw api.submitError;
      if (!fields.purchaseToken) chargeJob(fields);
      jobs.set(fields.requestId, { isDelivered: false, ...jobs.get(fields.requestId) });
      if (api.isUploadStalled) await rejectOnAbort(signal);
      return { jobId: fields.requestId, ...getQuota() };
    },

    async getJob(jobId) {
      findJob(jobId);
      if (api.jobStatus === "failed") charges.delete(jobId);
      const result = api.jobStatus === "done" && { xlsxUrl: jobId, preview: api.workbook };
      return {
        status: api.jobStatus,
        errorCode: api.jobErrorCode,
        completedPageCount: 0,
        ...result,
        ...getQuota(),
      };
    },

    async downloadXlsx(xlsxUrl) {
      findJob(xlsxUrl).isDelivered = true;
      return api.xlsxBytes;
    },

    async deleteJob(jobId) {
      findJob(jobId);
      removeJob(jobId);
      return getQuota();
    },

    async getQuota() {
      assertReachable();
      return getQuota();
    },
  };
  return api;
}
