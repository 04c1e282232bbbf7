import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { parseCellAddress } from "../cells.js";
import {
  applyPatch,
  correctCell,
  createPatch,
  getCellStyle,
  listFlaggedPositions,
  listInterpretations,
  resolveAmbiguity,
} from "../index.js";
import {
  buildTableWorkbook,
  collectFlags,
  collectFormulas,
  PROPERTY_OPTIONS,
} from "../testing/workbooks.js";

function buildReceipt(cakePrice = "£6.00") {
  return buildTableWorkbook([
    ["Code", "Item", "Price"],
    ["007", "Tea", { text: "£4.00", style: { bold: true } }],
    ["012", "Cake", cakePrice],
    ["", "Subtotal", "£10.00"],
    ["", "Tax", "£0.80"],
    ["", "Total", "£10.80"],
  ]);
}

function parsePosition(address) {
  return { sheetIndex: 0, ...parseCellAddress(address) };
}

function getCell(workbook, address) {
  const { row, column } = parseCellAddress(address);
  return workbook.sheets[0].rows[row][column];
}

function enterText(workbook, address, text) {
  return correctCell(workbook, parsePosition(address), text);
}

test("gives a bare number the format of its column", () => {
  const { v, text } = getCell(enterText(buildReceipt(""), "C3", "1234.5"), "C3");
  assert.deepEqual([v, text], [1234.5, "£1,234.50"]);
});

test("does not keep the format of a misread value", () => {
  const workbook = buildTableWorkbook([
    ["Sales"],
    ["45,61"],
    ["46,127"],
    ["46,539"],
    ["46,857"],
    ["47,204"],
  ]);
  assert.equal(getCell(enterText(workbook, "A2", "45611"), "A2").text, "45,611");
});

test("hides no digit that the format of the column lacks", () => {
  assert.equal(getCell(enterText(buildReceipt(), "C3", "6.125"), "C3").text, "£6.125");
});

for (const [kind, contents] of [
  ["percentages", ["14.1%"]],
  ["percentages with fewer decimals", ["14%"]],
  ["percentages of mixed precision", ["", "14%", "15.25%"]],
]) {
  test(`reads a bare number among ${kind} as a percentage`, () => {
    const workbook = buildTableWorkbook([["Share"], ...contents.map((text) => [text])]);
    assert.equal(getCell(enterText(workbook, "A2", "12.3"), "A2").v, 0.123);
  });
}

test("shows the decimals that a correction adds to a total of integers", () => {
  const workbook = buildTableWorkbook([
    ["Item", "Qty"],
    ["A", "12"],
    ["B", "27"],
    ["Total", "39"],
  ]);
  assert.equal(getCell(enterText(workbook, "B2", "12.5"), "B4").text, "39.5");
});

test("flags a mistyped number, which its total would omit", () => {
  assert.equal(collectFlags(enterText(buildReceipt(), "C3", "6..50").sheets[0]).C3, "irregular");
});

test("keeps a corrected date of birth in the past", () => {
  const workbook = buildTableWorkbook([
    ["Name", "Ada"],
    ["Born", "13/02/49"],
  ]);
  assert.equal(getCell(enterText(workbook, "B2", "14/02/49"), "B2").v, 17943);
});

test("reads an entered number in the notation of its column", () => {
  assert.equal(
    getCell(enterText(buildTableWorkbook([["Preis"], ["12,50"]]), "A2", "1.234"), "A2").v,
    1234,
  );
});

test("keeps digits as text in a column of codes", () => {
  assert.equal(getCell(enterText(buildReceipt(), "A2", "107"), "A2").v, "107");
});

test("never makes a formula of entered text", () => {
  const { v, formula } = getCell(enterText(buildReceipt(), "B2", "=C2*2"), "B2");
  assert.deepEqual([v, formula], ["=C2*2", undefined]);
});

test("keeps the style and the source of a corrected cell", () => {
  const original = buildReceipt();
  const corrected = enterText(original, "C2", "5");
  assert.deepEqual(getCellStyle(corrected.sheets[0], getCell(corrected, "C2")), { bold: true });
  assert.deepEqual(getCell(corrected, "C2").source, getCell(original, "C2").source);
});

