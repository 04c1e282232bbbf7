// Higher flags more of the misread cells, and more of the right ones.
export const MIN_PRINT_CONFIDENCE = 0.995;
const MIN_HANDWRITING_CONFIDENCE = 0.99;

/** Whether a reading, or a word or cell made of readings, is flagged for review. */
export function isLowConfidence({ confidence, isHandwritten }) {
  return confidence < (isHandwritten ? MIN_HANDWRITING_CONFIDENCE : MIN_PRINT_CONFIDENCE);
}
