import assert from "node:assert/strict";
import { test } from "node:test";

import { createTextBlock } from "../testing/pages.js";
import { buildColumn, buildSheet, collectFlags, listValues } from "../testing/workbooks.js";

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

const CODE_COLUMNS = [
  ["postcodes beside one with a leading zero", "Town", ["01067", "10115"]],
  ["postcodes under their header", "ZIP", ["98052", "10001"]],
  ["phone numbers that look like thousands", "Teléfono", ["612 345 678", "699 111 222"]],
  ["barcodes", "X", ["4006381333931", "5012345678900"]],
  ["sort codes that look like dates", "Sort code", ["20-11-45", "12-03-19"]],
  ["section numbers in sequence", "X", ["1.8", "1.9", "1.10", "1.11"]],
  ["section numbers of several levels", "X", ["1", "1.1", "1.1.1", "1.1.10", "1.2"]],
  ["section numbers under their header", "Section", ["1.10", "4.2"]],
  ["item numbers", "Pos.", ["1.1", "1.2", "2.1"]],
  ["percentages in parentheses", "(%)", ["(4.7)", "(5.9)"]],
];
for (const [kind, header, texts] of CODE_COLUMNS) {
  test(`keeps ${kind} as text`, () => {
    assert.deepEqual(listValues(buildColumn(header, texts)), texts);
  });
}

const NUMBER_COLUMNS = [
  ["ascending prices", "Price", ["1.10", "1.20", "1.90"], [1.1, 1.2, 1.9]],
  ["the answers of a survey", "No", ["12.5", "45.5"], [12.5, 45.5]],
  ["telephone costs", "Telephone", ["1097", "586"], [1097, 586]],
  ["losses that are all in parentheses", "Result", ["(120)", "(45)"], [-120, -45]],
  ["counts of which one has a leading zero", "Count", ["5", "120", "07"], [5, 120, "07"]],
];
for (const [kind, header, texts, expected] of NUMBER_COLUMNS) {
  test(`reads ${kind} as numbers`, () => {
    assert.deepEqual(listValues(buildColumn(header, texts)), expected);
  });
}

test("keeps a code as text where its label is beside it", () => {
  const sheet = buildSheet([
    ["Name", "Ada"],
    ["Postcode", "10115"],
    ["Age", "36"],
  ]);
  assert.deepEqual(
    sheet.rows.map(([, { v }]) => v),
    ["Ada", "10115", 36],
  );
});

for (const [fault, text] of [
  ["a letter for a digit", "12.5O"],
  ["a lost decimal point", "1250"],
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

test("reads a weight among counts as a decimal where the prices have decimal points", () => {
  const sheet = buildSheet([
    ["Qty", "Price"],
    ["1.250", "3.99"],
    ["12", "0.40"],
  ]);
  assert.deepEqual(summarizeCell(sheet.rows[1][0]), [1.25]);
});
