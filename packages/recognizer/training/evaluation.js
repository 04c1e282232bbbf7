import { distance } from "fastest-levenshtein";

import { decodeToken } from "../src/ocr/tokens.js";
import { restoreFeatures } from "./featureQuantization.js";

const SEARCH_SETTINGS = { getPrior: () => 1, minRelativeScore: 1e-5 };

const formatPercentage = (fraction) => `${(100 * fraction).toFixed(1)}%`;

/** Scores the output layer alone: one view of each labelled sample, and no language model. */
export async function evaluateSamples(samples, statistics, predictSteps) {
  let errorCount = 0;
  let characterCount = 0;
  let exactCount = 0;
  for (const { text, features } of samples) {
    const steps = await predictSteps(restoreFeatures(features, statistics));
    const [best] = decodeToken({ left: 0, right: Infinity }, [steps], SEARCH_SETTINGS).alternatives;
    errorCount += distance(best.text, text);
    characterCount += text.length;
    if (best.text === text) exactCount += 1;
  }
  return {
    characterErrorRate: formatPercentage(errorCount / characterCount),
    exactLines: formatPercentage(exactCount / samples.length),
  };
}
