import path from "node:path";

export const TRAINED_MODEL_DIRECTORY = path.join(import.meta.dirname, "../../models");
export const WEIGHT_FILE_NAME = "outputLayer.onnx";
export const LANGUAGE_MODEL_FILE_NAME = "languageModel.json.gz";
