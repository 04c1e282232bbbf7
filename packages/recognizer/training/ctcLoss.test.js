import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { computeCtcLoss } from "./ctcLoss.js";

const CLASS_COUNT = 3;

function computeLossFromLogits(logits, labels) {
  const probabilities = Float64Array.from(logits, (logit, index) => {
    const start = index - (index % CLASS_COUNT);
    const stepLogits = logits.slice(start, start + CLASS_COUNT);
    return Math.exp(logit) / stepLogits.reduce((sum, value) => sum + Math.exp(value), 0);
  });
  const gradient = new Float64Array(logits.length);
  return { loss: computeCtcLoss(probabilities, CLASS_COUNT, labels, gradient), gradient };
}

test("sums over every alignment", () => {
  const { loss } = computeLossFromLogits([0, 0, 0, 0, 0, 0], [1]);

  assert.equal(Math.exp(-loss).toFixed(4), "0.3333");
});

test("gives no gradient when the labels do not fit the steps", () => {
  const result = computeLossFromLogits([0, 0, 0, 0, 0, 0], [1, 1]);

  assert.deepEqual(result, { loss: Infinity, gradient: new Float64Array(6) });
});

test("has the gradient that finite differences give", () => {
  const stepSize = 1e-5;
  const property = fc.property(
    fc.array(fc.integer({ min: -3, max: 3 }), { minLength: 18, maxLength: 18 }),
    fc.array(fc.constantFrom(1, 2), { maxLength: 3 }),
    (logits, labels) => {
      const { loss, gradient } = computeLossFromLogits(logits, labels);
      return logits.every((logit, index) => {
        const shifted = computeLossFromLogits(logits.with(index, logit + stepSize), labels);
        return Math.abs((shifted.loss - loss) / stepSize - gradient[index]) < 1e-3;
      });
    },
  );

  fc.assert(property, { seed: 1 });
});
