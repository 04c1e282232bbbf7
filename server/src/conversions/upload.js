import {
  ErrorCode,
  MAX_FIELD_BYTES,
  MAX_FIELD_COUNT,
  MAX_PAGE_BYTES,
  MAX_REQUEST_BYTES,
  PREMIUM_PAGE_LIMIT,
} from "@quadrille/api-contract";
import { ApiError } from "../http/errors.js";
import { validateJpeg } from "./jpeg.js";

const MULTIPART_LIMITS = {
  fields: MAX_FIELD_COUNT,
  fieldSize: MAX_FIELD_BYTES,
  files: PREMIUM_PAGE_LIMIT,
  fileSize: MAX_PAGE_BYTES,
  parts: MAX_FIELD_COUNT + PREMIUM_PAGE_LIMIT,
};

const MESSAGE_BY_LIMIT_CODE = {
  FST_FIELDS_LIMIT: `the body has more than ${MULTIPART_LIMITS.fields} text fields`,
  FST_FILES_LIMIT: `pages has more than ${MULTIPART_LIMITS.files} parts`,
  FST_PARTS_LIMIT: `the body has more than ${MULTIPART_LIMITS.parts} parts`,
};

const MEMORY_RETRY_AFTER_SECONDS = 5;

function createBodySizeError() {
  return new ApiError(ErrorCode.TOO_LARGE, `the body exceeds ${MAX_REQUEST_BYTES} bytes`);
}

function createMemoryError() {
  return new ApiError(ErrorCode.OVERLOADED, "too many uploads are in progress", {
    retryAfterSeconds: MEMORY_RETRY_AFTER_SECONDS,
  });
}

function convertParserError(error) {
  if (error instanceof ApiError) return error;
  const limitMessage = MESSAGE_BY_LIMIT_CODE[error.code];
  if (limitMessage) return new ApiError(ErrorCode.TOO_LARGE, limitMessage);
  return new ApiError(ErrorCode.INVALID_REQUEST, `the multipart body is invalid: ${error.message}`);
}

function validatePart({ fieldname, type, valueTruncated }, fields) {
  const expectedType = fieldname === "pages" ? "file" : "field";
  if (type !== expectedType) {
    const message = `${fieldname} is a ${type} part; pages, and only pages, must be file parts`;
    throw new ApiError(ErrorCode.INVALID_REQUEST, message);
  }
  if (Object.hasOwn(fields, fieldname)) {
    throw new ApiError(ErrorCode.INVALID_REQUEST, `${fieldname} occurs more than once`);
  }
  if (valueTruncated) {
    throw new ApiError(ErrorCode.TOO_LARGE, `${fieldname} exceeds ${MAX_FIELD_BYTES} bytes`);
  }
}

async function readPage(part, name) {
  const jpeg = await part.toBuffer();
  if (part.file.truncated) {
    throw new ApiError(ErrorCode.TOO_LARGE, `${name} exceeds ${MAX_PAGE_BYTES} bytes`);
  }
  validateJpeg(jpeg, name);
  return jpeg;
}

async function readParts(request) {
  const fields = {};
  const pages = [];
  // toBuffer's own check misses a page whose excess starts with a new chunk.
  const parts = request.parts({ limits: MULTIPART_LIMITS, throwFileSizeLimit: false });
  for await (const part of parts) {
    validatePart(part, fields);
    if (part.type === "file") {
      pages.push(await readPage(part, `pages[${pages.length}]`));
    } else {
      fields[part.fieldname] = part.value;
    }
  }
  return { ...fields, pages };
}

/**
 * Creates a preValidation hook that reads a multipart request into `request.body`, with `pages` as
 * an array of Buffers. Pages stay in memory, so that they never reach the server's disk.
 *
 * @param {number} memoryLimitBytes Limit on the bytes received by all requests in progress.
 */
export function createUploadReader(memoryLimitBytes) {
  let totalByteCount = 0;

  /** Never resolves. Counts the bytes received, since Content-Length is optional. */
  function rejectOnExcessBytes(request, reply) {
    return new Promise((resolve, reject) => {
      let requestByteCount = 0;

      function countChunk(chunk) {
        requestByteCount += chunk.length;
        totalByteCount += chunk.length;
        const isBodyTooLarge = requestByteCount > MAX_REQUEST_BYTES;
        if (isBodyTooLarge || totalByteCount > memoryLimitBytes) {
          releaseBytes();
          reject(isBodyTooLarge ? createBodySizeError() : createMemoryError());
        }
      }

      function releaseBytes() {
        request.raw.off("data", countChunk);
        totalByteCount -= requestByteCount;
        requestByteCount = 0;
      }

      request.raw.on("data", countChunk);
      reply.raw.once("close", releaseBytes);
    });
  }

  return async function readUpload(request, reply) {
    if (!request.isMultipart()) {
      const message = "Content-Type must be multipart/form-data";
      throw new ApiError(ErrorCode.UNSUPPORTED_MEDIA_TYPE, message);
    }
    if (Number(request.headers["content-length"]) > MAX_REQUEST_BYTES) throw createBodySizeError();
    try {
      request.body = await Promise.race([readParts(request), rejectOnExcessBytes(request, reply)]);
    } catch (error) {
      throw convertParserError(error);
    }
  };
}
