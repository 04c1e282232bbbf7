import { readFile } from "node:fs/promises";
import path from "node:path";

import { decodeLanguageModel } from "./languageModel.js";
import { createLineReader } from "./lineReader.js";
import { loadNetworks } from "./networks.js";
import { createOutputLayer } from "./outputLayer.js";
import {
  LANGUAGE_MODEL_FILE_NAME,
  TRAINED_MODEL_DIRECTORY,
  WEIGHT_FILE_NAME,
} from "./trainedFiles.js";

export { decodeColumn } from "./columnDecoding.js";
export { isLowConfidence } from "./confidence.js";
export { LINE_HEIGHT } from "./lineViews.js";

/** @typedef {import("../pageContent.js").Raster} Raster */

/**
 * @typedef {object} Ocr
 * @property {(raster: Raster) => Promise<Raster>} detectText Returns the mask of the text's cores in a
 *   raster with 1 or 3 channels.
 * @property {ReturnType<createLineReader>} readLine
 * @property {Ocr["readLine"]} readLineInParallel The same, on several cores.
 */

/**
 * @param {object} [options]
 * @param {string} [options.modelDirectory] Replaces the packaged PP-OCR files.
 * @param {import("./networks.js").Networks} [options.networks] Replaces the loaded networks.
 * @param {string} [options.trainedModelDirectory] Replaces the committed output of the trainer.
 * @returns {Promise<Ocr>}
 */
export async function createOcr({
  modelDirectory,
  networks,
  trainedModelDirectory = TRAINED_MODEL_DIRECTORY,
} = {}) {
  const { detectText, extractFeatures, extractFeaturesInParallel, stockClassifier } =
    networks ?? (await loadNetworks(modelDirectory));
  const readTrainedFile = (fileName) => readFile(path.join(trainedModelDirectory, fileName));
  const decoders = {
    predictSteps: await createOutputLayer(await readTrainedFile(WEIGHT_FILE_NAME), stockClassifier),
    getLanguageProbability: decodeLanguageModel(await readTrainedFile(LANGUAGE_MODEL_FILE_NAME)),
  };
  return {
    async detectText(raster) {
      const { width, height } = raster;
      return { data: await detectText(raster), width, height, channels: 1 };
    },
    readLine: createLineReader({ ...decoders, extractFeatures }),
    readLineInParallel: createLineReader({
      ...decoders,
      extractFeatures: extractFeaturesInParallel,
    }),
  };
}
