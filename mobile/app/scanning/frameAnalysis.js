import {
  computePageSize,
  createFingerprint,
  detectPageCorners,
  FINGERPRINT_SIZE,
  isBlurry,
  LIVE_LONG_SIDE,
  measureBrightness,
  REFINEMENT_LONG_SIDE,
  refinePageCorners,
} from "@quadrille/page-detection";
import { limitLongSide } from "../utils/pageSize";
import { encodeJpeg } from "./sourcePhoto";

/**
 * @typedef {object} Frame What one picture shows, in the orientation of the preview.
 * @property {{width: number, height: number}} size
 * @property {number} brightness From 0 to 1.
 * @property {{corners: number[][], isBlurry: boolean, fingerprint: object} | null} page
 */

function describePage(bitmap, detectedCorners) {
  const corners = refinePageCorners(bitmap.readPixels(), detectedCorners);
  const rectified = bitmap.warp(corners, computePageSize(corners, bitmap));
  return {
    corners,
    isBlurry: isBlurry(rectified.readPixels()),
    fingerprint: createFingerprint(rectified.resize(FINGERPRINT_SIZE).readPixels()),
  };
}

function describeFrame(bitmap) {
  const pixels = bitmap.resize(limitLongSide(bitmap, LIVE_LONG_SIDE)).readPixels();
  const detection = detectPageCorners(pixels);
  return {
    size: { width: bitmap.width, height: bitmap.height },
    brightness: measureBrightness(pixels),
    page: detection && describePage(bitmap, detection.corners),
  };
}

/**
 * @param {import("../services/camera").Picture} picture
 * @returns {Promise<Frame>}
 */
export async function analyzePicture({ source, previewRotation }, services) {
  // Skia cannot read a native picture, so it gets a small JPEG copy.
  const options = { maxLongSide: REFINEMENT_LONG_SIDE, rotation: previewRotation };
  const { jpegBytes } = await encodeJpeg(source, options, services);
  return services.bitmaps.processImage(jpegBytes, describeFrame);
}
