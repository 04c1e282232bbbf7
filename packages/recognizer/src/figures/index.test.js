import assert from "node:assert/strict";
import { test } from "node:test";

import { containsPoint, getCenter } from "../image/box.js";
import { decodeImage } from "../image/codec.js";
import { getColorPixel } from "../image/raster.js";
import { PRICE_ROWS, readElements } from "../testing/readContent.js";
import { drawLine, drawRectangle, drawTable, drawText } from "../testing/renderPage.js";
import { cropFigure, detectFigures } from "./index.js";

const CAPTION = drawText("Figure 2", 100, 385, { size: 16 });
const LOGO = '<circle cx="600" cy="90" r="45" fill="#d00000"/>';
const LETTER = drawText("Thank you for your order", 60, 100);

const listOuterTexts = (content, figure) =>
  content.words.filter(({ box }) => !containsPoint(figure, getCenter(box))).map(({ text }) => text);

function drawGridLines() {
  return [0, 1, 2, 3, 4].flatMap((index) => [
    drawText(50 * index, 92, 305 - 60 * index, { size: 16, anchor: "end" }),
    drawLine(100, 300 - 60 * index, 560, 300 - 60 * index, { width: 1, color: "#888" }),
  ]);
}

function drawChart() {
  const bars = ["North", "South", "West"].flatMap((label, index) => [
    drawRectangle(140 + 140 * index, 220 - 65 * index, 70, 80 + 65 * index, "#47a"),
    drawText(label, 175 + 140 * index, 322, { size: 16, anchor: "middle" }),
  ]);
  return [...drawGridLines(), ...bars, drawLine(100, 60, 100, 300)].join("");
}

test("a chart with grid lines holds its labels, but not its caption", async () => {
  const content = await readElements([drawChart(), CAPTION]);

  const [figure] = detectFigures(content);

  assert.deepEqual(listOuterTexts(content, figure), ["Figure", "2"]);
});

test("a signature is a figure", async () => {
  const signature = `<path d="M80 260c60 -130 70 -60 10 10c70 -90 40 20 80 -30s0 50 50 -10s-30 -70 -10 30s60 -40 110 -30l-220 25"
    fill="none" stroke="#228" stroke-width="2"/>`;

  assert.equal(detectFigures(await readElements([LETTER, signature])).length, 1);
});

test("a table with a filled header is no figure", async () => {
  const content = await readElements([
    drawTable(PRICE_ROWS, { headerFill: "#234", headerColor: "#fff" }),
  ]);

  assert.deepEqual(detectFigures(content), []);
});

test("a table whose first column counts down is no figure", async () => {
  const rows = PRICE_ROWS.map(([product, count], index) => [`${50 - 10 * index}`, product, count]);

  assert.deepEqual(detectFigures(await readElements([drawTable(rows)])), []);
});

test("a table that is struck through is no figure", async () => {
  const content = await readElements([
    drawTable(PRICE_ROWS, { rulings: "none" }),
    drawLine(40, 350, 640, 20),
  ]);

  assert.deepEqual(detectFigures(content), []);
});

test("crops a logo in its colour", async () => {
  const content = await readElements([LETTER, LOGO]);

  const { jpegBase64, width, height } = await cropFigure(content, detectFigures(content)[0]);

  const [red, green] = getColorPixel(
    await decodeImage(Buffer.from(jpegBase64, "base64")),
    width / 2,
    height / 2,
  );
  assert.ok(red > 190 && green < 20, `red is ${red} and green is ${green}`);
});

test("a logo of separate strokes is a figure", async () => {
  const waves = `<path d="M540 70q22 -22 44 0t44 0M540 90q22 -22 44 0t44 0M540 110q22 -22 44 0t44 0"
    fill="none" stroke="#135" stroke-width="5"/>`;
  const sentence = drawText("We will deliver the goods within ten days of your payment", 60, 200);

  assert.equal(detectFigures(await readElements([LETTER, sentence, waves])).length, 1);
});

test("a chart of thin bars without an axis is a figure", async () => {
  const bars = [180, 310, 240, 120].flatMap((length, index) => [
    drawText(PRICE_ROWS[index + 1][0], 150, 98 + 40 * index, { anchor: "end" }),
    drawRectangle(165, 80 + 40 * index, length, 22, "#47c"),
    drawText(length / 10, 180 + length, 98 + 40 * index),
  ]);

  assert.equal(detectFigures(await readElements(bars)).length, 1);
});

test("a chart whose labelled bars interrupt its grid lines is one figure", async () => {
  const bars = [0, 1, 2].flatMap((index) => [
    drawRectangle(140 + 140 * index, 60, 70, 240, "#9bd"),
    ...[0, 1, 2, 3].map((row) =>
      drawText(31 + index + 7 * row, 163 + 140 * index, 74 + 56 * row, { size: 16 }),
    ),
  ]);
  const content = await readElements([...drawGridLines(), ...bars, CAPTION]);

  const figures = detectFigures(content);

  assert.deepEqual(
    figures.map((figure) => listOuterTexts(content, figure)),
    [["Figure", "2"]],
  );
});

test("a picture leaves the end of the list above it as text", async () => {
  const items = ["Beaker", "Funnel", "Tongs", "Ruler", "Spatula", "Flask", "Gloves", "Paper"];
  const list = items.map((item, index) => drawText(item, 150, 40 + 26 * index));
  const picture = '<circle cx="190" cy="345" r="105" fill="#47a"/>';
  const content = await readElements([...list, picture], { height: 500 });

  const [figure] = detectFigures(content);

  assert.deepEqual(listOuterTexts(content, figure), items);
});
