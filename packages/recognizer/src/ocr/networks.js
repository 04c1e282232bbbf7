import { availableParallelism } from "node:os";

import { createDetectionInputs } from "./detectionGraph.js";
import { encodeModel } from "./onnxGraph.js";
import { appendOutputLayer, getProbabilities } from "./outputLayer.js";
import { createRecognitionInputs } from "./recognitionGraph.js";
import { createSession } from "./runtime.js";
import { readStockModels } from "./stockModels.js";
import { readTrainedFile, WEIGHT_FILE_NAME } from "./trainedFiles.js";

/**
 * @typedef {import("../pageContent.js").Raster} Raster
 *
 * @typedef {object} Networks Each result has a buffer of its own, which the caller may free.
 * @property {(raster: Raster) => Promise<Uint8Array>} detectText 1 at each pixel in the core of a
 *   line of text, and 0 elsewhere.
 * @property {(view: Raster) => Promise<import("./outputLayer.js").LineProbabilities>} recognizeText
 *   For a line's view, or for each view of a stack in turn.
 * @property {Networks["recognizeText"]} recognizeTextInParallel The same values, sooner and for more
 *   CPU time.
 */

// A line is too small to keep more threads busy.
const MAX_THREAD_COUNT = 4;

async function createTextRecognizer(modelBytes, threadCount) {
  const session = await createSession(modelBytes, threadCount);
  return async (view) => getProbabilities(await session.run(createRecognitionInputs(view)));
}

/**
 * Loads the frozen networks, with the trained output layer at the end of the recognition network.
 *
 * @param {string} [modelDirectory] Replaces the packaged PP-OCR files.
 * @returns {Promise<Networks>}
 */
export async function loadNetworks(modelDirectory) {
  const { detectionModel, recognitionModel, stockClassifier } =
    await readStockModels(modelDirectory);
  const detector = await createSession(encodeModel(detectionModel));

  const weightBytes = await readTrainedFile(WEIGHT_FILE_NAME);
  appendOutputLayer(recognitionModel.graph, weightBytes, stockClassifier);
  const recognitionBytes = encodeModel(recognitionModel);
  const threadCount = Math.min(MAX_THREAD_COUNT, availableParallelism());

  return {
    detectText: async (raster) => (await detector.run(createDetectionInputs(raster))).mask.data,
    recognizeText: await createTextRecognizer(recognitionBytes, 1),
    recognizeTextInParallel: await createTextRecognizer(recognitionBytes, threadCount),
  };
}
