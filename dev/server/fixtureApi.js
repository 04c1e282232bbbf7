import { randomUUID } from "node:crypto";
import cors from "@fastify/cors";
import multipart from "@fastify/multipart";
import {
  ErrorCode,
  FREE_INTERVAL_MS,
  MAX_PAGE_BYTES,
  XLSX_MEDIA_TYPE,
} from "@quadrille/api-contract";
import { buildWorkbook, writeXlsx } from "@quadrille/workbook";
import { createTableBlock, createTextBlock } from "@quadrille/workbook/testing";
import Fastify from "fastify";

// Longer than the app's processing timeout.
const SLOW_JOB_DURATION_MS = 150_000;

const TABLE_ROWS = [
  ["Item", "Qty", "Price"],
  ["Notebook", "4", "3.50"],
  ["Pencil", "12", "0.80"],
  ["Ruler", "2", "1.95"],
];

const WORKBOOK = buildWorkbook([
  {
    blocks: [
      createTextBlock("paragraph", "This spreadsheet comes from the fixture API."),
      createTableBlock(TABLE_ROWS, { caption: "Stationery" }),
    ],
  },
]);

function getSlotEnd() {
  return new Date(Date.now() + FREE_INTERVAL_MS).toISOString();
}

/**
 * A stand-in for the conversion API that needs no database or recognizer and always returns the
 * same workbook. The first path segment selects how it responds to a POST: `/success/v1/…`,
 * `/500/v1/…`, `/402/v1/…` or `/slow/v1/…`. The modes share their jobs and quota.
 */
export async function createFixtureApi() {
  const xlsx = Buffer.from(await writeXlsx(WORKBOOK));
  const jobs = new Map();
  const slotEndsByDeviceId = new Map();
  const getQuota = (deviceId) => ({ nextFreeAt: slotEndsByDeviceId.get(deviceId) ?? null });

  function createJob({ params: { mode }, body }, reply) {
    if (mode === "500") {
      return reply.code(500).send({ errorCode: ErrorCode.SERVER_ERROR, message: "mode is 500" });
    }
    if (mode === "402") {
      return reply.code(402).send({
        errorCode: ErrorCode.QUOTA_EXCEEDED,
        message: "mode is 402",
        nextFreeAt: getSlotEnd(),
      });
    }
    const { deviceId, purchaseToken, requestId: jobId = randomUUID() } = body;
    const doneAt = Date.now() + (mode === "slow" ? SLOW_JOB_DURATION_MS : 0);
    jobs.set(jobId, { deviceId, doneAt, isRefundable: !purchaseToken });
    if (!purchaseToken) slotEndsByDeviceId.set(deviceId, getSlotEnd());
    return reply.code(202).send({ jobId, ...getQuota(deviceId) });
  }

  function getJobStatus({ params: { jobId } }) {
    const { deviceId, doneAt } = jobs.get(jobId);
    const fields = { errorCode: null, completedPageCount: 0, ...getQuota(deviceId) };
    if (Date.now() < doneAt) return { ...fields, status: "processing" };
    return {
      ...fields,
      status: "done",
      xlsxUrl: `/v1/conversions/${jobId}/workbook.xlsx`,
      preview: WORKBOOK,
    };
  }

  function getXlsx({ params: { jobId } }, reply) {
    jobs.get(jobId).isRefundable = false;
    return reply.type(XLSX_MEDIA_TYPE).send(xlsx);
  }

  function deleteJob({ params: { jobId } }) {
    const { deviceId, isRefundable } = jobs.get(jobId);
    jobs.delete(jobId);
    if (isRefundable) slotEndsByDeviceId.delete(deviceId);
    return getQuota(deviceId);
  }

  function resetQuota({ headers }) {
    slotEndsByDeviceId.delete(headers["x-device-id"]);
    return { nextFreeAt: null };
  }

  async function requireJob({ params: { jobId } }, reply) {
    if (jobs.has(jobId)) return;
    await reply.code(404).send({ errorCode: ErrorCode.NOT_FOUND, message: "jobId is unknown" });
  }

  const app = Fastify({ forceCloseConnections: true });
  await app.register(cors, { methods: ["GET", "POST", "DELETE"], exposedHeaders: ["Date"] });
  await app.register(multipart, {
    attachFieldsToBody: "keyValues",
    limits: { fileSize: MAX_PAGE_BYTES },
  });
  const jobOptions = { preHandler: requireJob };
  app.post("/:mode/v1/conversions", createJob);
  app.get("/:mode/v1/conversions/:jobId", jobOptions, getJobStatus);
  app.get("/:mode/v1/conversions/:jobId/workbook.xlsx", jobOptions, getXlsx);
  app.delete("/:mode/v1/conversions/:jobId", jobOptions, deleteJob);
  app.get("/:mode/v1/quota", ({ headers }) => getQuota(headers["x-device-id"]));
  app.delete("/:mode/dev/quota", resetQuota);
  return app;
}
