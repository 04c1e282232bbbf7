import assert from "node:assert/strict";
import { test } from "node:test";

import { createTextBlock } from "../testing/pages.js";
import { buildColumn, buildSheet, collectFlags } from "../testing/workbooks.js";

const MARCH_4 = 46085;
const APRIL_3 = 46115;

function summarizeCell({ v, flags = [] }) {
  return [v, ...flags.map(({ reason }) => reason)];
}

const DECISIONS = [
  ["a decimal comma in the column", ["1.234", "12,5"], "", [1234]],
  ["a decimal point in the column", ["1.234", "0.5"], "Summe 12,50 €", [1.234]],
  ["smaller integers in the column", ["3.597", "732"], "It rose by 12.5%.", [3597]],
  ["an amount elsewhere on the page", ["1.234"], "Gesamt 12,50 €", [1234]],
  ["English words on the page", ["1,234"], "Visitors by year", [1234]],
  ["a day above 12 in the column", ["03/04/26", "25/04/26"], "", [APRIL_3]],
  ["a month-first date in the column", ["03/04/26", "03/25/26"], "", [MARCH_4]],
  ["a date elsewhere on the page", ["03/04/26"], "Printed 03/31/2026", [MARCH_4]],
  ["pounds on the page", ["03/04/26"], "Fee: £20", [APRIL_3]],
  ["French words on the page", ["03/04/26"], "Montant du mois", [APRIL_3]],
];
for (const [evidence, texts, paragraph, expected] of DECISIONS) {
  test(`decides ${texts[0]} from ${evidence}`, () => {
    const [cell] = buildColumn("X", texts, createTextBlock("paragraph", paragraph));
    assert.deepEqual(summarizeCell(cell), expected);
  });
}

test("flags a number without evidence and displays it as printed", () => {
  const [{ text, flags }] = buildColumn(
    "X",
    ["1.234", "2.345"],
    createTextBlock("heading", "2.1 Results"),
  );
  assert.deepEqual([text, flags], ["1.234", [{ reason: "ambiguous_number" }]]);
});

test("flags a date without evidence, unless both orders agree", () => {
  const cells = buildColumn("X", ["03/04/26", "04/04/26"]);
  assert.deepEqual(cells.map(summarizeCell), [[APRIL_3, "ambiguous_date"], [APRIL_3 + 1]]);
});

test("applies the evidence of one column to the others of its table", () => {
  const sheet = buildSheet([
    ["X", "Y"],
    ["3.597", "4.330"],
    ["732", "2.003"],
  ]);
  assert.deepEqual(summarizeCell(sheet.rows[1][1]), [4330]);
});

for (const [fault, text] of [
  ["a letter for a digit", "12.5O"],
  ["a lost decimal point", "1250"],
  ["a lost last digit", "12.5"],
  ["a misread thousands separator", "1.234"],
]) {
  test(`flags ${fault} among amounts`, () => {
    const sheet = buildSheet([["Price"], [text], ["3.20"], ["14.00"], ["9.99"], ["7.45"]]);
    assert.deepEqual(collectFlags(sheet), { A2: "irregular" });
  });
}

test("reads a misread thousands separator as one, and flags it", () => {
  const [cell] = buildColumn("Number of cases", ["1.094", "2,345", "3,456", "4,567"]);
  assert.deepEqual(summarizeCell(cell), [1094, "irregular"]);
});

test("does not let one lost digit turn a column of thousands into decimals", () => {
  const cells = buildColumn("Number of cases", ["45,61", "46,127", "46,539", "46,857", "47,204"]);
  assert.deepEqual(cells.slice(0, 2).map(summarizeCell), [[45.61, "irregular"], [46127]]);
});

test("does not let one misread zero turn a column of thousands into decimals", () => {
  const cells = buildColumn("Number of cases", ["0,946", "8,103", "9,661", "5,716", "7,422"]);
  assert.deepEqual(cells.slice(0, 2).map(summarizeCell), [[0.946, "irregular"], [8103]]);
});

test("does not let one footnote mark turn a column of thousands into decimals", () => {
  const cells = buildColumn("Number of cases", ["45,6112", "46,127", "46,539", "46,857"]);
  assert.deepEqual(cells.slice(0, 2).map(summarizeCell), [[45.6112, "irregular"], [46127]]);
});

test("takes the decimal separator from one rate below 1 with four decimals", () => {
  const cells = buildColumn("X", ["0,9876", "1,234", "1,456"]);
  assert.deepEqual(cells.map(summarizeCell), [[0.9876], [1.234], [1.456]]);
});

test("flags a year that ends with a footnote mark", () => {
  const sheet = buildSheet([["Year"], ["2018"], ["2019"], ["2020"], ["20211"]]);
  assert.deepEqual(collectFlags(sheet), { A5: "irregular" });
});

test("flags (1) in a column without negative numbers", () => {
  assert.deepEqual(collectFlags(buildSheet([["X"], ["120"], ["(1)"], ["45"]])), {
    A3: "irregular",
  });
});

test("reads (1) beside other negative numbers as one", () => {
  assert.deepEqual(summarizeCell(buildColumn("X", ["(1)", "120", "(45)"])[0]), [-1]);
});

test("reads a weight among counts as a decimal where the prices have decimal points", () => {
  const sheet = buildSheet([
    ["Qty", "Price"],
    ["1.250", "3.99"],
    ["12", "0.40"],
  ]);
  assert.deepEqual(summarizeCell(sheet.rows[1][0]), [1.25]);
});

test("flags a lost decimal point among numbers with one decimal", () => {
  const [cell] = buildColumn("X", ["125", "34.5", "99.0", "14.2"]);
  assert.deepEqual(summarizeCell(cell), [125, "irregular"]);
});

test("does not flag a short fraction in a column that prints no trailing zero", () => {
  const [cell] = buildColumn("X", ["12.5", "3.25", "14.75", "9.99"]);
  assert.deepEqual(summarizeCell(cell), [12.5]);
});

test("flags a date that is valid only in another order than its column's", () => {
  const [{ flags }] = buildColumn("X", ["04/28/26", "25/04/26", "26/04/26", "27/04/26"]);
  assert.deepEqual(flags, [{ reason: "irregular" }]);
});

test("flags 1.008 beside 98, which can be a round value", () => {
  const [{ flags }] = buildColumn("Mass", ["1.008", "12.011", "98"]);
  assert.deepEqual(flags, [{ reason: "ambiguous_number" }]);
});

test("reads 1.008 beside 98 as thousands on a German page", () => {
  const [cell] = buildColumn("Menge und Preis", ["1.008", "98"]);
  assert.deepEqual(summarizeCell(cell), [1008]);
});

test("flags a number whose column and table show different notations", () => {
  const sheet = buildSheet([
    ["X", "Y"],
    ["12.345", "12.5%"],
    ["987", "1.0%"],
  ]);
  assert.deepEqual(collectFlags(sheet), { A2: "ambiguous_number" });
});
