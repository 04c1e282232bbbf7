import assert from "node:assert/strict";
import { test } from "node:test";

import { createAdamOptimizer, createMuonOptimizer } from "./optimizer.js";

const STEP_COUNT = 300;

for (const [name, createOptimizer] of Object.entries({
  Adam: createAdamOptimizer,
  Muon: createMuonOptimizer,
})) {
  test(`${name} reaches the minimum of a quadratic loss`, async () => {
    const expected = [0.5, -0.3, 0.2, 0.4, -0.1, 0.3];
    const values = new Float32Array(expected.length);
    const applyGradient = await createOptimizer({ dims: [3, 2], values });

    for (let step = 0; step < STEP_COUNT; step++) {
      await applyGradient(
        values.map((value, index) => value - expected[index]),
        0.05 * (1 - step / STEP_COUNT),
      );
    }

    assert.deepEqual(
      Array.from(values, (value) => Number(value.toFixed(2))),
      expected,
    );
  });
}
