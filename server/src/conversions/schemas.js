import {
  ACCEPTED_JOB_SCHEMA,
  CONVERSION_REQUEST_SCHEMA,
  JOB_STATUS_SCHEMA,
  MAX_STATUS_WAIT_SECONDS,
  QUOTA_SCHEMA,
  UUID_SCHEMA,
  XLSX_MEDIA_TYPE,
} from "@quadrille/api-contract";
import { describeErrors } from "../http/errors.js";

const JOB_PARAMS = { type: "object", required: ["jobId"], properties: { jobId: UUID_SCHEMA } };
const JOB_ERRORS = describeErrors({ 404: "The job is unknown or expired.", 429: "Rate limited." });

export const CREATE_CONVERSION_SCHEMA = {
  operationId: "createConversion",
  summary: "Start the conversion of one document",
  consumes: ["multipart/form-data"],
  body: CONVERSION_REQUEST_SCHEMA,
  response: {
    202: { description: "The job is accepted.", ...ACCEPTED_JOB_SCHEMA },
    ...describeErrors({
      400: "A field is missing or invalid.",
      402: "The free slot is spent, or the free batch has too many pages.",
      408: "The upload exceeds its time limit.",
      413: "The request exceeds a limit on bytes, pixels or parts.",
      415: "The body is not multipart, or a page is not a JPEG.",
      422: "A page is empty or truncated.",
      429: "Rate limited or overloaded. Repeat the request after Retry-After seconds.",
      503: "The store did not respond to the purchase verification.",
    }),
  },
};

export const GET_CONVERSION_SCHEMA = {
  operationId: "getConversion",
  summary: "Get a job's status and, when it is done, its preview",
  params: JOB_PARAMS,
  headers: {
    type: "object",
    properties: {
      prefer: {
        description: `wait=SECONDS delays the status of a running job until it changes, for up to ${MAX_STATUS_WAIT_SECONDS} s.`,
        type: "string",
      },
    },
  },
  response: { 200: { description: "The job's status.", ...JOB_STATUS_SCHEMA }, ...JOB_ERRORS },
};

export const GET_WORKBOOK_SCHEMA = {
  operationId: "getWorkbook",
  summary: "Download a done job's workbook, which makes its charge final",
  params: JOB_PARAMS,
  response: {
    200: {
      description: "The workbook.",
      content: { [XLSX_MEDIA_TYPE]: { schema: { type: "string", format: "binary" } } },
    },
    ...JOB_ERRORS,
  },
};

export const DELETE_CONVERSION_SCHEMA = {
  operationId: "deleteConversion",
  summary: "Cancel a running job, or delete a finished one",
  params: JOB_PARAMS,
  response: { 200: { description: "The quota after any refund.", ...QUOTA_SCHEMA }, ...JOB_ERRORS },
};
