import { ErrorCode, PROCESSING_TIMEOUT_MS, UPLOAD_TIMEOUT_MS } from "@quadrille/api-contract";
import { MutationObserver } from "@tanstack/react-query";
import { assertNotAborted, waitForDuration } from "../utils/abortSignals";
import { ConversionError } from "./errors";

// Between the starts of two polls. Shorter shows a finished job sooner; longer sends fewer requests.
const MIN_POLL_INTERVAL_MS = 200;
const DOWNLOAD_TIMEOUT_MS = 60_000;
const READ_RETRY_COUNT = 2;
// With react-query's backoff, these retries span 7 s and 3 min.
const UNKNOWN_JOB_DELETE_RETRY_COUNT = 3;
const DELETE_RETRY_COUNT = 10;

const ZIP_END_RECORD_SIGNATURE = [0x50, 0x4b, 0x05, 0x06];
const ZIP_END_RECORD_LENGTH = 22;

function isCompleteZip(bytes) {
  const offset = bytes.length - ZIP_END_RECORD_LENGTH;
  return ZIP_END_RECORD_SIGNATURE.every((byte, index) => bytes[offset + index] === byte);
}

// Android reports axios's own timeout as a network error, which would count as being offline.
async function runWithTimeout(request, timeoutMs, signal) {
  assertNotAborted(signal);
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal.addEventListener("abort", abortRequest);
  try {
    return await request(controller.signal);
  } catch (error) {
    const hasTimedOut = controller.signal.aborted && !signal.aborted;
    throw hasTimedOut ? new ConversionError(ErrorCode.TIMEOUT) : error;
  } finally {
    clearTimeout(timer);
    signal.removeEventListener("abort", abortRequest);
  }
}

/**
 * Runs the requests of a job through react-query, with their time limits and retries. Every
 * response that reports the quota updates the quota store.
 */
export function createJobClient({ api, queryClient, quotaStore }) {
  const { applyResponse } = quotaStore.getState();

  async function trackQuota(request) {
    try {
      const body = await request;
      applyResponse(body);
      return body;
    } catch (error) {
      if (error.body?.nextFreeAt !== undefined) applyResponse(error.body);
      throw error;
    }
  }

  function runMutation(options) {
    const observer = new MutationObserver(queryClient, { gcTime: 0, ...options });
    return observer.mutate().finally(() => observer.reset());
  }

  function runQuery(options) {
    return queryClient.query({ staleTime: 0, gcTime: 0, ...options });
  }

  function getJob(jobId, signal) {
    return runQuery({
      queryKey: ["job", jobId],
      queryFn: () => trackQuota(api.getJob(jobId, { signal })),
      // The system can close the connection of a waiting poll while the app is suspended.
      retry: (retryCount, error) =>
        error.isUnreachable
          ? retryCount === 0 && !signal.aborted
          : error.status >= 500 && retryCount < READ_RETRY_COUNT,
    });
  }

  return {
    refreshQuota: () =>
      runQuery({ queryKey: ["quota"], queryFn: () => trackQuota(api.getQuota()) }),

    submitJob(request, signal) {
      const sendRequest = (requestSignal) =>
        trackQuota(api.submitConversion({ ...request, signal: requestSignal }));
      return runMutation({
        mutationFn: () => runWithTimeout(sendRequest, UPLOAD_TIMEOUT_MS, signal),
      });
    },

    /**
     * Resolves to the job once it is done. It polls before it applies the time limit, so a job that
     * finished while the app was closed is never reported as a timeout.
     */
    async waitForJob({ jobId, acceptedAt, onProgress }, signal) {
      const deadline = Date.parse(acceptedAt) + PROCESSING_TIMEOUT_MS;
      while (true) {
        assertNotAborted(signal);
        // A response can be minutes old when a suspended app receives it.
        const startTime = Date.now();
        const minInterval = waitForDuration(MIN_POLL_INTERVAL_MS, signal);
        const job = await getJob(jobId, signal);
        if (job.status === "done") return job;
        if (job.status === "failed") throw new ConversionError(job.errorCode);
        if (startTime >= deadline) throw new ConversionError(ErrorCode.TIMEOUT);
        onProgress(job.completedPageCount);
        await minInterval;
      }
    },

    downloadXlsx(xlsxUrl, signal) {
      async function fetchCompleteXlsx(requestSignal) {
        const bytes = await api.downloadXlsx(xlsxUrl, { signal: requestSignal });
        if (!isCompleteZip(bytes)) {
          throw new Error(`The ${bytes.length} bytes are not a whole XLSX file.`);
        }
        return bytes;
      }

      return runQuery({
        queryKey: ["xlsx", xlsxUrl],
        queryFn: () => runWithTimeout(fetchCompleteXlsx, DOWNLOAD_TIMEOUT_MS, signal),
        retry: (retryCount) => !signal.aborted && retryCount < READ_RETRY_COUNT,
      });
    },

    /**
     * Cancels a running job or deletes a finished one. Never rejects: the server expires and refunds
     * a job that is not deleted.
     *
     * @param {boolean} options.wasUploading The server may still accept an aborted POST after the
     *   first DELETE, so a 404 is retried.
     * @param {() => boolean} options.isResubmitted Stops the retries, because Retry reuses `jobId`.
     */
    async deleteJob(jobId, { wasUploading, isResubmitted }) {
      const unknownJobRetryCount = wasUploading ? UNKNOWN_JOB_DELETE_RETRY_COUNT : 0;
      await runMutation({
        mutationFn: async () => {
          if (!isResubmitted()) await trackQuota(api.deleteJob(jobId));
        },
        retry: (retryCount, error) =>
          retryCount < (error.status === 404 ? unknownJobRetryCount : DELETE_RETRY_COUNT),
      }).catch(() => {});
    },
  };
}
