import assert from "node:assert/strict";
import { test } from "node:test";

import { extendDecimals, formatValue } from "./numberFormats.js";
import { listNumberReadings } from "./numbers.js";

for (const [text, expected] of [
  ["£12", "£12.000"],
  ["12%", "12.0%"],
  ["(1,200.50)", "(1,200.500)"],
  ["1 200,5 €", "1 200,500 €"],
  ["12,-", "12,000"],
  ["12,–", "12,000"],
  ["0.1234", "0.1234"],
]) {
  test(`displays ${text} as ${expected} at a precision of 3 decimals`, () => {
    const [{ value, format }] = listNumberReadings(text);
    assert.equal(formatValue(value, extendDecimals(format, 3)), expected);
  });
}
