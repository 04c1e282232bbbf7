import assert from "node:assert/strict";
import { test } from "node:test";

import { readTables } from "../layout/testing/textPage.js";

test("separates a borderless table from the prose around it", () => {
  const tables = readTables(`
    The fees for the coming year are listed in the table below.

    Term      Fee
    Autumn    210.00
    Spring    185.50

    Please speak to the office before the start of the term.
  `);

  const expected = [
    [
      ["Term", "Fee"],
      ["Autumn", "210.00"],
      ["Spring", "185.50"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("keeps section labels and blank lines inside one table", () => {
  const tables = readTables(`
    Account         Budget
    Operations
    Cleaning        1,200
    Postage           340

    Administration
    Telephone         560
  `);

  const expected = [
    [
      ["Account", "Budget"],
      ["Operations", ""],
      ["Cleaning", "1,200"],
      ["Postage", "340"],
      ["Administration", ""],
      ["Telephone", "560"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("starts a new table at a second header", () => {
  const tables = readTables(`
    Earnings      Amount
    Basic pay     2,508.00
    Overtime      185.63

    Deductions    Amount
    Income tax    353.20
    Pension       140.68
  `);

  const expected = [
    [
      ["Earnings", "Amount"],
      ["Basic pay", "2,508.00"],
      ["Overtime", "185.63"],
    ],
    [
      ["Deductions", "Amount"],
      ["Income tax", "353.20"],
      ["Pension", "140.68"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("joins a part without a header to the table above it", () => {
  const tables = readTables(`
    County     Cases
    Lake       16
    Luce       5



    Macomb     253
    Mason      27
    Monroe     59
  `);

  const expected = [
    [
      ["County", "Cases"],
      ["Lake", "16"],
      ["Luce", "5"],
      ["Macomb", "253"],
      ["Mason", "27"],
      ["Monroe", "59"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("leaves the date and time of a receipt out of its items", () => {
  const tables = readTables(`
    12/03/2025     14:22

    Rye bread       3.20
    Olive oil       8.95
    Total          12.15
  `);

  const expected = [
    [
      ["Rye bread", "3.20"],
      ["Olive oil", "8.95"],
      ["Total", "12.15"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("does not extend a header into the ruled table above it", () => {
  const tables = readTables(`
    Item     Price
    --------------
    Tea      2.10
    --------------
    Coffee   2.60
    --------------

    Cakes

    Item     Price
    --------------
    Lemon    3.40
    --------------
    Plum     3.80
    --------------
    Carrot   3.10
    --------------
  `);

  const expected = [
    [
      ["Item", "Price"],
      ["Tea", "2.10"],
      ["Coffee", "2.60"],
    ],
    [
      ["Item", "Price"],
      ["Lemon", "3.40"],
      ["Plum", "3.80"],
      ["Carrot", "3.10"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("keeps properties with numbers and with words in one table", () => {
  const tables = readTables(`
    Speed        2,800 rpm
    Origin       Poland
    Weight       4.2 kg
    Housing      Cast aluminium
    Power        1,400 W
  `);

  const expected = [
    [
      ["Speed", "2,800 rpm"],
      ["Origin", "Poland"],
      ["Weight", "4.2 kg"],
      ["Housing", "Cast aluminium"],
      ["Power", "1,400 W"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("keeps the unused numbered rows of a form", () => {
  const tables = readTables(`
    No.   Name     Time
    1     Ada      09:05
    2     Boris    09:12
    3
    4
  `);

  const expected = [
    [
      ["No.", "Name", "Time"],
      ["1", "Ada", "09:05"],
      ["2", "Boris", "09:12"],
      ["3", "", ""],
      ["4", "", ""],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("starts a new table at a bold header with other columns", () => {
  const tables = readTables(`
    Product    Code                 Stock
    Soup       P506                 44
    Pie        P660                 27
    Tea        P813                 225

    *Day       *Opens    *Closes
    Monday     09:00     17:30
    Friday     09:00     16:00
  `);

  const expected = [
    [
      ["Product", "Code", "Stock"],
      ["Soup", "P506", "44"],
      ["Pie", "P660", "27"],
      ["Tea", "P813", "225"],
    ],
    [
      ["Day", "Opens", "Closes"],
      ["Monday", "09:00", "17:30"],
      ["Friday", "09:00", "16:00"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("continues a table below the note of an item", () => {
  const [rows] = readTables(`
    Item         Count    Rate    Amount
    Repairing       12   10.00    120.00
    Note: fan
    Cleaning         5    1.50      7.50
  `);

  assert.deepEqual(rows.at(-1), ["Cleaning", "5", "1.50", "7.50"]);
});

test("keeps the last lines of an item that are like those of the items above", () => {
  const [rows] = readTables(`
    Item         Count    Rate    Amount
    Repairing       12   10.00    120.00
    Note: fan

    Cleaning         5    1.50      7.50
    Note: case
  `);

  assert.match(rows.at(-1)[0], /Note: case$/);
});

test("continues a table at the next item after a wide gap", () => {
  const [rows] = readTables(`
    Pos   Service     Count    Price    Amount
    1     Hotel           2    79.44    158.88
          Two nights



    2     Breakfast       1    11.76     11.76
  `);

  assert.deepEqual(rows.at(-1), ["2", "Breakfast", "1", "11.76", "11.76"]);
});

test("keeps a total's label apart where the line above it runs only under the values", () => {
  const [rows] = readTables(`
    Item        2021      2022      2023      2024
    Gains      26.00     93.00     14.00     33.00
    Fees       28.00     19.00      7.00     11.00
              ------------------------------------
    Total      54.00    112.00     21.00     44.00^
  `);

  assert.deepEqual(
    rows.map(([label]) => label),
    ["Item", "Gains", "Fees", "Total"],
  );
});

test("leaves a running footer with its page number out of the table", () => {
  const [rows] = readTables(`
    Item             2022      2023      2024
    Basic           4,182     4,100     4,168
    Diluted         4,196     4,100     4,120


    See the notes.
    Report                                  4
  `);

  assert.equal(rows.at(-1)[0], "Diluted");
});

test("keeps a last item whose price is on the next line", () => {
  const [rows] = readTables(`
    Samosas              4,90
    Lamb curry          15,90
    Draught beer
                         4,50
  `);

  assert.deepEqual(rows.at(-1), ["Draught beer", "4,50"]);
});

test("keeps rows of negative amounts apart where the ruling between them has faded", () => {
  const [rows] = readTables(`
    Item             2022      2023
    -------------------------------
    Dividends       (368)     (363)
    -------------------------------
    Withheld        (152)     (190)
    Repurchased     (192)     (229)
    -------------------------------
    Income            241       250
    -------------------------------
    Balance           433       127
  `);

  assert.deepEqual(rows[2], ["Withheld", "(152)", "(190)"]);
});

test("finds the rows below a caption that lines up with them", () => {
  const [rows] = readTables(`
    Table 12            2024   2025
    Lager               3,30   6,60
    Lemonade            4,30   4,30
  `);

  assert.deepEqual(rows.at(-1), ["Lemonade", "4,30", "4,30"]);
});

test("continues a table of words after a cell of many lines", () => {
  const [rows] = readTables(`
    ---------------------------------
    Measure       Satisfaction
    ---------------------------------
    Source        Customer survey
    ---------------------------------
    Definition    The mean of scores
${"                  from each office\n".repeat(10)}    ---------------------------------
    Limits        None known
  `);

  assert.deepEqual(rows.at(-1), ["Limits", "None known"]);
});

test("keeps a section label right below the header out of it", () => {
  const [rows] = readTables(`
    Region        2022      2023
    Revenue:

    Europe       6,043     1,988

    Taiwan       2,839     1,204
  `);

  assert.deepEqual(rows[1], ["Revenue:", "", ""]);
});
