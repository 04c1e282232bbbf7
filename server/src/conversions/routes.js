import { Readable } from "node:stream";
import multipart from "@fastify/multipart";
import { ErrorCode, MAX_STATUS_WAIT_SECONDS, XLSX_MEDIA_TYPE } from "@quadrille/api-contract";
import { ApiError } from "../http/errors.js";
import { getNextFreeAt } from "../quota/freeSlots.js";
import { createJobSubmitter } from "./admission.js";
import { deleteJob, finalizeCharge, findXlsx } from "./jobs.js";
import { createJobWatcher } from "./jobWatcher.js";
import {
  CREATE_CONVERSION_SCHEMA,
  DELETE_CONVERSION_SCHEMA,
  GET_CONVERSION_SCHEMA,
  GET_WORKBOOK_SCHEMA,
} from "./schemas.js";
import { createUploadReader } from "./upload.js";

/** A client polls many times per job, so a job's routes get this multiple of the rate limit. */
const JOB_RATE_LIMIT_FACTOR = 20;

const DOWNLOAD_CHUNK_BYTES = 64 * 2 ** 10;

function createNotFoundError() {
  return new ApiError(ErrorCode.NOT_FOUND, "jobId is unknown or expired, or has no such resource");
}

/** The `wait` preference of RFC 7240, within the limit; 0 without one. */
function parseWaitMs({ prefer = "" }) {
  const seconds = Number(/\bwait=(\d+)/.exec(prefer)?.[1] ?? 0);
  return 1000 * Math.min(seconds, MAX_STATUS_WAIT_SECONDS);
}

/** Parsing and serializing a preview of megabytes would block the event loop. */
function appendPreview(body, previewJson) {
  return `${JSON.stringify(body).slice(0, -1)},"preview":${previewJson}}`;
}

/** Fastify plugin. Its options are the server's dependencies. */
export async function conversionRoutes(app, { config, database, logger, verifyPurchase }) {
  const submitJob = createJobSubmitter({ database, verifyPurchase });
  const jobWatcher = createJobWatcher({ database, logger });
  app.addHook("onListen", async () => jobWatcher.start());
  app.addHook("preClose", async () => jobWatcher.stop());

  async function createConversion(request, reply) {
    const jobId = await submitJob(request.body);
    reply.code(202);
    return { jobId, nextFreeAt: await getNextFreeAt(database, request.body.deviceId) };
  }

  async function getConversion(request, reply) {
    const { jobId } = request.params;
    const job = await jobWatcher.waitForJobStatus(jobId, parseWaitMs(request.headers));
    if (!job) throw createNotFoundError();
    const { previewJson, ...body } = job;
    if (job.status !== "done") return body;
    if (previewJson === null) throw createNotFoundError();
    reply.type("application/json");
    return appendPreview(
      { ...body, xlsxUrl: `/v1/conversions/${jobId}/workbook.xlsx` },
      previewJson,
    );
  }

  /**
   * The charge becomes final after the last chunk and before the end of the response. So an
   * aborted download stays refundable, and a DELETE that follows a complete one is not refunded.
   */
  async function* streamWorkbook(jobId, xlsx) {
    for (let offset = 0; offset < xlsx.length; offset += DOWNLOAD_CHUNK_BYTES) {
      yield xlsx.subarray(offset, offset + DOWNLOAD_CHUNK_BYTES);
    }
    const isFinal = await finalizeCharge(database, jobId);
    if (!isFinal) throw createNotFoundError();
  }

  async function getWorkbook(request, reply) {
    const { jobId } = request.params;
    const xlsx = await findXlsx(database, jobId);
    if (!xlsx) throw createNotFoundError();
    reply.type(XLSX_MEDIA_TYPE);
    return Readable.from(streamWorkbook(jobId, xlsx), { highWaterMark: 0 });
  }

  async function deleteConversion(request) {
    const job = await deleteJob(database, request.params.jobId);
    if (!job) throw createNotFoundError();
    return { nextFreeAt: await getNextFreeAt(database, job.deviceId) };
  }

  function createJobRouteOptions(schema) {
    const rateLimit = { max: config.RATE_LIMIT_PER_MINUTE * JOB_RATE_LIMIT_FACTOR };
    // A HEAD request would consume the workbook's stream, and so finalize the charge.
    return { schema, config: { rateLimit }, exposeHeadRoute: false };
  }

  await app.register(multipart);
  const preValidation = createUploadReader(config.UPLOAD_MEMORY_MB * 2 ** 20);
  const jobPath = "/v1/conversions/:jobId";
  app.post(
    "/v1/conversions",
    { schema: CREATE_CONVERSION_SCHEMA, preValidation },
    createConversion,
  );
  app.get(jobPath, createJobRouteOptions(GET_CONVERSION_SCHEMA), getConversion);
  app.get(`${jobPath}/workbook.xlsx`, createJobRouteOptions(GET_WORKBOOK_SCHEMA), getWorkbook);
  app.delete(jobPath, createJobRouteOptions(DELETE_CONVERSION_SCHEMA), deleteConversion);
}
