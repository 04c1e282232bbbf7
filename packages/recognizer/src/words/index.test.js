import assert from "node:assert/strict";
import { test } from "node:test";

import { isLowConfidence } from "../ocr/index.js";
import { castShadow } from "../testing/photoEffects.js";
import {
  findWord,
  getRows,
  PRICE_ROWS,
  readContent,
  readElements,
} from "../testing/readContent.js";
import { drawLine, drawRectangle, drawTable, drawText, renderPage } from "../testing/renderPage.js";

const readRows = async (rows, layout) => getRows(await readElements([drawTable(rows, layout)]));

test("reads lone digits in tight rows", async () => {
  const rows = [
    ["Team", "Won", "Lost"],
    ["Leeds", "1", "7"],
    ["Derby", "1", "4"],
    ["Luton", "1", "3"],
    ["Exeter", "1", "8"],
  ];

  assert.deepEqual(await readRows(rows, { rulings: "none", rowHeight: 22 }), rows);
});

test("keeps dashes, minus signs and leading decimal points", async () => {
  const rows = [
    ["Account", "Change", "Rate"],
    ["Savings", "-4.50", ".75"],
    ["Pension", "-", "—"],
  ];

  assert.deepEqual(await readRows(rows), rows);
});

test("keeps a footnote mark apart from the digits of its number", async () => {
  const rows = [...PRICE_ROWS, ["Butter", "12¹", "3.5²"]];

  assert.deepEqual(await readRows(rows), rows);
});

test("reads tick marks", async () => {
  const rows = [...PRICE_ROWS, ["Ordered", "✓", "✓"]];

  assert.deepEqual(await readRows(rows), rows);
});

test("splits close numbers at a vertical ruling", async () => {
  const numbers = [drawText("1234", 197, 100, { anchor: "end" }), drawText("5678", 203, 100)];

  const content = await readElements([...numbers, drawLine(200, 40, 200, 160, { width: 1 })]);

  assert.deepEqual(getRows(content), [["1234", "5678"]]);
});

test("gives each word the horizontal extent of its ink", async () => {
  const content = await readElements([
    drawText("Balance", 200, 100, { anchor: "end" }),
    drawText("brought", 208, 100),
  ]);

  const gap = findWord(content, "brought").box.left - findWord(content, "Balance").box.right;

  assert.ok(gap >= 9 && gap <= 12, `gap is ${gap} px`);
});

test("drops dot leaders", async () => {
  const content = await readElements([
    drawText(`Salmon${".".repeat(50)}`, 60, 80),
    drawText("18.50", 480, 80),
    drawText(`Dessert${" .".repeat(25)}`, 60, 120),
    drawText("6.75", 480, 120),
  ]);

  assert.deepEqual(getRows(content), [
    ["Salmon", "18.50"],
    ["Dessert", "6.75"],
  ]);
});

test("reads headers that are turned by 90°", async () => {
  const headers = [
    drawText("Attendance", 270, 160, { angle: -90 }),
    drawText("Final exam", 440, 50, { angle: 90 }),
  ];

  const { words } = await readElements([...headers, drawTable(PRICE_ROWS, { top: 170 })]);

  const turnedTexts = words.filter(({ isTurned }) => isTurned).map(({ text }) => text);
  assert.deepEqual(turnedTexts.sort(), ["Attendance", "Final exam"]);
});

test("joins the lines of a turned header in reading order", async () => {
  const lines = ["Total", "amount"].map((text, index) =>
    drawText(text, 270 + 24 * index, 160, { angle: -90 }),
  );

  const { words } = await readElements([...lines, drawTable(PRICE_ROWS, { top: 170 })]);

  assert.equal(words.find(({ isTurned }) => isTurned).text, "Total amount");
});

test("reports a blot in a cell as a word of low confidence", async () => {
  const blot =
    '<path d="M260 270l40 18l-38 -4l36 -12l-30 20l8 -24l14 24l6 -22" fill="none" stroke="#000" stroke-width="4"/>';

  const { words } = await readElements([drawTable([...PRICE_ROWS, ["Butter", "", "3.15"]]), blot]);

  assert.equal(words.filter(({ confidence }) => confidence < 0.7).length, 1);
});

test("ignores specks", async () => {
  const specks = [drawRectangle(380, 118, 2, 2, "#000"), drawRectangle(660, 350, 3, 3, "#000")];

  assert.deepEqual(getRows(await readElements([drawTable(PRICE_ROWS), ...specks])), PRICE_ROWS);
});

test("ignores print that shows through the sheet", async () => {
  const table = drawTable(PRICE_ROWS, { rulings: "none" });
  const back = `<g transform="translate(690 18) scale(-1 1)" opacity="0.13">${table}</g>`;

  assert.deepEqual(getRows(await readElements([back, table])), PRICE_ROWS);
});

test("drops the strip of a facing page", async () => {
  const fragments = Array.from({ length: 11 }, (_, index) =>
    drawText("that was cut", 50, 45 + 31 * index, { anchor: "end" }),
  );

  const content = await readElements([...fragments, drawTable(PRICE_ROWS, { left: 120 })]);

  assert.deepEqual(getRows(content), PRICE_ROWS);
});

test("finds no words on a blank page in shadow", async () => {
  const { words } = await readContent(await castShadow(await renderPage([])));

  assert.deepEqual(words, []);
});

test("refuses a page in another script", async () => {
  const lines = [
    "Ежемесячный отчёт о продажах",
    "Количество изделий для каждого цеха",
    "Общая стоимость будущих заказов",
  ];

  const reading = readElements(lines.map((line, index) => drawText(line, 60, 80 + 40 * index)));

  await assert.rejects(reading, { code: "unsupported_script" });
});

test("gives no confidence to one line in another script", async () => {
  const { words } = await readElements([drawText("Ежемесячный", 70, 330), drawTable(PRICE_ROWS)]);

  const lowestWord = words.toSorted((first, second) => first.box.top - second.box.top).at(-1);
  assert.equal(lowestWord.confidence, 0);
});

test("keeps a digit after a Q on the baseline", async () => {
  const rows = [["Region", "Q1", "Q4"], ...PRICE_ROWS.slice(1)];

  assert.deepEqual(await readRows(rows, { family: "Serif" }), rows);
});

test("puts no spaces into monospaced dates and amounts", async () => {
  const rows = [...PRICE_ROWS, ["2026-10-10", "11:15", "1,153.60"]];

  assert.deepEqual(await readRows(rows, { family: "Sans Mono" }), rows);
});

test("reads a lone colon, which statistics print for a missing value", async () => {
  const rows = PRICE_ROWS.map((row, index) => (index % 2 === 1 ? row.with(1, ":") : row));

  assert.deepEqual(await readRows(rows, { rulings: "none", size: 13, family: "Serif" }), rows);
});

test("flags a number whose minus sign a crease hides", async () => {
  const amount = [drawText("-718.41", 430, 320), drawLine(20, 314, 680, 314, { color: "#777" })];

  const { words } = await readElements([drawTable(PRICE_ROWS), ...amount]);

  assert.equal(isLowConfidence(words.find(({ text }) => text.includes("18"))), true);
});

test("drops the triangle that a spreadsheet program draws in the corner of a cell", async () => {
  const triangles = [100, 140, 180].map((y) => `<path d="M240 ${y}h9l-9 9z" fill="#060"/>`);
  const table = drawTable(PRICE_ROWS, {
    anchors: ["start", "end", "end"],
    lineStyle: { width: 1 },
  });

  assert.deepEqual(getRows(await readElements([table, ...triangles])), PRICE_ROWS);
});
