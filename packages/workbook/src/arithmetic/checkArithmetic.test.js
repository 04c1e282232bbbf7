import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { sumValues } from "../arrays.js";
import { getCellText } from "../cells.js";
import { buildSheet, collectFlags, PROPERTY_OPTIONS } from "../testing/workbooks.js";

const EXPENSES = [
  ["Item", "Amount"],
  ["Easel", "648.00"],
  ["Paper", "386.10"],
  ["Board", "145.70"],
  ["Total", "1,179.80"],
];
const INVOICE = [
  ["Item", "Qty", "Price", "Amount"],
  ["Fuse", "4", "22.49", "89.96"],
  ["Tape", "8", "16.00", "128.00"],
  ["Overtime", "7.50", "24.75", "185.63"],
  ["Total", "", "", "403.59"],
];
const STATEMENT = [
  ["Item", "Out", "In", "Balance"],
  ["Brought forward", "", "", "500.00"],
  ["Rent", "120.50", "", "379.50"],
  ["Refund", "", "24.99", "404.49"],
  ["Tea", "3.20", "", ""],
  ["Bus", "2.10", "", "399.19"],
  ["Pay", "", "810.00", "1,209.19"],
  ["Carried forward", "", "", "1,209.19"],
];
const MATRIX = [
  ["Area", "Men", "Women", "Total"],
  ["North", "12", "34", "46"],
  ["South", "25", "41", "66"],
  ["West", "17", "22", "39"],
  ["Total", "54", "97", "151"],
];

function replaceCell(rows, row, column, content) {
  return rows.with(row, rows[row].with(column, content));
}

for (const [name, rows] of Object.entries({ EXPENSES, INVOICE, STATEMENT, MATRIX })) {
  test(`flags nothing in the right ${name.toLowerCase()}`, () => {
    assert.deepEqual(collectFlags(buildSheet(rows)), {});
  });
}

test("keeps a wrong total as printed, and says what the column adds up to", () => {
  const { v, formula, flags } = buildSheet(replaceCell(EXPENSES, 4, 1, "1,779.80")).rows[4][1];
  const expected = [{ reason: "column_sum", computed: "1,179.80", printed: "1,779.80" }];
  assert.deepEqual([v, formula, flags], [1779.8, undefined, expected]);
});

test("flags only the addends in which one misread digit explains the difference", () => {
  const sheet = buildSheet(replaceCell(EXPENSES, 2, 1, "306.10"));
  assert.deepEqual(collectFlags(sheet), { B3: "column_sum", B5: "column_sum" });
});

test("flags a total that no single misread character explains", () => {
  assert.equal(buildSheet(replaceCell(EXPENSES, 4, 1, "7,779.00")).rows[4][1].lowConf, true);
});

test("flags a difference of one cent", () => {
  assert.equal(buildSheet(replaceCell(EXPENSES, 2, 1, "386.11")).rows[2][1].lowConf, true);
});

test("suspects the addend that recognition doubts", () => {
  const sheet = buildSheet(replaceCell(EXPENSES, 2, 1, { text: "385.10", flag: "low_confidence" }));
  assert.deepEqual(collectFlags(sheet), { B3: "low_confidence,column_sum", B5: "column_sum" });
});

test("suspects an unreadable addend", () => {
  const sheet = buildSheet(replaceCell(EXPENSES, 1, 1, { text: "", flag: "unreadable" }));
  assert.deepEqual(collectFlags(sheet), { B2: "unreadable,column_sum", B5: "column_sum" });
});

test("clears the doubt about a number that an exact total proves", () => {
  const sheet = buildSheet(replaceCell(EXPENSES, 2, 1, { text: "386.10", flag: "low_confidence" }));
  assert.deepEqual(collectFlags(sheet), {});
});

test("keeps the doubt about two equal numbers, which can share one misreading", () => {
  const doubtful = { text: "18.00", flag: "low_confidence" };
  const sheet = buildSheet([...INVOICE.slice(0, 3), ["Bulb", "1", doubtful, doubtful]]);
  assert.deepEqual(collectFlags(sheet), { C4: "low_confidence", D4: "low_confidence" });
});

test("keeps the doubt about a weight whose last digit is lost in rounding", () => {
  const weight = { text: "0.734", flag: "low_confidence" };
  const sheet = buildSheet([...INVOICE.slice(0, 3), ["Nails", weight, "2.99", "2.19"]]);
  assert.deepEqual(collectFlags(sheet), { B4: "low_confidence" });
});

