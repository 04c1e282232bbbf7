// Cached features are standardized and stored as bytes, so that the training set fits in memory.
import { INPUT_LIMIT } from "../src/ocr/outputLayerGraph.js";

const MAX_LEVEL = 127;
export const QUANTIZATION_STEP = INPUT_LIMIT / MAX_LEVEL;
// Keeps an almost constant feature from being amplified into noise.
const MIN_DEVIATION = 1e-3;

/** Returns the mean and standard deviation of each feature over the frames of `lines`. */
export function computeStatistics(lines, featureCount) {
  const sums = new Float64Array(featureCount);
  const squareSums = new Float64Array(featureCount);
  let frameCount = 0;
  for (const features of lines) {
    frameCount += features.length / featureCount;
    features.forEach((value, index) => {
      sums[index % featureCount] += value;
      squareSums[index % featureCount] += value * value;
    });
  }
  return {
    means: Float32Array.from(sums, (sum) => sum / frameCount),
    deviations: Float32Array.from(squareSums, (squareSum, index) =>
      Math.sqrt(squareSum / frameCount - (sums[index] / frameCount) ** 2 + MIN_DEVIATION ** 2),
    ),
  };
}

export function quantizeFeatures(features, { means, deviations }) {
  const levels = new Int8Array(features.length);
  for (let index = 0; index < features.length; index++) {
    const column = index % means.length;
    const level = (features[index] - means[column]) / (deviations[column] * QUANTIZATION_STEP);
    levels[index] = Math.max(-MAX_LEVEL, Math.min(MAX_LEVEL, Math.floor(level + 0.5)));
  }
  return levels;
}

export function restoreFeatures(levels, { means, deviations }) {
  return new Float32Array(levels).map((level, index) => {
    const column = index % means.length;
    return level * QUANTIZATION_STEP * deviations[column] + means[column];
  });
}
