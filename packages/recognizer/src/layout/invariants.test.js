import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { analyzeLayout } from "./index.js";
import { listWords } from "./lines.js";
import { listPairs } from "./sequences.js";
import { parseTextPage } from "./testing/textPage.js";

const OPTIONS = { seed: 20270108, numRuns: 300 };
const CELL_WIDTH = 12;

const cellArbitrary = fc
  .tuple(
    fc.constantFrom("|", "|", " ", " ", "    "),
    fc.constantFrom(
      "",
      "7",
      "12.50",
      "1,204 3.5",
      "Total",
      "wrapped and",
      "2 Pens",
      "•",
      "$",
      "Table 1",
      "A label that spans",
    ),
  )
  .map((parts) => parts.join("").padEnd(CELL_WIDTH));
const rulingArbitrary = fc
  .constantFrom("-", "-", "-", " ")
  .map((character) => character.repeat(CELL_WIDTH));
const lineArbitrary = fc
  .oneof(
    ...[cellArbitrary, cellArbitrary, rulingArbitrary].map((part) =>
      fc.array(part, { maxLength: 5 }),
    ),
  )
  .map((parts) => parts.join(""));
const pageArbitrary = fc
  .tuple(fc.array(lineArbitrary, { minLength: 3, maxLength: 14 }), fc.boolean())
  .map(([lines, isRuled]) => parseTextPage(lines.join("\n").replaceAll("|", isRuled ? "|" : " ")));

function listTables(content) {
  return analyzeLayout(content, []).filter(({ type }) => type === "table");
}

test("every word of any page is in exactly one cell", () => {
  const property = fc.property(pageArbitrary, (content) => {
    const lines = analyzeLayout(content, []).flatMap(({ type, cells }) =>
      type === "table" ? cells.flatMap((cell) => cell.fragments) : cells.flat(),
    );

    const indexes = listWords(lines).map((word) => content.words.indexOf(word));
    assert.deepEqual(
      indexes.toSorted((first, second) => first - second),
      [...content.words.keys()],
    );
  });
  fc.assert(property, OPTIONS);
});

test("the cells of any table cover each position exactly once", () => {
  const property = fc.property(pageArbitrary, (content) => {
    for (const { cells, rowEdges, columnEdges } of listTables(content)) {
      const coveredCount = cells.reduce((sum, cell) => sum + cell.rowSpan * cell.columnSpan, 0);
      assert.equal(coveredCount, (rowEdges.length - 1) * (columnEdges.length - 1));
    }
  });
  fc.assert(property, OPTIONS);
});

test("the rows and columns of any table have a positive size", () => {
  const property = fc.property(pageArbitrary, (content) => {
    for (const { rowEdges, columnEdges } of listTables(content)) {
      assert.ok([rowEdges, columnEdges].flatMap(listPairs).every(([start, end]) => end > start));
    }
  });
  fc.assert(property, OPTIONS);
});
