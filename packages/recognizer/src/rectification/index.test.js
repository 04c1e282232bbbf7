import assert from "node:assert/strict";
import { test } from "node:test";

import sharp from "sharp";

import { getCenter } from "../image/box.js";
import { castShadow, curlPage, placeOnDesk, rotatePage } from "../testing/photoEffects.js";
import {
  findWord,
  getRows,
  PRICE_ROWS,
  readContent,
  readElements,
} from "../testing/readContent.js";
import { drawTable, drawText, renderPage } from "../testing/renderPage.js";

const BORDERLESS_PAGE = await renderPage([
  drawTable(PRICE_ROWS, { rulings: "none", left: 90, top: 90 }),
]);
const CORNERS_BEYOND_FRAME = [
  [-0.02, -0.03],
  [1.02, -0.06],
  [1.14, 1.1],
  [-0.1, 1.02],
];
const EFFECTS = {
  "turned by 90°": (jpeg) => rotatePage(jpeg, 90),
  "upside down": (jpeg) => rotatePage(jpeg, 180),
  "turned by 270°": (jpeg) => rotatePage(jpeg, 270),
  "skewed by 4°": (jpeg) => rotatePage(jpeg, 4),
  "skewed by 30°": (jpeg) => rotatePage(jpeg, -30),
  "in perspective on a desk": placeOnDesk,
  "curled at a gutter": curlPage,
  "half in shadow": castShadow,
  "in dark mode": (jpeg) => sharp(jpeg).negate().jpeg().toBuffer(),
};

for (const [name, applyEffect] of Object.entries(EFFECTS)) {
  test(`gives level rows for a page that is ${name}`, async () => {
    const content = await readContent(await applyEffect(BORDERLESS_PAGE));

    assert.deepEqual(getRows(content), PRICE_ROWS);
  });
}

test("makes columns vertical in a perspective without an outline", async () => {
  const content = await readContent(await placeOnDesk(BORDERLESS_PAGE, CORNERS_BEYOND_FRAME));

  const offset = findWord(content, "Product").box.left - findWord(content, "Lemons").box.left;

  assert.ok(Math.abs(offset) < 5, `offset is ${offset} px`);
});

test("reads light text on a dark header row", async () => {
  const content = await readElements([
    drawTable(PRICE_ROWS, { headerFill: "#234", headerColor: "#fff" }),
  ]);

  assert.deepEqual(getRows(content), PRICE_ROWS);
});

test("does not read the rounded corners of a dark fill as brackets", async () => {
  const badge = '<rect x="420" y="280" width="66" height="28" rx="14" fill="#282"/>';

  const content = await readElements([
    drawTable(PRICE_ROWS),
    badge,
    drawText("4.50", 430, 301, { color: "#fff" }),
  ]);

  assert.deepEqual(getRows(content).at(-1), ["4.50"]);
});

test("keeps text that touches the edges of the photo", async () => {
  const table = drawTable(PRICE_ROWS, {
    rulings: "none",
    left: -9,
    top: -10,
    anchors: ["start", "end", "end"],
  });

  const content = await readElements([table], { width: 523, height: 180 });

  assert.deepEqual(getRows(content), PRICE_ROWS);
});

test("reads a long, narrow receipt to its last row", async () => {
  const rows = Array.from({ length: 40 }, (_, index) => ["COFFEE", `${index + 11}.75`]);
  const layout = { rulings: "none", left: 5, size: 14, rowHeight: 24, columnWidths: [130, 80] };

  const content = await readElements([drawTable(rows, layout)], { width: 220, height: 1080 });

  assert.deepEqual(getRows(content), rows);
});

test("maps a word back to its position in a turned photo", async () => {
  const page = await renderPage([drawText("Stationery", 175, 107, { anchor: "middle" })]);
  const content = await readContent(await rotatePage(page, 90));

  const position = content.mapToSource(...getCenter(findWord(content, "Stationery").box));

  assert.deepEqual(
    position.map((fraction) => fraction.toFixed(2)),
    ["0.75", "0.25"],
  );
});
