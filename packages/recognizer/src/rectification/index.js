import { containsPoint } from "../image/box.js";
import { resizeColorRaster } from "../image/codec.js";
import { convertToLuma, getRasterBox, invertRaster } from "../image/raster.js";
import { scaleView } from "../image/views.js";
import { warpMask, warpRaster } from "../image/warp.js";
import { isDarkPage } from "./darkFills.js";
import { dewarpView } from "./dewarping.js";
import { flattenPage } from "./flattening.js";
import { detectOrientedText } from "./orientation.js";
import { createPaperTest } from "./paperMask.js";
import { createPlanarView } from "./planarView.js";
import { findTextRegions, fitRegionToStrokes, getDominantTextHeight } from "./textRegions.js";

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

// 960 × 720. The detector's time and memory are linear in the area, and it finds 6 px text.
const PREVIEW_AREA = 691200;
// For a page on which the detector finds nothing, as a fraction of the long side: 11 pt on A4.
const DEFAULT_TEXT_HEIGHT = 0.013;

async function createPhoto(color) {
  const previewScale = Math.min(1, Math.sqrt(PREVIEW_AREA / (color.width * color.height)));
  const [width, height] = [color.width, color.height].map((size) =>
    Math.max(1, Math.round(size * previewScale)),
  );
  const preview = await resizeColorRaster(color, width, height);
  return { luma: convertToLuma(color), preview, previewLuma: convertToLuma(preview), previewScale };
}

/** @returns {Photo} The photo, inverted if its text is light on dark. */
function normalizePolarity(photo, textMap) {
  if (!isDarkPage(photo.previewLuma, findTextRegions(textMap))) return photo;
  const [luma, preview, previewLuma] = [photo.luma, photo.preview, photo.previewLuma].map(
    invertRaster,
  );
  return { ...photo, luma, preview, previewLuma };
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
  const photo = normalizePolarity(original, text.textMap);
  const { previewScale } = photo;
  const isOnPaper = createPaperTest(photo.preview, text.textMap);
  const planarView = createPlanarView(photo, text, isOnPaper);
  const view = dewarpView(planarView, photo, text.textMap, isOnPaper);

  const textMap = warpMask(text.textMap, scaleView(view, previewScale, previewScale));
  const luma = warpRaster(photo.luma, view);
  const regions = findTextRegions(textMap, 1 / previewScale).map((region) =>
    fitRegionToStrokes(region, luma),
  );
  const textHeight =
    getDominantTextHeight(regions) ?? DEFAULT_TEXT_HEIGHT * Math.max(view.width, view.height);
  const mapToPreview = scaleView(view, 1, previewScale).mapPoint;
  return {
    ...flattenPage(luma, regions, textHeight),
    view,
    regions,
    coreScale: previewScale,
    textHeight,
    isInPhoto: (x, y) => containsPoint(getRasterBox(color), view.mapPoint(x, y)),
    isOnPaper: (x, y) => isOnPaper(...mapToPreview(x, y)),
  };
}
