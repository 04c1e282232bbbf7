import assert from "node:assert/strict";
import { test } from "node:test";

import sharp from "sharp";

import { castShadow } from "../testing/photoEffects.js";
import { findWord, PRICE_ROWS, readContent, readElements } from "../testing/readContent.js";
import { drawTable, drawText, renderPage } from "../testing/renderPage.js";
import { getColorDistance } from "./colors.js";
import { measureStyles } from "./index.js";

function measureWord(content, text) {
  const word = findWord(content, text);
  return measureStyles(content, [{ box: word.box, words: [word] }])[0];
}

function assertSimilarColor(actual, expected, maxDistance = 10) {
  const parseColor = (color) => [...Buffer.from(color.slice(1), "hex")];
  assert.ok(
    getColorDistance(parseColor(actual), parseColor(expected)) <= maxDistance,
    `${actual} differs from ${expected}`,
  );
}

const PAGE = await renderPage([
  drawText("Order", 70, 48, { size: 40 }),
  drawTable(PRICE_ROWS, { headerFill: "#cfe2f3" }),
  drawText("Overdue", 70, 320, { color: "#c00000" }),
]);
const content = await readContent(PAGE);

test("marks only the header as bold", () => {
  const boldTexts = content.words.filter(({ isBold }) => isBold).map(({ text }) => text);

  assert.deepEqual(boldTexts.sort(), ["Count", "Price", "Product"]);
});

test("gives plain body text no style", () => {
  assert.deepEqual(measureWord(content, "Napkins"), {});
});

test("gives text of twice the body size about 22 points", () => {
  const { fontSize } = measureWord(content, "Order");

  assert.ok(Math.abs(fontSize - 22) <= 1, `fontSize is ${fontSize}`);
});

test("measures the colour of text", () => {
  assertSimilarColor(measureWord(content, "Overdue").color, "#c00000", 70);
});

test("measures a fill against the paper under warm, dim light", async () => {
  const photo = await sharp(PAGE)
    .linear([0.85, 0.78, 0.62], [0, 0, 0])
    .jpeg({ quality: 90 })
    .toBuffer();

  assertSimilarColor(measureWord(await readContent(photo), "Count").fill, "#cfe2f3");
});

test("does not take a shadow for a fill", async () => {
  assert.deepEqual(measureWord(await readContent(await castShadow(PAGE)), "198.20"), {});
});

test("keeps white text on a dark fill", async () => {
  const darkHeader = await readElements([
    drawTable(PRICE_ROWS, { headerFill: "#234", headerColor: "#fff" }),
  ]);

  assert.equal(measureWord(darkHeader, "Count").color, "#ffffff");
});

test("gives a screenshot in dark mode black text on white", async () => {
  const screenshot = await sharp(PAGE).negate().jpeg().toBuffer();

  assert.deepEqual(measureWord(await readContent(screenshot), "Napkins"), {});
});