test("updates the totals that depend on a corrected cell", () => {
  const corrected = enterText(buildReceipt(), "C2", "4.10");
  assert.deepEqual(
    ["C4", "C6"].map((address) => getCell(corrected, address).text),
    ["£10.10", "£10.90"],
  );
});

test("turns a total into a formula and clears its flags once it adds up", () => {
  const [sheet] = enterText(buildReceipt("£8.00"), "C3", "6").sheets;
  assert.deepEqual(
    [collectFormulas(sheet), collectFlags(sheet)],
    [{ C4: "SUM(C2:C3)", C6: "SUM(C4:C5)" }, {}],
  );
});

test("replaces a formula with an entered total", () => {
  const { v, formula } = getCell(enterText(buildReceipt(), "C6", "11"), "C6");
  assert.deepEqual([v, formula], [11, undefined]);
});

test("widens the column for a longer value", () => {
  const original = buildReceipt();
  const corrected = enterText(original, "C2", "123456789");
  assert.ok(corrected.sheets[0].columnWidths[2] > original.sheets[0].columnWidths[2]);
});

test("rejects text over the length limit", () => {
  assert.throws(() => enterText(buildReceipt(), "B2", "x".repeat(5000)), /5000 characters/);
});

test("does not flag a confirmed cell again", () => {
  const confirmed = enterText(buildReceipt("£8.00"), "C4", "£10.00");
  assert.equal(getCell(enterText(confirmed, "C3", "9"), "C4").lowConf, false);
});

test("offers both meanings of an ambiguous date", () => {
  const cell = getCell(buildTableWorkbook([["X"], ["03/04/26"]]), "A2");
  assert.deepEqual(
    listInterpretations(cell).map(({ text }) => text),
    ["3 April 2026", "4 March 2026"],
  );
});

test("offers both meanings of an ambiguous date of birth in the past", () => {
  const cell = getCell(buildTableWorkbook([["Born"], ["03/04/49"]]), "A2");
  assert.deepEqual(
    listInterpretations(cell).map(({ text }) => text),
    ["3 April 1949", "4 March 1949"],
  );
});

for (const [texts, notation, expected] of [
  [["03/04/26", "03/05/26"], { dateOrder: "MDY" }, [46085, 46086]],
  [["1.234", "2.500"], { decimalSeparator: "," }, [1234, 2500]],
]) {
  test(`resolves the column ${texts.join(", ")} with one choice`, () => {
    const workbook = buildTableWorkbook([["X"], ...texts.map((text) => [text])]);
    const resolved = resolveAmbiguity(workbook, parsePosition("A2"), notation);
    assert.deepEqual(
      ["A2", "A3"].map((address) => getCell(resolved, address).v),
      expected,
    );
    assert.deepEqual(listFlaggedPositions(resolved), []);
  });
}

const EDITS = fc.array(
  fc.tuple(
    fc.constantFrom("A2", "B4", "C1", "C2", "C3", "C4", "C5", "C6"),
    fc.constantFrom("", "6", "10", "-0.1", "n/a", "Total", "2026-03-04", "word ".repeat(30)),
  ),
  { maxLength: 8 },
);

function applyEdits(workbook, edits) {
  return edits.reduce((result, [address, text]) => enterText(result, address, text), workbook);
}

test("restores any series of corrections from its stored patch", () => {
  fc.assert(
    fc.property(EDITS, (edits) => {
      const original = buildReceipt("£8.00");
      const corrected = applyEdits(original, edits);
      const patch = JSON.parse(JSON.stringify(createPatch(original, corrected)));
      assert.deepEqual(applyPatch(buildReceipt("£8.00"), patch), corrected);
    }),
    PROPERTY_OPTIONS,
  );
});

test("never mutates the workbook that it corrects", () => {
  fc.assert(
    fc.property(EDITS, (edits) => {
      const original = buildReceipt();
      applyEdits(original, edits);
      assert.deepEqual(original, buildReceipt());
    }),
    PROPERTY_OPTIONS,
  );
});
