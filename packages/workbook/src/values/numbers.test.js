import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { PROPERTY_OPTIONS } from "../testing/workbooks.js";
import { formatValue } from "./numberFormats.js";
import { listNumberReadings } from "./numbers.js";

const NUMBERS = [
  ["0", 0],
  ["1,234.56", 1234.56],
  ["1.234,56", 1234.56],
  ["1 234,56", 1234.56],
  ["1'234.50", 1234.5],
  ["1,23,456", 123456],
  ["12,34,56,789.50", 123456789.5],
  ["1 649 692", 1649692],
  ["-1 234,5", -1234.5],
  ["(120)", -120],
  ["120-", -120],
  ["-0.0", 0],
  [".15", 0.15],
  ["0.125", 0.125],
  ["14.1%", 0.141],
  ["5,5 %", 0.055],
  ["+3.5%", 0.035],
  ["(5.1%)", -0.051],
  ["-£5.00", -5],
  ["$-5.00", -5],
  ["$ 11.70", 11.7],
  ["($1,200.50)", -1200.5],
  ["1.519,92 €", 1519.92],
  ["CHF 1'200.00", 1200],
  ["R$ 1.200,00", 1200],
  ["123456789012345", 123456789012345],
  ["12,- €", 12],
  ["CHF 1'250.-", 1250],
  ["12,00+", 12],
  ["15,00 +", 15],
  ["14,00 -", -14],
  ["16,00- €", -16],
  ["$ - 5.00", -5],
  ["12 345 %", 123.45],
  ["−3.5", -3.5],
  ["– 1 234,5", -1234.5],
  ["CHF 1’250.–", 1250],
];
for (const [text, expected] of NUMBERS) {
  test(`reads ${text} as ${expected}, with a format that displays it as printed`, () => {
    const readings = listNumberReadings(text).map(({ value, format }) => [
      value,
      formatValue(value, format),
    ]);
    assert.deepEqual(readings, [[expected, text]]);
  });
}

const TEXTS = [
  "007",
  "3-5",
  "1.",
  "1,2,3",
  "12,34.5",
  "(120",
  "-(5)",
  "<0.5",
  "50+",
  "-,50",
  "1990 -",
  "123¹",
  "1,204*",
  "12 (1)",
  "1e5",
  "+44 207 946 095",
  "1234567890123456",
  "5 kg",
];
for (const text of TEXTS) {
  test(`does not read ${text} as a number`, () => {
    assert.deepEqual(listNumberReadings(text), []);
  });
}

test("reads a typographic minus sign", () => {
  assert.equal(listNumberReadings("−4,5")[0].value, -4.5);
});

test("gives both readings of 1.234", () => {
  assert.deepEqual(
    listNumberReadings("1.234").map(({ value }) => value),
    [1.234, 1234],
  );
});

test("shows no stray group separator after a value is edited to a smaller one", () => {
  assert.equal(formatValue(12.5, listNumberReadings("1'234.50")[0].format), "12.50");
});

test("reads any amount as Intl prints it", () => {
  const locales = fc.constantFrom("en-US", "en-IN", "de-DE", "de-CH", "fr-FR", "es-ES", "pt-BR");
  fc.assert(
    fc.property(fc.integer(), locales, (cents, locale) => {
      const text = (cents / 100)
        .toLocaleString(locale, { minimumFractionDigits: 2 })
        .replace(/\s/g, " ");
      const [{ value, format }] = listNumberReadings(text);
      assert.deepEqual([value, formatValue(value, format)], [cents / 100, text]);
    }),
    PROPERTY_OPTIONS,
  );
});
