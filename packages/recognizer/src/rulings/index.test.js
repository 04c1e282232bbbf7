import assert from "node:assert/strict";
import { test } from "node:test";

import { decodeImage } from "../image/codec.js";
import { convertToLuma } from "../image/raster.js";
import { blurPage, castShadow } from "../testing/photoEffects.js";
import { getRows, PRICE_ROWS, readContent, readElements } from "../testing/readContent.js";
import { drawLine, drawRectangle, drawTable, drawText, renderPage } from "../testing/renderPage.js";
import { findStrokes } from "./strokes.js";

const BORDERLESS_TABLE = drawTable(PRICE_ROWS, { rulings: "none" });
const SQUARED_PAPER = Array.from({ length: 28 }, (_, index) => 7 + 25 * index).flatMap(
  (position) => [
    drawLine(position, 0, position, 400, { color: "#b0c4de", width: 1.3 }),
    drawLine(0, position, 700, position, { color: "#b0c4de", width: 1.3 }),
  ],
);
const LINE_STYLES = {
  solid: {},
  faint: { width: 1, color: "#ccc" },
  thick: { width: 7 },
  dashed: { dashes: "6 4", width: 1.3 },
  dotted: { dashes: "2 4", width: 1.5 },
};

/** The numbers of horizontal and vertical rulings of a kind. */
function countRulings({ rulings }, kind) {
  return [rulings.horizontal, rulings.vertical].map(
    (items) => items.filter((ruling) => ruling.kind === kind).length,
  );
}

for (const [name, lineStyle] of Object.entries(LINE_STYLES)) {
  test(`finds each line of a ${name} grid once`, async () => {
    const content = await readElements([drawTable(PRICE_ROWS, { lineStyle })]);

    assert.deepEqual(countRulings(content, "stroke"), [6, 4]);
  });
}

test("reports a double line as one ruling", async () => {
  const lines = [100, 104].map((y) => drawLine(60, y, 600, y, { width: 1.5 }));

  assert.deepEqual(
    countRulings(await readElements([BORDERLESS_TABLE, ...lines]), "stroke"),
    [1, 0],
  );
});

test("follows a wavy hand-drawn line", async () => {
  const line =
    '<path d="M60 300Q190 309 330 301T600 303" fill="none" stroke="#226" stroke-width="2"/>';

  const { rulings } = await readElements([BORDERLESS_TABLE, line]);

  assert.deepEqual(
    rulings.horizontal.map(({ start, end }) => end - start > 520),
    [true],
  );
});

test("finds white lines on a fill", async () => {
  const table = drawTable(PRICE_ROWS, { lineStyle: { color: "#fff" } });

  const content = await readElements([drawRectangle(60, 60, 540, 200, "#c5d3ea"), table]);

  assert.deepEqual(countRulings(content, "fill_edge"), [6, 4]);
});

test("finds no ruling at the edge of a shadow", async () => {
  const { rulings } = await readContent(await castShadow(await renderPage([BORDERLESS_TABLE])));

  assert.deepEqual(rulings, { horizontal: [], vertical: [] });
});

test("does not take stacked letters in tight, blurred rows for a ruling", async () => {
  const page = await renderPage([drawTable([...PRICE_ROWS, ...PRICE_ROWS], { rowHeight: 22 })]);

  assert.deepEqual(countRulings(await readContent(await blurPage(page)), "stroke"), [11, 4]);
});

test("tells an underline from a ruling", async () => {
  const heading = [drawText("Weekly order", 70, 40), drawLine(70, 44, 200, 44)];

  assert.deepEqual(
    countRulings(await readElements([...heading, BORDERLESS_TABLE]), "underline"),
    [1, 0],
  );
});

test("tells a drawn grid from the squared paper under it", async () => {
  const content = await readElements([
    ...SQUARED_PAPER,
    drawTable(PRICE_ROWS, { left: 57, top: 57, rowHeight: 50, columnWidths: [175, 175, 175] }),
  ]);

  assert.deepEqual(countRulings(content, "stroke"), [6, 4]);
});

test("reads text that the lines of squared paper cross", async () => {
  assert.deepEqual(getRows(await readElements([...SQUARED_PAPER, BORDERLESS_TABLE])), PRICE_ROWS);
});

test("keeps a comma whose tail touches a ruling", async () => {
  const total = [drawText("80,000", 430, 300), drawLine(400, 303, 560, 303)];

  assert.deepEqual(getRows(await readElements([BORDERLESS_TABLE, ...total])).at(-1), ["80,000"]);
});

test("keeps the points and descenders of blurred, underlined text", async () => {
  const total = [drawText("Shipping 284.50", 70, 320), drawLine(70, 323, 235, 323, { width: 1 })];

  const content = await readContent(await blurPage(await renderPage([BORDERLESS_TABLE, ...total])));

  assert.deepEqual(getRows(content).at(-1), ["Shipping", "284.50"]);
});

test("does not take a column of percent signs for a dashed ruling", async () => {
  const rows = Array.from({ length: 10 }, (_, index) => ["Region", `3${index}.3%`, `5${index}.2%`]);

  assert.deepEqual(
    countRulings(await readElements([drawTable(rows, { rowHeight: 26 })]), "stroke"),
    [11, 4],
  );
});

test("finds the short vertical rulings of a table with two tight rows", async () => {
  const rows = [
    ["2001", "2002", "2003", "2004"],
    ["29 300", "25 800", "33 300", "33 500"],
  ];

  const content = await readElements([
    drawTable(rows, { rowHeight: 27, columnWidths: [88, 88, 88, 88], lineStyle: { width: 1 } }),
  ]);

  assert.deepEqual(countRulings(content, "stroke"), [3, 5]);
});

test("does not take the tops of small letters for dashed rulings", async () => {
  const sentence =
    "Member states announce unusual numbers on income in the annex to one common report";
  const lines = Array.from({ length: 8 }, (_, index) =>
    drawText(sentence.slice(3 * index), 40, 60 + 16 * index, { size: 12, family: "Serif" }),
  );
  const gray = convertToLuma(await decodeImage(await blurPage(await renderPage(lines), 0.6)));

  // Without regions, as when the detector misses a dense paragraph.
  const { horizontal } = findStrokes({ gray, regions: [], textHeight: 14 });

  assert.equal(horizontal.filter(({ pattern }) => pattern !== "solid").length, 0);
});
