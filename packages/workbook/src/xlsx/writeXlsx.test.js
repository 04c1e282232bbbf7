import assert from "node:assert/strict";
import { test } from "node:test";

import ExcelJS from "exceljs";
import fc from "fast-check";
import { strFromU8, unzipSync } from "fflate";

import { buildWorkbook, writeXlsx } from "../index.js";
import { createTableBlock, createTextBlock } from "../testing/pages.js";
import { buildTableWorkbook, PROPERTY_OPTIONS } from "../testing/workbooks.js";

async function readBack(workbook) {
  return new ExcelJS.Workbook().xlsx.load(await writeXlsx(workbook));
}

async function readBackTable(rows) {
  return (await readBack(buildTableWorkbook(rows))).worksheets[0];
}

test("writes numbers, dates and codes with their types", async () => {
  const sheet = await readBackTable([
    ["A", "B", "C"],
    ["£1,234.50", "2026-03-04", "00412"],
  ]);
  assert.deepEqual(sheet.getRow(2).values.slice(1), [1234.5, new Date("2026-03-04"), "00412"]);
});

test("writes the number format", async () => {
  const sheet = await readBackTable([["A"], ["£1,234.50"]]);
  assert.equal(sheet.getCell("A2").numFmt, '"£"#,##0.00');
});

for (const [text, expected] of [
  ["(1,234.50)", "#,##0.00;\\(#,##0.00\\)"],
  ["9:30", "h:mm;@"],
  ["9:30:05", "h:mm:ss;@"],
  ["9:30 PM", "[$-409]h:mm AM/PM"],
  ["9:30:05 PM", "[$-409]h:mm:ss AM/PM"],
]) {
  test(`writes ${text} with a custom format instead of the region's built-in one`, async () => {
    const parts = unzipSync(await writeXlsx(buildTableWorkbook([["A"], [text]])));
    assert.equal(/formatCode="(.*?)"/.exec(strFromU8(parts["xl/styles.xml"]))?.[1], expected);
  });
}

for (const text of ["=1+1", "+cmd|' /C calc'!A0", "-2+3", "@SUM(A1)"]) {
  test(`writes ${text} as text that stays text when it is edited`, async () => {
    const { value, numFmt } = (await readBackTable([["A"], [text]])).getCell("A2");
    assert.deepEqual([value, numFmt], [text, "@"]);
  });
}

test("lets a number replace a dash when it is edited", async () => {
  assert.equal((await readBackTable([["A"], ["-"]])).getCell("A2").numFmt, undefined);
});

test("tints a cell whose ink could not be read", async () => {
  const sheet = await readBackTable([["A"], [{ text: "", flag: "unreadable" }]]);
  assert.equal(sheet.getCell("A2").fill.fgColor.argb, "FFFFE9B8");
});

test("writes a formula with its cached value", async () => {
  const sheet = await readBackTable([
    ["Item", "Qty"],
    ["A", "12"],
    ["B", "30"],
    ["Total", "42"],
  ]);
  assert.deepEqual(sheet.getCell("B4").value, { formula: "SUM(B2:B3)", result: 42 });
});

test("writes merges", async () => {
  const sheet = await readBackTable([
    [{ text: "A", rowSpan: 2 }, { text: "B", columnSpan: 2 }, null],
    [null, "C", "D"],
  ]);
  assert.deepEqual(sheet.model.merges.sort(), ["A1:A2", "B1:C1"]);
});

test("freezes the header", async () => {
  const [{ state, ySplit }] = (await readBackTable([["A"], ["1"]])).views;
  assert.deepEqual({ state, ySplit }, { state: "frozen", ySplit: 1 });
});

test("writes the style of a cell", async () => {
  const style = {
    bold: true,
    color: "#ffffff",
    fill: "#203040",
    align: "center",
    borders: ["bottom"],
  };
  const { font, fill, alignment, border } = (await readBackTable([[{ text: "A", style }]])).getCell(
    "A1",
  );
  assert.deepEqual(
    [font.bold, font.color.argb, fill.fgColor.argb, alignment.horizontal, Object.keys(border)],
    [true, "FFFFFFFF", "FF203040", "center", ["bottom"]],
  );
});

test("writes the indent of a label", async () => {
  const sheet = await readBackTable([[{ text: "Fruit", style: { align: "left", indent: 2 } }]]);
  assert.equal(sheet.getCell("A1").alignment.indent, 2);
});

test("writes widths and heights", async () => {
  const sheet = await readBackTable([["X"], ["123456789.25"]]);
  assert.deepEqual([sheet.getColumn(1).width, sheet.getRow(2).height], [14, 18]);
});

test("embeds a figure at its row", async () => {
  const figure = { type: "figure", jpegBase64: "/9j/2Q==", width: 40, height: 20 };
  const workbook = buildWorkbook([{ blocks: [createTextBlock("heading", "Logo"), figure] }]);

  // ExcelJS skips an image whose file name has a hyphen.
  const parts = unzipSync(await writeXlsx(workbook));

  assert.deepEqual([...parts["xl/media/sheet1-image1.jpeg"]], [0xff, 0xd8, 0xff, 0xd9]);
  assert.match(strFromU8(parts["xl/drawings/drawing1.xml"]), /<xdr:row>1<\/xdr:row>/);
});

test("rejects a workbook without sheets", async () => {
  await assert.rejects(writeXlsx(buildWorkbook([])), /workbook.sheets is empty/);
});

test("writes any caption and any text so that they read back as in the model", async () => {
  const unit = fc.oneof(
    fc.string({ unit: "binary", maxLength: 1 }),
    fc.constantFrom(..."<>&\"'=\\/[]: \n\0"),
  );
  const texts = fc.string({ unit, maxLength: 40, size: "max" });
  await fc.assert(
    fc.asyncProperty(texts, texts, async (caption, text) => {
      const workbook = buildWorkbook([{ blocks: [createTableBlock([[`x${text}`]], { caption })] }]);
      const [{ name, rows }] = workbook.sheets;
      const [actual] = (await readBack(workbook)).worksheets;
      assert.deepEqual([actual.name, actual.getCell("A1").value], [name, rows[0][0].v]);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 40 },
  );
});
