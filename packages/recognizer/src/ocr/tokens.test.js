import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { joinTokens } from "./characters.js";
import { createSteps } from "./testing/steps.js";
import { combineTokens, decodeToken, findTokenRanges } from "./tokens.js";

const WHOLE_LINE = { left: 0, right: Infinity };

function decodeViews(views, getPrior = () => 1) {
  const settings = { getPrior, minRelativeScore: 1e-5 };
  const tokens = views.map((view) => decodeToken(WHOLE_LINE, createSteps(view), settings));
  return combineTokens(tokens, settings);
}

const roundItems = (items) =>
  items.map(({ text, probability }) => [text, Number(probability.toFixed(2))]);

test("merges a character that spans several steps", () => {
  assert.equal(decodeViews([[{ 1: 1 }, { 1: 1 }]]).alternatives[0].text, "1");
});

test("keeps equal characters that a blank separates", () => {
  assert.equal(decodeViews([[{ 1: 1 }, {}, { 1: 1 }]]).alternatives[0].text, "11");
});

test("finds a decimal point that is not the best class of any step", () => {
  const token = decodeViews([[{ 1: 1 }, { ".": 0.4 }, { ".": 0.4 }, { 5: 1 }]]);

  assert.deepEqual(roundItems(token.alternatives), [
    ["1.5", 0.64],
    ["15", 0.36],
  ]);
});

test("lowers the probability of the characters beside a possibly missing one", () => {
  const token = decodeViews([[{ 2: 1 }, { 1: 1 }, { ".": 0.3 }, { 5: 1 }]]);

  assert.deepEqual(roundItems(joinTokens([token])), [
    ["2", 1],
    ["1", 0.7],
    ["5", 0.7],
  ]);
});

test("lowers the probability of the character beside a possibly missing word", () => {
  const tokens = [decodeViews([[{ 3: 1 }]]), decodeViews([[{ "-": 0.4 }]])];

  assert.deepEqual(roundItems(joinTokens(tokens)), [["3", 0.6]]);
});

test("has no doubt about a space beside punctuation", () => {
  const token = decodeViews([[{ 5: 1 }, { " ": 0.4 }, { "%": 1 }]]);

  assert.deepEqual(roundItems(token.alternatives), [["5%", 1]]);
});

test("has doubt about a space inside a number", () => {
  const token = decodeViews([[{ 5: 1 }, { ".": 1 }, { " ": 0.4 }, { 6: 1 }]]);

  assert.deepEqual(roundItems(token.alternatives), [
    ["5.6", 0.6],
    ["5. 6", 0.4],
  ]);
});

test("lets the prior decide between look-alikes", () => {
  const getPrior = (_, character) => (character === "O" ? 0.1 : 1);

  const token = decodeViews([[{ 1: 1 }, { O: 0.625, 0: 0.375 }]], getPrior);

  assert.equal(token.alternatives[0].text, "10");
});

test("follows the more certain of two views", () => {
  const token = decodeViews([[{ 3: 0.625, 8: 0.375 }], [{ 3: 0.125, 8: 0.875 }]]);

  assert.equal(token.alternatives[0].text, "8");
});

test("splits a line only at certain spaces", () => {
  const steps = createSteps([{ a: 1 }, { " ": 1 }, { b: 1 }, { " ": 0.6 }, { c: 1 }]);

  assert.deepEqual(findTokenRanges(steps, 20), [
    { left: 0, right: 6 },
    { left: 6, right: 20 },
  ]);
});

test("gives any steps ordered positions and probabilities between 0 and 1", () => {
  const distribution = fc.dictionary(
    fc.constantFrom(..."a1. "),
    fc.double({ min: 0.001, max: 0.25, noNaN: true }),
  );
  const property = fc.property(
    fc.array(distribution, { maxLength: 300, size: "max" }),
    (distributions) =>
      joinTokens([decodeViews([distributions])]).every(
        ({ x, probability }, index, characters) =>
          probability > 0 && probability <= 1 && x >= (characters[index - 1]?.x ?? 0),
      ),
  );

  fc.assert(property, { seed: 1, numRuns: 30 });
});
