import { sampleEvenly } from "../image/statistics.js";
import { QUARTER_TURN, scaleView } from "../image/views.js";
import { warpMask, warpRaster } from "../image/warp.js";
import {
  createTextRegions,
  findTextCores,
  fitRegionToStrokes,
  getDominantTextHeight,
} from "./textRegions.js";

/**
 * A small image of the upright page before dewarping, with its text.
 *
 * @typedef {object} PlanarPreview
 * @property {import("../pageContent.js").Raster} luma
 * @property {import("../pageContent.js").Raster} textMap The mask of the text's cores.
 * @property {import("./textRegions.js").TextRegion[]} regions
 * @property {number} [textHeight] Absent if no text was detected.
 * @property {number} scale Its pixels per pixel of the planar view.
 */

// The detector fuses or misses lines that are smaller (in pixels) or more slanted (in radians).
const MIN_DETECTABLE_HEIGHT = 7.5;
const MAX_DETECTABLE_SKEW = 0.2;
const PREFERRED_HEIGHT = 11;
// Bounds the detector's time.
const MAX_DETECTION_AREA = 1_100_000;
// A smaller enlargement is not worth a second run.
const MIN_ENLARGEMENT = 1.2;
const SAMPLED_REGION_COUNT = 40;

function createPreview(luma, textMap, scale) {
  const regions = createTextRegions(findTextCores(textMap));
  const samples = sampleEvenly(regions, SAMPLED_REGION_COUNT);
  const textHeight = getDominantTextHeight(
    samples.map((region) => fitRegionToStrokes(region, luma)),
  );
  return { luma, textMap, regions, textHeight, scale };
}

/**
 * Carries the detected text over to the planar view, or detects it again there if it was too small
 * or too slanted in the photo.
 *
 * @param {import("./index.js").Photo} photo
 * @returns {Promise<PlanarPreview>}
 */
export async function createPlanarPreview(photo, planarView, { textMap, angle }, ocr) {
  const { previewScale } = photo;
  const view = scaleView(planarView, previewScale, previewScale);
  const preview = createPreview(
    warpRaster(photo.previewLuma, view),
    warpMask(textMap, view),
    previewScale,
  );
  if (preview.textHeight === undefined) return preview;

  const scale = Math.min(
    previewScale * Math.max(1, PREFERRED_HEIGHT / preview.textHeight),
    Math.sqrt(MAX_DETECTION_AREA / (planarView.width * planarView.height)),
  );
  const isSmall =
    preview.textHeight < MIN_DETECTABLE_HEIGHT && scale >= MIN_ENLARGEMENT * previewScale;
  const isSlanted =
    Math.abs(angle - QUARTER_TURN * Math.round(angle / QUARTER_TURN)) > MAX_DETECTABLE_SKEW;
  if (!isSmall && !isSlanted) return preview;
  const luma = warpRaster(photo.luma, scaleView(planarView, scale));
  return createPreview(luma, await ocr.detectText(luma), scale);
}
