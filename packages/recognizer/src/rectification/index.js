import { containsPoint } from "../image/box.js";
import { resizeColorRaster } from "../image/codec.js";
import { convertToLuma, getRasterBox, invertRaster } from "../image/raster.js";
import { chainViews, createViewReader, scaleView, tabulateView } from "../image/views.js";
import { warpMask, warpRaster } from "../image/warp.js";
import { isDarkPage } from "./darkFills.js";
import { findDewarpingView } from "./dewarping.js";
import { flattenPage } from "./flattening.js";
import { detectOrientedText } from "./orientation.js";
import { createPlanarPreview } from "./planarPreview.js";
import { findPagePlane } from "./planarView.js";
import {
  createTextRegions,
  findTextCores,
  fitRegionToStrokes,
  getDominantTextHeight,
  isDashedLine,
} from "./textRegions.js";

/**
 * @typedef {import("../pageContent.js").Raster} Raster
 *
 * @typedef {object} Photo
 * @property {Raster} luma At full size.
 * @property {Raster} preview In colour, at the size on which text is detected.
 * @property {Raster} previewLuma
 * @property {number} previewScale Preview pixels per pixel of `luma`.
 *
 * @typedef {object} RectifiedPage
 * @property {import("../image/views.js").View} view Maps the rectified page to the photo.
 * @property {Raster} gray As in PageContent.
 * @property {Raster} background The luma without ink, at half size.
 * @property {import("./textRegions.js").TextRegion[]} regions
 * @property {number} coreScale Pixels of the regions' cores per pixel of the page.
 * @property {number} textHeight The detector's estimate.
 * @property {(x: number, y: number) => boolean} isInPhoto
 * @property {(x: number, y: number) => boolean} isOnPaper
 */

// 960 × 720. The detector's time and memory are linear in the area.
const PREVIEW_AREA = 691200;
// For a page on which the detector finds nothing, as a fraction of the long side: 11 pt on A4.
const DEFAULT_TEXT_HEIGHT = 0.013;
// Much smaller text is enlarged to this many pixels, so that its strokes stay apart from the rulings.
const PREFERRED_TEXT_HEIGHT = 16;
const MIN_ENLARGEMENT = 1.3;
const MAX_ENLARGED_AREA = 4_500_000;

async function createPhoto(color) {
  const previewScale = Math.min(1, Math.sqrt(PREVIEW_AREA / (color.width * color.height)));
  const [width, height] = [color.width, color.height].map((size) =>
    Math.max(1, Math.round(size * previewScale)),
  );
  const preview = await resizeColorRaster(color, width, height);
  return { luma: convertToLuma(color), preview, previewLuma: convertToLuma(preview), previewScale };
}

/** @returns {Photo} The photo, inverted if its text is light on dark. */
function normalizePolarity(photo, cores) {
  if (!isDarkPage(photo.previewLuma, createTextRegions(cores))) return photo;
  const [luma, preview, previewLuma] = [photo.luma, photo.preview, photo.previewLuma].map(
    invertRaster,
  );
  return { ...photo, luma, preview, previewLuma };
}

function getEnlargement({ width, height }, { textHeight = Infinity, scale }) {
  const maxEnlargement = Math.sqrt(MAX_ENLARGED_AREA / (width * height));
  const enlargement = Math.min((PREFERRED_TEXT_HEIGHT * scale) / textHeight, maxEnlargement);
  return enlargement >= MIN_ENLARGEMENT ? enlargement : 1;
}

function findFittedRegions(textMap, coreScale, luma) {
  const regions = [];
  for (const detectedRegion of createTextRegions(findTextCores(textMap), 1 / coreScale)) {
    const region = fitRegionToStrokes(detectedRegion, luma);
    if (!isDashedLine(region, luma)) regions.push(region);
  }
  return regions;
}

/**
 * Turns a photo into an upright, flat and evenly lit page. The geometry is estimated on a small
 * preview and composed into one view, so the photo is resampled once.
 *
 * @param {Raster} color
 * @returns {Promise<RectifiedPage>}
 */
export async function rectifyPage(color, ocr) {
  const original = await createPhoto(color);
  const text = await detectOrientedText(original, ocr);
  const photo = normalizePolarity(original, text.cores);
  const plane = findPagePlane(photo, text);
  const createPaperTest = (view) =>
    createViewReader(scaleView(view, 1, photo.previewScale), plane.isOnPaper);
  const preview = await createPlanarPreview(photo, plane.view, text, ocr);
  const isOnPlanarPaper = createPaperTest(scaleView(plane.view, preview.scale));
  const dewarping = tabulateView(findDewarpingView(preview, isOnPlanarPaper));
  const enlargement = getEnlargement(dewarping, preview);
  const view = scaleView(chainViews(dewarping, plane.view), enlargement);

  const luma = warpRaster(photo.luma, view);
  const textMap = warpMask(preview.textMap, scaleView(dewarping, preview.scale, preview.scale));
  const coreScale = preview.scale / enlargement;
  const regions = findFittedRegions(textMap, coreScale, luma);
  const textHeight =
    getDominantTextHeight(regions) ?? DEFAULT_TEXT_HEIGHT * Math.max(view.width, view.height);
  const { gray, background } = flattenPage(luma, regions, textHeight);
  return {
    gray,
    background,
    view,
    regions,
    coreScale,
    textHeight,
    isInPhoto: (x, y) => containsPoint(getRasterBox(color), view.mapPoint(x, y)),
    isOnPaper: createPaperTest(view),
  };
}
