import { distance } from "fastest-levenshtein";

import { buildModel, decodeModel, encodeModel } from "../src/ocr/onnxGraph.js";
import { appendOutputLayer, getProbabilities } from "../src/ocr/outputLayer.js";
import { FEATURE_COUNT } from "../src/ocr/recognitionGraph.js";
import { createSession, Tensor } from "../src/ocr/runtime.js";
import { createSteps } from "../src/ocr/steps.js";
import { decodeToken } from "../src/ocr/tokens.js";
import { restoreFeatures } from "./featureQuantization.js";

const LINE_RANGE = { left: 0, right: 1 };
const SEARCH_SETTINGS = { getPrior: () => 1, minRelativeScore: 1e-5 };

const formatPercentage = (fraction) => `${(100 * fraction).toFixed(1)}%`;

/** Returns `classifyFeatures(features)`, which runs the output layer on the features of a line. */
export async function createClassifier(weightBytes, stockClassifier) {
  const model = decodeModel(buildModel({ inputNames: ["features"], outputNames: [], nodes: [] }));
  appendOutputLayer(model.graph, weightBytes, stockClassifier);
  const session = await createSession(encodeModel(model));
  return async (values) => {
    const features = new Tensor(values, [1, values.length / FEATURE_COUNT, FEATURE_COUNT]);
    return getProbabilities(await session.run({ features }));
  };
}

/** Scores the output layer alone: one view of each labelled sample, and no language model. */
export async function evaluateSamples(samples, statistics, classifyFeatures) {
  let errorCount = 0;
  let characterCount = 0;
  let exactCount = 0;
  for (const { text, features } of samples) {
    const probabilities = await classifyFeatures(restoreFeatures(features, statistics));
    const steps = createSteps(probabilities, LINE_RANGE);
    const [best] = decodeToken(LINE_RANGE, steps, SEARCH_SETTINGS).alternatives;
    errorCount += distance(best.text, text);
    characterCount += text.length;
    if (best.text === text) exactCount += 1;
  }
  return {
    characterErrorRate: formatPercentage(errorCount / characterCount),
    exactLines: formatPercentage(exactCount / samples.length),
  };
}
