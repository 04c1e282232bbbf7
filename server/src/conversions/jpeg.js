import { ErrorCode, MAX_PAGE_PIXELS } from "@quadrille/api-contract";
import { ApiError } from "../http/errors.js";

const SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);
const MARKER_PREFIX = 0xff;
const START_OF_SCAN = 0xda;

/** Baseline, extended and progressive frames, with Huffman or arithmetic coding. */
const START_OF_FRAME_MARKERS = new Set([0xc0, 0xc1, 0xc2, 0xc9, 0xca]);

/** Marker (2), length (2), precision (1), height (2) and width (2). */
const FRAME_HEADER_BYTES = 9;

/** Bounds the time spent on one header. A camera's JPEG has a few dozen segments. */
const MAX_SEGMENT_COUNT = 1000;

/** @returns {{width: number, height: number, scanOffset: number} | null} */
function readHeader(bytes) {
  let size = null;
  let offset = 2;
  for (let segmentIndex = 0; segmentIndex < MAX_SEGMENT_COUNT; segmentIndex++) {
    // Decoders skip stray bytes between segments.
    offset = bytes.indexOf(MARKER_PREFIX, offset);
    if (offset === -1 || offset + FRAME_HEADER_BYTES > bytes.length) return null;
    const marker = bytes[offset + 1];
    if (marker === START_OF_SCAN) return size && { ...size, scanOffset: offset };
    if (START_OF_FRAME_MARKERS.has(marker)) {
      size ??= { height: bytes.readUInt16BE(offset + 5), width: bytes.readUInt16BE(offset + 7) };
    }
    const isFillByte = marker === MARKER_PREFIX;
    offset += isFillByte ? 1 : 2 + bytes.readUInt16BE(offset + 2);
  }
  return null;
}

/**
 * Checks a page by its markers alone. Only a worker's child process runs a decoder on untrusted
 * bytes, so corrupt pixel data fails the job and cannot crash or stall the API.
 *
 * @param {Buffer} bytes
 * @param {string} name The part's name in error messages.
 * @throws {ApiError} invalid_image, unsupported_media_type or too_large.
 */
export function validateJpeg(bytes, name) {
  if (bytes.length === 0) throw new ApiError(ErrorCode.INVALID_IMAGE, `${name} is empty`);
  if (!bytes.subarray(0, SIGNATURE.length).equals(SIGNATURE)) {
    throw new ApiError(ErrorCode.UNSUPPORTED_MEDIA_TYPE, `${name} is not a JPEG`);
  }
  const header = readHeader(bytes);
  if (!header) throw new ApiError(ErrorCode.INVALID_IMAGE, `${name} has no valid JPEG header`);

  const { width, height, scanOffset } = header;
  if (width * height > MAX_PAGE_PIXELS) {
    const message = `${name} has ${width} x ${height} pixels; the limit is ${MAX_PAGE_PIXELS}`;
    throw new ApiError(ErrorCode.TOO_LARGE, message);
  }
  if (!bytes.includes(END_OF_IMAGE, scanOffset)) {
    throw new ApiError(ErrorCode.INVALID_IMAGE, `${name} is truncated`);
  }
}
