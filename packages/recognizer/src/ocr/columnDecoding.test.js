import assert from "node:assert/strict";
import { test } from "node:test";

import { decodeColumn } from "./columnDecoding.js";
import { isLowConfidence } from "./confidence.js";

function createCell(entries, overrides) {
  const alternatives = entries.map(([text, probability]) => ({ text, probability }));
  const [{ text, probability }] = alternatives;
  return {
    text,
    confidence: probability,
    isHandwritten: true,
    words: [{ alternatives }],
    ...overrides,
  };
}

function decodeAmong(texts, cell) {
  return decodeColumn([cell, ...texts.map((text) => createCell([[text, 1]]))])[0];
}

const WEIGHTS = ["20.0", "5.7", "12.1", "8.6"];

test("restores a faint decimal point in a column of decimals", () => {
  const cell = createCell([
    ["119", 0.9],
    ["11.9", 0.1],
  ]);

  assert.equal(decodeAmong(WEIGHTS, cell).text, "11.9");
});

test("reads look-alike letters as digits in a column of dates", () => {
  const cell = createCell([
    ["Il.O8.25", 0.8],
    ["11.08.25", 0.2],
  ]);

  assert.equal(decodeAmong(["03.08.25", "05.08.25", "07.08.25"], cell).text, "11.08.25");
});

test("keeps a clearly written value of another format", () => {
  const cell = createCell([
    ["119", 0.9999],
    ["11.9", 0.0001],
  ]);

  assert.equal(decodeAmong(WEIGHTS, cell).text, "119");
});

test("flags a value in which the column overruled fairly clear ink", () => {
  const cell = createCell([
    ["119", 0.98],
    ["11.9", 0.02],
  ]);

  assert.equal(isLowConfidence({ ...cell, ...decodeAmong(WEIGHTS, cell) }), true);
});

test("flags a certain decimal point in a column of decimal commas", () => {
  const cell = createCell([["0.2", 1]], { isHandwritten: false });

  const result = decodeAmong(["1,4", "12,8", "3,0"], cell);

  assert.deepEqual([result.text, isLowConfidence(result)], ["0.2", true]);
});

test("keeps the doubt between two numbers of the same format", () => {
  const cell = createCell([
    ["1.5", 0.5],
    ["7.5", 0.5],
  ]);

  assert.equal(decodeAmong(WEIGHTS, cell).confidence.toFixed(2), "0.50");
});

test("decides the separator of a number that has a unit", () => {
  const cell = createCell(
    [
      ["85,7", 0.6],
      ["85.7", 0.4],
    ],
    { text: "85,7 kcal" },
  );
  cell.words.push({ alternatives: [{ text: "kcal", probability: 1 }] });

  assert.equal(decodeAmong(["12.5 kcal", "130.1 kcal", "9.9 kcal"], cell).text, "85.7 kcal");
});

test("keeps a footnote mark in a column of integers", () => {
  const cell = createCell([
    ["25²", 0.7],
    ["252", 0.3],
  ]);

  assert.equal(decodeAmong(["130", "48", "217"], cell).text, "25²");
});

test("keeps a minus sign in a column of positive numbers", () => {
  const cell = createCell([
    ["-1.5", 0.7],
    ["1.5", 0.3],
  ]);

  assert.equal(decodeAmong(WEIGHTS, cell).text, "-1.5");
});

test("leaves a cell whose text is not its words' best alternative", () => {
  const cell = createCell(
    [
      ["119", 0.6],
      ["11.9", 0.4],
    ],
    { text: "119 kg" },
  );

  assert.deepEqual(decodeAmong(WEIGHTS, cell), { text: "119 kg", confidence: 0.6 });
});

test("does not raise the confidence of a cell in an unsupported script", () => {
  const cell = createCell(
    [
      ["3.0", 0.9],
      ["30", 0.1],
    ],
    { confidence: 0 },
  );

  assert.equal(decodeAmong(WEIGHTS, cell).confidence, 0);
});

test("restores the group separator of a number that has two points", () => {
  const cell = createCell([["1.260.00", 1]], { isHandwritten: false });

  assert.equal(decodeAmong(["446.87", "920.68", "1,112.00", "70.00"], cell).text, "1,260.00");
});

test("trusts a code with several points in a column of such codes", () => {
  const cell = createCell([["192.168.100.10", 1]], { isHandwritten: false });
  const addresses = ["192.168.100.11", "192.168.100.12", "192.168.100.13", "192.168.100.14"];

  assert.equal(isLowConfidence(decodeAmong(addresses, cell)), false);
});

const createPrintedCell = (entries) => createCell(entries, { isHandwritten: false });

test("reads an l among digits as 1 in a column of numbers", () => {
  assert.equal(decodeAmong(WEIGHTS, createPrintedCell([["2l.5", 1]])).text, "21.5");
});

test("flags a number in which an l became 1", () => {
  assert.equal(isLowConfidence(decodeAmong(WEIGHTS, createPrintedCell([["2l.5", 1]]))), true);
});

test("keeps a Roman numeral in a column of numbers", () => {
  assert.equal(decodeAmong(["1", "2", "3", "4"], createPrintedCell([["II", 1]])).text, "II");
});

test("trusts a detached currency sign that only some rows have", () => {
  const sign = createPrintedCell([
    ["$", 0.97],
    ["S$", 0.03],
  ]);
  const words = [...sign.words, ...createPrintedCell([["12.9", 1]]).words];

  assert.equal(isLowConfidence(decodeAmong(WEIGHTS, { ...sign, text: "$ 12.9", words })), false);
});