test("says what a column of durations adds up to", () => {
  const sheet = buildSheet([
    ["Day", "Hours"],
    ["Mon", "9:30"],
    ["Tue", "9:15"],
    ["Wed", "8:00"],
    ["Total", "20:45"],
  ]);
  const expected = [{ reason: "column_sum", computed: "26:45", printed: "20:45" }];
  assert.deepEqual(sheet.rows[4][1].flags, expected);
});

test("locates a fault where its row and its column cross", () => {
  const sheet = buildSheet(replaceCell(MATRIX, 2, 1, "26"));
  assert.deepEqual(collectFlags(sheet), { B3: "column_sum", D3: "row_sum", B5: "column_sum" });
});

test("checks a total that stands before its parts", () => {
  const rows = [
    ["County", "Total", "Abuse", "Neglect"],
    ["Lake", "16", "9", "7"],
    ["Kent", "35", "13", "22"],
    ["Bay", "97", "44", "58"],
    ["Ada", "54", "25", "29"],
  ];
  assert.equal(collectFlags(buildSheet(rows)).D4, "row_sum");
});

test("flags a row in which quantity × price is not the amount", () => {
  const sheet = buildSheet(replaceCell(INVOICE, 1, 2, "22.99"));
  assert.deepEqual(sheet.rows[1][2].flags, [
    { reason: "product", computed: "91.96", printed: "89.96" },
  ]);
});

test("locates a wrong amount through its product and its total", () => {
  const sheet = buildSheet(replaceCell(INVOICE, 2, 3, "123.00"));
  assert.deepEqual(collectFlags(sheet), { D3: "product", D5: "column_sum" });
});

test("accepts a row whose discount explains its amount", () => {
  const rows = [
    ["Qty", "Price", "Discount", "Amount"],
    ["4", "2.50", "", "10.00"],
    ["3", "7.00", "10%", "18.90"],
    ["6", "1.10", "", "6.60"],
  ];
  assert.deepEqual(collectFlags(buildSheet(rows)), {});
});

test("flags a movement that breaks a running balance", () => {
  const sheet = buildSheet(replaceCell(STATEMENT, 3, 2, "29.99"));
  assert.deepEqual(collectFlags(sheet), { C4: "balance", D4: "balance" });
});

test("says what a misread balance works out to", () => {
  const sheet = buildSheet(replaceCell(STATEMENT, 3, 3, "464.49"));
  assert.deepEqual(sheet.rows[3][3].flags, [
    { reason: "balance", computed: "404.49", printed: "464.49" },
  ]);
});

test("checks a balance of signed amounts that lists the newest first", () => {
  const rows = [
    ["Amount", "Balance"],
    ["-12.10", "140.15"],
    ["80.00", "152.25"],
    ["-7.75", "102.25"],
    ["10.00", "110.00"],
    ["100.00", "100.00"],
  ];
  assert.deepEqual(collectFlags(buildSheet(rows)), { A3: "balance", B3: "balance" });
});

test("accepts unsigned amounts that move a balance both ways", () => {
  const rows = [
    ["Amount", "Balance"],
    ["", "100.00"],
    ["10.25", "89.75"],
    ["5.50", "95.25"],
    ["20.10", "75.15"],
  ];
  assert.deepEqual(collectFlags(buildSheet(rows)), {});
});

test("flags any one changed digit among summed amounts, and changes no text", () => {
  const centLists = fc.array(fc.integer({ min: 1000, max: 9999 }), { minLength: 2, maxLength: 20 });
  fc.assert(
    fc.property(
      centLists,
      fc.nat(),
      fc.constantFrom(1, 3, 4),
      fc.integer({ min: 1, max: 9 }),
      (cents, rowSeed, digitIndex, shift) => {
        const texts = [...cents, sumValues(cents)].map((value) => (value / 100).toFixed(2));
        const index = rowSeed % cents.length;
        const digit = (Number(texts[index][digitIndex]) + shift) % 10;
        texts[index] = [...texts[index]].with(digitIndex, digit).join("");
        const rows = texts.map((text, row) => [row < cents.length ? "Item" : "Total", text]);

        const cells = buildSheet([["Item", "Amount"], ...rows])
          .rows.slice(1)
          .map(([, cell]) => cell);

        assert.deepEqual([cells[index].lowConf, cells.map(getCellText)], [true, texts]);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
