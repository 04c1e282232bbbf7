import { decodeLanguageModel } from "./languageModel.js";
import { createLineReader } from "./lineReader.js";
import { loadNetworks } from "./networks.js";
import { createTextMask } from "./textDetection.js";
import { LANGUAGE_MODEL_FILE_NAME, readTrainedFile } from "./trainedFiles.js";

export { decodeColumn } from "./columnDecoding.js";
export { isLowConfidence } from "./confidence.js";
export { LINE_HEIGHT } from "./lineViews.js";

/** @typedef {import("../pageContent.js").Raster} Raster */

/**
 * @typedef {object} Ocr
 * @property {(raster: Raster) => Promise<Raster>} detectText Returns the mask of the text's cores in a
 *   raster with 1 or 3 channels.
 * @property {ReturnType<createLineReader>} readLines
 * @property {Ocr["readLines"]} readLinesInParallel The same, on several cores.
 */

/**
 * @param {object} [options]
 * @param {string} [options.modelDirectory] Replaces the packaged PP-OCR files.
 * @param {import("./networks.js").Networks} [options.networks] Replaces the loaded ones.
 * @returns {Promise<Ocr>}
 */
export async function createOcr({ modelDirectory, networks } = {}) {
  const { detectText, recognizeText, recognizeTextInParallel } =
    networks ?? (await loadNetworks(modelDirectory));
  const languageModel = decodeLanguageModel(await readTrainedFile(LANGUAGE_MODEL_FILE_NAME));
  return {
    detectText: (raster) => createTextMask(detectText, raster),
    readLines: createLineReader(recognizeText, languageModel),
    readLinesInParallel: createLineReader(recognizeTextInParallel, languageModel),
  };
}
