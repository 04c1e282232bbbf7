import { findShapes } from "./figures/shapes.js";
import { addFontWeights } from "./formatting/fontWeight.js";
import { getItemHeight } from "./image/box.js";
import { decodeImage } from "./image/codec.js";
import { getColorPixel } from "./image/raster.js";
import { getMedian } from "./image/statistics.js";
import { createBoxView, createViewReader, scaleView } from "./image/views.js";
import { warpRaster } from "./image/warp.js";
import { rectifyPage } from "./rectification/index.js";
import { extractRulings } from "./rulings/index.js";
import { readWords } from "./words/index.js";

/**
 * Runs every stage that works on pixels: rectification, ruling detection and OCR.
 *
 * @param {Uint8Array} jpegBytes
 * @param {import("./ocr/index.js").Ocr} ocr
 * @returns {Promise<import("./pageContent.js").PageContent>}
 * @throws {Error} With `code` "invalid_image" or "unsupported_script".
 */
export async function readPageContent(jpegBytes, ocr) {
  const photo = await decodeImage(jpegBytes);
  const page = await rectifyPage(photo, ocr);
  const extraction = extractRulings(page);
  const { words, drawings } = await readWords(page, extraction, ocr);
  const textHeight = getMedian(words.map(getItemHeight)) ?? page.textHeight;
  const { width, height, mapPoint } = page.view;
  return {
    width,
    height,
    gray: page.gray,
    textHeight,
    words: addFontWeights(words, page.gray, textHeight),
    drawings: [...drawings, ...findShapes(page, extraction.rulings)],
    getColor: createViewReader(page.view, getColorPixel.bind(null, photo)),
    rulings: extraction.rulings,
    cropColor: (box, scale = 1) =>
      warpRaster(photo, scaleView(createBoxView(box, mapPoint), scale)),
    mapToSource(x, y) {
      const [sourceX, sourceY] = mapPoint(x, y);
      return [sourceX / photo.width, sourceY / photo.height];
    },
  };
}
