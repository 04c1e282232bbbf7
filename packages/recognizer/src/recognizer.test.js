import assert from "node:assert/strict";
import { test } from "node:test";

import { buildWorkbook, getCellText } from "@quadrille/workbook";
import fc from "fast-check";

import { createRecognizer } from "./index.js";
import { castShadow, rotatePage } from "./testing/photoEffects.js";
import { drawTable, drawText, renderPage } from "./testing/renderPage.js";

const recognizer = await createRecognizer();

const PRICE_ROWS = [
  ["Item", "Stock", "Price"],
  ["Desk lamp", "4", "140.99"],
  ["Tape", "120", "2.10"],
  ["Oak shelf", "17", "35.00"],
];

const COMPACT_LAYOUT = {
  size: 18,
  rowHeight: 32,
  columnWidths: [140, 100, 130],
  anchors: ["start", "end", "end"],
};

async function recognizeTable(elements) {
  const { blocks } = await recognizer.recognizePage(await renderPage(elements));
  return blocks.find(({ type }) => type === "table");
}

const formatAmount = (cents) => (cents / 100).toLocaleString("en", { minimumFractionDigits: 2 });
const labelArbitrary = fc.constantFrom(
  "Desk lamp",
  "Oak shelf",
  "Hinge",
  "Green tea",
  "Rye bread",
  "Soap",
  "Masking tape",
);
const VALUE_ARBITRARIES = {
  Count: fc.nat(999).map(String),
  Amount: fc.integer({ min: -99_999, max: 999_999 }).map(formatAmount),
  "Unit price": fc.nat(9999).map((cents) => `£${formatAmount(cents)}`),
  Code: fc.nat(9999).map((number) => String(number).padStart(5, "0")),
  Date: fc
    .integer({ min: 20_000, max: 21_000 })
    .map((day) => new Date(day * 86_400_000).toISOString().slice(0, 10)),
};
const rowsArbitrary = fc
  .shuffledSubarray(Object.keys(VALUE_ARBITRARIES), { minLength: 1, maxLength: 3 })
  .chain((headers) =>
    fc
      .array(fc.tuple(labelArbitrary, ...headers.map((header) => VALUE_ARBITRARIES[header])), {
        minLength: 3,
        maxLength: 7,
      })
      .map((rows) => [["Item", ...headers], ...rows]),
  );
const layoutArbitrary = fc.record({
  rulings: fc.constantFrom("grid", "horizontal", "none"),
  family: fc.constantFrom("Sans", "Serif", "Sans Mono"),
  rowHeight: fc.integer({ min: 32, max: 46 }),
  anchors: fc.constantFrom(
    [],
    ["start", "end", "end", "end"],
    ["start", "middle", "middle", "middle"],
  ),
});
const angleArbitrary = fc.constantFrom(0, 2, -3, 90, 180, 274);

test("a random table that is rendered and photographed converts to the same table", async () => {
  const property = fc.asyncProperty(
    rowsArbitrary,
    layoutArbitrary,
    angleArbitrary,
    async (rows, layout, angle) => {
      const page = await renderPage([drawTable(rows, layout)], { width: 840, height: 500 });
      const photo = await castShadow(await rotatePage(page, angle));

      const { sheets } = buildWorkbook([await recognizer.recognizePage(photo)]);

      assert.deepEqual(
        sheets[0].rows.map((cells) => cells.map(getCellText)),
        rows,
      );
    },
  );
  await fc.assert(property, { seed: 20270108, numRuns: 20, unbiased: true, endOnFailure: true });
});

test("a blank page has no block", async () => {
  const page = await recognizer.recognizePage(await renderPage([]));

  assert.deepEqual(page, { blocks: [] });
});

test("the heading above a table is its caption", async () => {
  const table = await recognizeTable([
    drawText("Price list", 60, 70, { size: 28, bold: true }),
    drawTable(PRICE_ROWS, { top: 100 }),
  ]);

  assert.equal(table.caption, "Price list");
});

test("cells keep the alignment of their column", async () => {
  const table = await recognizeTable([
    drawTable(PRICE_ROWS, { anchors: ["start", "middle", "end"] }),
  ]);

  const alignments = table.cells.filter(({ row }) => row === 1).map(({ style }) => style.align);
  assert.deepEqual(alignments, ["left", "center", "right"]);
});

test("cells keep only the borders that are printed", async () => {
  const table = await recognizeTable([drawTable(PRICE_ROWS, { rulings: "horizontal" })]);

  assert.deepEqual(table.cells.at(-1).style.borders, ["top", "bottom"]);
});

test("a page is read the same on one core and on all cores", async () => {
  const jpeg = await renderPage([drawTable(PRICE_ROWS)]);
  const expected = await recognizer.recognizePage(jpeg);

  const page = await recognizer.recognizePage(jpeg, { useAllCores: true });

  assert.deepEqual(page, expected);
});

test("leaves no cell blank without a flag under a stamp", async () => {
  const rows = [...PRICE_ROWS, ...PRICE_ROWS.slice(1)];
  const stamp = `<g opacity="0.65" transform="rotate(-14 340 170)">
    <rect x="265" y="140" width="150" height="56" fill="none" stroke="#d22" stroke-width="4"/>
    ${drawText("PAID", 280, 185, { size: 44, bold: true, color: "#d22" })}</g>`;

  const { cells } = await recognizeTable([drawTable(rows, COMPACT_LAYOUT), stamp]);

  assert.deepEqual(
    cells.filter(({ text, flag }) => text === "" && !flag),
    [],
  );
});

test("keeps the text of a cell that a watermark crosses", async () => {
  const watermark = drawText("DRAFT", 120, 260, {
    size: 105,
    bold: true,
    color: "#d0d0d0",
    angle: -28,
  });

  const { cells } = await recognizeTable([watermark, drawTable(PRICE_ROWS, COMPACT_LAYOUT)]);

  assert.deepEqual(
    cells.map(({ text }) => text),
    PRICE_ROWS.flat(),
  );
});
