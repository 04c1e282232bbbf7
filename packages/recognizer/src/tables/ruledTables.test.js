import assert from "node:assert/strict";
import { test } from "node:test";

import { readTables } from "../layout/testing/textPage.js";

test("keeps an empty cell of a grid in position", () => {
  const tables = readTables(`
    +--------+-----+-------+
    | Item   | Qty | Price |
    +--------+-----+-------+
    | Pencil |     | 0.80  |
    +--------+-----+-------+
    | Ruler  | 2   | 1.50  |
    +--------+-----+-------+
  `);

  const expected = [
    [
      ["Item", "Qty", "Price"],
      ["Pencil", "", "0.80"],
      ["Ruler", "2", "1.50"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("merges cells across a missing vertical ruling", () => {
  const tables = readTables(`
    +-------+---------+---------+
    | Time  | Monday  | Tuesday |
    +-------+---------+---------+
    | 09:00 | Algebra | Biology |
    +-------+---------+---------+
    | 12:00 | Lunch             |
    +-------+-------------------+
  `);

  const expected = [
    [
      ["Time", "Monday", "Tuesday"],
      ["09:00", "Algebra", "Biology"],
      ["12:00", "Lunch", null],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("merges wrapped text across a missing horizontal ruling", () => {
  const tables = readTables(`
    +----------+-------+-------+
    | Site     | Shift | Count |
    +----------+-------+-------+
    | Northern | Day   | 12    |
    |          +-------+-------+
    | depot    | Night | 7     |
    +----------+-------+-------+
  `);

  const expected = [
    [
      ["Site", "Shift", "Count"],
      ["Northern depot", "Day", "12"],
      [null, "Night", "7"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("joins all lines between two rulings into one cell", () => {
  const tables = readTables(`
    +-------+-------------+
    | Name  | Address     |
    +-------+-------------+
    | Ada   | Mill Road   |
    | Byron | Leeds       |
    +-------+-------------+
    | Alan  | Park Lane   |
    +-------+-------------+
  `);

  const expected = [
    [
      ["Name", "Address"],
      ["Ada Byron", "Mill Road Leeds"],
      ["Alan", "Park Lane"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("splits the rows of a body that has only vertical rulings", () => {
  const tables = readTables(`
    +---------+------+
    | Country | Fund |
    +---------+------+
    | Cyprus  | 0.21 |
    | Estonia | 1.10 |
    | Latvia  | 1.50 |
    +---------+------+
  `);

  const expected = [
    [
      ["Country", "Fund"],
      ["Cyprus", "0.21"],
      ["Estonia", "1.10"],
      ["Latvia", "1.50"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("keeps one table across a row that spans all columns", () => {
  const tables = readTables(`
    +--------+-------+
    | Item   | Price |
    +--------+-------+
    | Stationery     |
    +--------+-------+
    | Pencil | 0.80  |
    +--------+-------+
    | Ruler  | 1.50  |
    +--------+-------+
  `);

  const expected = [
    [
      ["Item", "Price"],
      ["Stationery", null],
      ["Pencil", "0.80"],
      ["Ruler", "1.50"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("includes a header that has no vertical rulings", () => {
  const tables = readTables(`
    ------------------
      Item     Price
    +--------+-------+
    | Pencil | 0.80  |
    +--------+-------+
    | Ruler  | 1.50  |
    +--------+-------+
  `);

  const expected = [
    [
      ["Item", "Price"],
      ["Pencil", "0.80"],
      ["Ruler", "1.50"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("includes a total below the grid", () => {
  const tables = readTables(`
    +--------+-------+
    | Item   | Price |
    +--------+-------+
    | Pencil | 0.80  |
    +--------+-------+
    | Ruler  | 1.50  |
    +--------+-------+
      Total    2.30
  `);

  const expected = [
    [
      ["Item", "Price"],
      ["Pencil", "0.80"],
      ["Ruler", "1.50"],
      ["Total", "2.30"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("leaves a title inside the frame out of the table", () => {
  const tables = readTables(`
    +----------------+
    | Table 1. Costs |
    +--------+-------+
    | Item   | Price |
    +--------+-------+
    | Pencil | 0.80  |
    +--------+-------+
  `);

  const expected = [
    [
      ["Item", "Price"],
      ["Pencil", "0.80"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("keeps the blank rows of a form", () => {
  const tables = readTables(`
    +------+-------+
    | Name | Hours |
    +------+-------+
    | Ada  | 8     |
    +------+-------+
    |      |       |
    +------+-------+
  `);

  const expected = [
    [
      ["Name", "Hours"],
      ["Ada", "8"],
      ["", ""],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("reads grids that stand side by side from left to right", () => {
  const tables = readTables(`
    +------+-----+    +------+-------+
    | Name | Ext |    | Item | Price |
    +------+-----+    +------+-------+
    | Ada  | 104 |    | Tape | 2.10  |
    +------+-----+    +------+-------+
  `);

  const expected = [
    [
      ["Name", "Ext"],
      ["Ada", "104"],
    ],
    [
      ["Item", "Price"],
      ["Tape", "2.10"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("does not take a framed paragraph for a table", () => {
  const tables = readTables(`
    +------------------------------+
    | Please keep this notice with |
    | your other documents.        |
    +------------------------------+
  `);

  assert.deepEqual(tables, []);
});

test("includes row labels that stand outside the grid", () => {
  const tables = readTables(`
             +-----+-----+
             | Yes | No  |
             +-----+-----+
    Alcona   | 963 | 439 |
             +-----+-----+
    Curtis   | 826 | 349 |
             +-----+-----+
  `);

  const expected = [
    [
      ["", "Yes", "No"],
      ["Alcona", "963", "439"],
      ["Curtis", "826", "349"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("keeps amounts between the same two rulings in separate rows", () => {
  const tables = readTables(`
    +------+----------+--------+
    | Code | Item     | Amount |
    +------+----------+--------+
    | A1   | Chair    | 70.00  |
    +------+----------+--------+
    | B2   | Desk     | 90.00  |
    +------+----------+--------+
    |      | Subtotal | 160.00 |
    |      | Tax      | 24.00  |
    +------+----------+--------+
  `);

  const expected = [
    [
      ["Code", "Item", "Amount"],
      ["A1", "Chair", "70.00"],
      ["B2", "Desk", "90.00"],
      ["", "Subtotal", "160.00"],
      ["", "Tax", "24.00"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("leaves the columns of prose above a title out of the header", () => {
  const [rows] = readTables(`
    removes the marker      posts a draft      estimates the cost
                           Estimated costs
    ---------------------+------------------+-----------------------
                         |                  | Cost on
    Action               | Parts            | operators
    ---------------------+------------------+-----------------------
    Installation         | 20.00            | 6,205
    Revision             | 35.00            | 7,310
    ---------------------+------------------+-----------------------
  `);

  assert.deepEqual(rows[0], ["Action", "Parts", "Cost on operators"]);
});

test("takes no header from a phrase that runs past the frame", () => {
  const [rows] = readTables(`
     Sum           To be paid now
    +-------+-----------+
    | 21%   |    189.00 |
    +-------+-----------+
    | 9%    |     10.90 |
    +-------+-----------+
  `);

  assert.deepEqual(rows[0], ["21%", "189.00"]);
});

test("spans a centred label over the unruled rows of its group", () => {
  const [rows] = readTables(`
    +-------+---------+--------+
    | Group | Route   | Seats  |
    +-------+---------+--------+
    |       | Europe  | 42,097 |
    | East  | Oceania | 13,435 |
    |       | Korea   | 47,126 |
    +-------+---------+--------+
  `);

  assert.deepEqual(
    rows.map(([label]) => label),
    ["Group", "East", null, null],
  );
});

test("continues a grid across a shaded row that hides its vertical rulings", () => {
  const tables = readTables(`
    +--------------+------+------+------+
    | Measure      | Low  | Mean | High |
    +--------------+------+------+------+
    | Share of                          |
    | staff in       71%    72%    74%  |
    | training                          |
    +--------------+------+------+------+
    | Share of     |      |      |      |
    | staff who    | 63%  | 64%  | 66%  |
    | cycle        |      |      |      |
    +--------------+------+------+------+
  `);

  const expected = [
    ["Measure", "Low", "Mean", "High"],
    ["Share of staff in training", "71%", "72%", "74%"],
    ["Share of staff who cycle", "63%", "64%", "66%"],
  ];
  assert.deepEqual(tables, [expected]);
});

test("keeps the wrapped end of a row below a ruled header", () => {
  const [rows] = readTables(`
    +----------------+------+------+
    | Measure        | 2019 | 2020 |
    +----------------+------+------+
    | Calls answered | 4.10 | 4.30 |
    +----------------+------+------+
      Mean score of    4.63   3.99
      all employees
  `);

  assert.deepEqual(rows.at(-1), ["Mean score of all employees", "4.63", "3.99"]);
});
