import { BLANK_CLASS } from "../src/ocr/alphabet.js";

// Keeps a path through a float32 probability that underflowed.
const MIN_PROBABILITY = 1e-12;

function normalizeValues(values, offset, count) {
  let sum = 0;
  for (let index = offset; index < offset + count; index++) sum += values[index];
  for (let index = offset; index < offset + count; index++) values[index] /= sum;
  return sum;
}

/**
 * Computes the connectionist temporal classification loss of one line by the scaled
 * forward-backward algorithm, and writes its gradient with respect to the logits to `gradient`.
 *
 * @param {Float32Array} probabilities The softmax output, `classCount` values per step.
 * @param {number[]} labels
 * @returns {number} Infinity, with no gradient, if the labels do not fit the steps.
 */
export function computeCtcLoss(probabilities, classCount, labels, gradient) {
  const stepCount = probabilities.length / classCount;
  const states = [BLANK_CLASS, ...labels.flatMap((label) => [label, BLANK_CLASS])];
  const stateCount = states.length;
  const getEmission = (step, state) =>
    probabilities[step * classCount + states[state]] + MIN_PROBABILITY;
  const canSkipTo = (state) =>
    state >= 2 && state < stateCount && states[state] !== states[state - 2];

  const forward = new Float64Array(stepCount * stateCount);
  let loss = 0;
  for (let step = 0; step < stepCount; step++) {
    // States from which the end is out of reach are left at zero.
    const firstState = Math.max(0, stateCount - 2 * (stepCount - step));
    for (let state = firstState; state < Math.min(stateCount, 2 * step + 2); state++) {
      const previous = (step - 1) * stateCount + state;
      const incoming =
        step === 0
          ? 1
          : forward[previous] +
            (state > 0 ? forward[previous - 1] : 0) +
            (canSkipTo(state) ? forward[previous - 2] : 0);
      forward[step * stateCount + state] = incoming * getEmission(step, state);
    }
    loss -= Math.log(normalizeValues(forward, step * stateCount, stateCount));
  }
  if (!Number.isFinite(loss)) return Infinity;

  gradient.set(probabilities);
  const backward = new Float64Array(stateCount).fill(1, -2);
  const posterior = new Float64Array(stateCount);
  for (let step = stepCount - 1; step >= 0; step--) {
    for (let state = 0; state < stateCount; state++) {
      posterior[state] = forward[step * stateCount + state] * backward[state];
      backward[state] *= getEmission(step, state);
    }
    const hasUnderflow = !(normalizeValues(posterior, 0, stateCount) > 0);
    if (hasUnderflow) {
      gradient.fill(0);
      return Infinity;
    }
    for (let state = 0; state < stateCount; state++) {
      gradient[step * classCount + states[state]] -= posterior[state];
      if (state + 1 < stateCount) backward[state] += backward[state + 1];
      if (canSkipTo(state + 2)) backward[state] += backward[state + 2];
    }
    normalizeValues(backward, 0, stateCount);
  }
  return loss;
}
