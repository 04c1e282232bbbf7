import { readFile } from "node:fs/promises";
import path from "node:path";

export const TRAINED_MODEL_DIRECTORY = path.join(import.meta.dirname, "../../models");
export const WEIGHT_FILE_NAME = "outputLayer.onnx";
export const LANGUAGE_MODEL_FILE_NAME = "languageModel.json.gz";

export function readTrainedFile(fileName) {
  return readFile(path.join(TRAINED_MODEL_DIRECTORY, fileName));
}
