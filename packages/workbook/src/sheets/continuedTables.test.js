import assert from "node:assert/strict";
import { test } from "node:test";

import { buildWorkbook, getCellText } from "../index.js";
import { createTableBlock, createTextBlock } from "../testing/pages.js";
import { collectFormulas } from "../testing/workbooks.js";

const HEADER = ["Description", "Amount"];
const FIRST_ROWS = [
  ["Tea", "1.50"],
  ["Rice", "2.25"],
];
const SECOND_ROWS = [
  ["Figs", "4.00"],
  ["Jam", "3.10"],
];
const FIRST_PART = createTableBlock([HEADER, ...FIRST_ROWS]);
const SECOND_PART = createTableBlock([HEADER, ...SECOND_ROWS]);

const createParagraph = (text) => createTextBlock("paragraph", text);

function buildTables(...blockLists) {
  return buildWorkbook(blockLists.map((blocks) => ({ blocks }))).sheets.filter(
    ({ kind }) => kind === "table",
  );
}

const CONTINUATIONS = [
  ["a repeated header", [FIRST_PART], [SECOND_PART]],
  [
    "a misread repeated header",
    [FIRST_PART],
    [createTableBlock([["Descriptlon", "Amount"], ...SECOND_ROWS])],
  ],
  ["no header", [FIRST_PART], [createTableBlock(SECOND_ROWS, { headerRowCount: 0 })]],
  ["a first row that was taken for a header", [FIRST_PART], [createTableBlock(SECOND_ROWS)]],
  [
    "a running header and page numbers",
    [createParagraph("Invoice 1001"), FIRST_PART, createParagraph("Page 1 of 2")],
    [createParagraph("Invoice 1001 – Page 2 of 2"), SECOND_PART],
  ],
  ["a note that says so", [FIRST_PART], [createParagraph("Groceries (continued)"), SECOND_PART]],
];
for (const [feature, firstPage, secondPage] of CONTINUATIONS) {
  test(`joins a table that runs on with ${feature}`, () => {
    const tables = buildTables(firstPage, secondPage).map(({ rows }) =>
      rows.map((cells) => cells.map(getCellText)),
    );
    assert.deepEqual(tables, [[HEADER, ...FIRST_ROWS, ...SECOND_ROWS]]);
  });
}

const SEPARATE_TABLES = [
  [
    "they carry different balances forward",
    [
      createParagraph("Account 1"),
      createTableBlock([HEADER, ...FIRST_ROWS, ["Carried forward", "3.75"]]),
    ],
    [
      createParagraph("Account 2"),
      createTableBlock([HEADER, ["Brought forward", "90.10"], ...SECOND_ROWS]),
    ],
  ],
  [
    "the first ends with its total",
    [createTableBlock([HEADER, ...FIRST_ROWS, ["Total", "3.75"]])],
    [SECOND_PART],
  ],
  [
    "the first has rows after its total",
    [
      createTableBlock([
        HEADER,
        ...FIRST_ROWS,
        ["Total", "3.75"],
        ["Cash", "5.00"],
        ["Change", "1.25"],
      ]),
    ],
    [SECOND_PART],
  ],
  [
    "a total follows the first",
    [FIRST_PART, createTextBlock("fields", "Amount due", "3.75")],
    [SECOND_PART],
  ],
  [
    "their invoice numbers differ",
    [createParagraph("Invoice 1001"), FIRST_PART],
    [createParagraph("Invoice 1002"), SECOND_PART],
  ],
  [
    "a sentence after the first has the word continued",
    [
      createParagraph("Invoice 1001"),
      FIRST_PART,
      createParagraph("Thanks for your continued custom"),
    ],
    [createParagraph("Invoice 1002"), SECOND_PART],
  ],
  [
    "their dates differ, though in no new number",
    [createParagraph("Delivered 02/03/2026"), FIRST_PART],
    [createParagraph("Delivered 03/03/2026"), SECOND_PART],
  ],
  ["the first is on a last page", [FIRST_PART, createParagraph("Page 2 of 2")], [SECOND_PART]],
  ["the footer of the second says page 1", [FIRST_PART], [SECOND_PART, createParagraph("Page 1")]],
  [
    "their captions differ",
    [{ ...FIRST_PART, caption: "March" }],
    [{ ...SECOND_PART, caption: "April" }],
  ],
  [
    "the page numbers restart",
    [createParagraph("Page 1"), FIRST_PART],
    [createParagraph("Page 1"), SECOND_PART],
  ],
  ["their headers differ", [FIRST_PART], [createTableBlock([["Name", "Score"], ...SECOND_ROWS])]],
  [
    "their column counts differ",
    [FIRST_PART],
    [
      createTableBlock([
        [...HEADER, "Tax"],
        ["Figs", "4.00", "A"],
      ]),
    ],
  ],
  ["a page lies between them", [FIRST_PART], [], [SECOND_PART]],
  ["they are on one page", [FIRST_PART, SECOND_PART]],
  [
    "their row numbers restart",
    ...["A", "B"].map((name) => [
      createTableBlock([
        ["No.", "Name"],
        ["1", name],
        ["2", name],
      ]),
    ]),
  ],
];
for (const [reason, ...pages] of SEPARATE_TABLES) {
  test(`keeps two tables apart when ${reason}`, () => {
    assert.equal(buildTables(...pages).length, 2);
  });
}

test("sums a total over all pages of its table", () => {
  const [sheet] = buildTables(
    [FIRST_PART],
    [SECOND_PART],
    [createTableBlock([HEADER, ["Total", "10.85"]])],
  );
  assert.deepEqual(collectFormulas(sheet), { B6: "SUM(B2:B5)" });
});

test("joins a table that carries its total over, whatever heads the next page", () => {
  const [sheet] = buildTables(
    [createTableBlock([HEADER, ...FIRST_ROWS, ["Carried forward", "3.75"]])],
    [
      createParagraph("Sheet B"),
      createTableBlock([HEADER, ["Brought forward", "3.75"], ...SECOND_ROWS, ["Total", "10.85"]]),
    ],
  );
  assert.deepEqual(collectFormulas(sheet), { B4: "SUM(B2:B3)", B5: "SUM(B4)", B8: "SUM(B5:B7)" });
});

test("keeps the page of each cell", () => {
  const [sheet] = buildTables([FIRST_PART], [SECOND_PART]);
  assert.deepEqual(
    sheet.rows.map(([cell]) => cell.source.pageIndex),
    [0, 0, 0, 1, 1],
  );
});
