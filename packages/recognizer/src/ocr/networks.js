import { createOutputLayer } from "./outputLayer.js";
import { loadStockNetworks } from "./stockNetworks.js";
import { readTrainedFile, WEIGHT_FILE_NAME } from "./trainedFiles.js";

/**
 * Loads the frozen networks, and the trained output layer as `classifyFeatures`.
 *
 * @param {string} [modelDirectory] Replaces the packaged PP-OCR files.
 */
export async function loadNetworks(modelDirectory) {
  const { stockClassifier, ...stockNetworks } = await loadStockNetworks(modelDirectory);
  const weightBytes = await readTrainedFile(WEIGHT_FILE_NAME);
  return {
    ...stockNetworks,
    classifyFeatures: await createOutputLayer(weightBytes, stockClassifier),
  };
}
