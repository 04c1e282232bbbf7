import assert from "node:assert/strict";
import { test } from "node:test";

import { createOcr, isLowConfidence } from "./index.js";
import { renderLine, renderStrokes } from "./testing/renderLine.js";

const ocr = await createOcr();

const readRaster = async (raster) => (await ocr.readLines([{ raster }]))[0];
const readText = async (text, style) => readRaster(await renderLine(text, style));

const LINES = {
  "word spaces": "Total amount due on delivery",
  "currency signs": "€12.50 £8.99 $100 ¥300",
  "group and decimal separators": "1,699.61 1.234,56 1'234.50",
  "repeated digits": "1000000 111 0.00",
  "signs and parentheses": "-45.10 (120) +3%",
  "German letters": "Größe Gebühr Äpfel",
  "French letters": "Quantité reçue à l'hôtel",
  "Spanish letters": "Año Descripción Número",
  "Italian letters": "Quantità più città",
  "Portuguese letters": "Descrição Preço mês",
  "mathematical symbols": "≤5 ≥10 ±2 37°C",
  "a footnote mark as a superscript": "1,250²",
  "a tick mark": "✓",
  "a lone digit": "7",
  "a blank crop as empty": "",
};

for (const [description, expected] of Object.entries(LINES)) {
  test(`reads ${description}`, async () => {
    assert.equal((await readText(expected)).text, expected);
  });
}

test("inserts no space into a monospaced number", async () => {
  assert.equal((await readText("1,699.61", { family: "Sans Mono" })).text, "1,699.61");
});

test("returns the readings of lines with equal and different widths in their order", async () => {
  const texts = ["1,250", "Total amount", "7,384", "96", "4,017"];
  const rasters = await Promise.all(texts.map((text) => renderLine(text)));

  const readings = await ocr.readLines(rasters.map((raster) => ({ raster })));

  assert.deepEqual(
    readings.map(({ text }) => text),
    texts,
  );
});

test("trusts clean print", async () => {
  const reading = await readText("Invoice 2041");

  assert.deepEqual(
    [isLowConfidence(reading), reading.isHandwritten, reading.isUnsupportedScript],
    [false, false, false],
  );
});

test("reads pen strokes as handwriting", async () => {
  const strokes = [
    "M12 15Q22 5 27 13Q28 22 10 37Q20 33 30 36",
    "M38 12Q47 14 56 10Q48 22 44 39M41 26L55 23",
    "M62 35L59 43",
    "M86 10L74 12L71 23Q87 19 83 32Q77 41 67 35",
  ];

  const reading = await readRaster(await renderStrokes(strokes, 96));

  assert.deepEqual([reading.text, reading.isHandwritten], ["27,5", true]);
});

test("locates each character within its advance width", async () => {
  const advanceWidth = 18.06;

  const { characters } = await readText("2468", { family: "Sans Mono" });

  assert.deepEqual(
    characters.map(({ x }) => Math.floor((x - 8) / advanceWidth)),
    [0, 1, 2, 3],
  );
});

const UNSUPPORTED_LINES = {
  Cyrillic: "Наименование товара",
  Greek: "Περιγραφή προϊόντος",
  Hebrew: "תיאור המוצר",
  Arabic: "وصف المنتج والكمية",
};

for (const [script, text] of Object.entries(UNSUPPORTED_LINES)) {
  test(`reports ${script} text as unsupported, with low confidence`, async () => {
    const reading = await readText(text);

    assert.deepEqual([reading.isUnsupportedScript, isLowConfidence(reading)], [true, true]);
  });
}

test("has low confidence in text that is upside down", async () => {
  const raster = await renderLine("Total amount");
  raster.data.reverse();

  assert.equal(isLowConfidence(await readRaster(raster)), true);
});

test("detects text, and none on blank paper, in a raster of any size", async () => {
  const { data, width } = await ocr.detectText(await renderLine("Total amount", { width: 500 }));

  assert.deepEqual([data[24 * width + 100], data[24 * width + 400]], [1, 0]);
});

test("names the missing file of a model directory", async () => {
  await assert.rejects(
    createOcr({ modelDirectory: import.meta.dirname }),
    /ch_PP-OCRv4_det_infer\.onnx/,
  );
});
