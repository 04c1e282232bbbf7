import assert from "node:assert/strict";
import { test } from "node:test";

import { decodeLanguageModel, encodeLanguageModel } from "./languageModel.js";

const getProbability = decodeLanguageModel(
  encodeLanguageModel([
    ["total", 100],
    ["12.50", 100],
  ]),
);

test("predicts the next letter of a known word", () => {
  assert.ok(getProbability("Tota", "l") > 0.9);
});

test("predicts the end of a known word", () => {
  assert.ok(getProbability("total", " ") > 0.9);
});

test("expects capitals to continue", () => {
  assert.ok(getProbability("TOTA", "L") > 10 * getProbability("TOTA", "l"));
});

test("prefers no digit to another", () => {
  assert.equal(getProbability("12.", "5"), getProbability("12.", "7"));
});

test("leaves an unseen character possible", () => {
  assert.ok(getProbability("tota", "é") > 0);
});
