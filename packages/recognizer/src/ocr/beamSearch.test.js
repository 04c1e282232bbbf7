import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { searchBeam } from "./beamSearch.js";
import { createSearchSettings } from "./searchSettings.js";
import { createSteps } from "./testing/steps.js";

const LANGUAGE_PROBABILITIES = { a: 1, b: 0.2, c: 0.001, " ": 0.1 };

test("maxPrior only skips prefixes that the beam would drop", () => {
  const settings = createSearchSettings(
    "handwritten",
    (_, character) => LANGUAGE_PROBABILITIES[character],
  );
  const probability = fc.integer({ min: 1, max: 330 }).map((value) => value / 1000);
  const step = fc.record({ c: probability, b: probability, a: probability });
  const property = fc.property(fc.array(step, { minLength: 4 }).map(createSteps), (steps) => {
    const expected = searchBeam(steps, { ...settings, maxPrior: Infinity });

    assert.deepEqual(searchBeam(steps, settings), expected);
  });

  fc.assert(property, { seed: 1 });
});
