import assert from "node:assert/strict";
import { test } from "node:test";

import { readTables } from "../layout/testing/textPage.js";

test("joins a description that wraps below its row", () => {
  const tables = readTables(`
    Date     Details                   Amount
    03/09    CARD PAYMENT TO RAILWAY   145.84
             TICKETS ONLINE
    04/09    SALARY                    951.33
    05/09    RENT                      700.00
  `);

  const expected = [
    [
      ["Date", "Details", "Amount"],
      ["03/09", "CARD PAYMENT TO RAILWAY TICKETS ONLINE", "145.84"],
      ["04/09", "SALARY", "951.33"],
      ["05/09", "RENT", "700.00"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("joins a label that wraps above its values", () => {
  const tables = readTables(`
    Measure                  Value
    ------------------------------
    Median income            49.4
    Years of potential life
    lost before retirement   7.1
    Mean index               0.8
  `);

  const expected = [
    [
      ["Measure", "Value"],
      ["Median income", "49.4"],
      ["Years of potential life lost before retirement", "7.1"],
      ["Mean index", "0.8"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("joins a price to the item on the line above it", () => {
  const tables = readTables(`
    Rye bread                3.20
    Extra virgin olive oil
                             8.95
    Soap                     1.10
  `);

  const expected = [
    [
      ["Rye bread", "3.20"],
      ["Extra virgin olive oil", "8.95"],
      ["Soap", "1.10"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("keeps the rows of a table without numbers apart", () => {
  const tables = readTables(`
    Name     Team       City
    Ada      Sales      Leeds
    Boris    Support    Porto
    Clara    Finance    Lyon
  `);

  const expected = [
    [
      ["Name", "Team", "City"],
      ["Ada", "Sales", "Leeds"],
      ["Boris", "Support", "Porto"],
      ["Clara", "Finance", "Lyon"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("keeps the upper line of a centred first row out of the header", () => {
  const tables = readTables(`
    Qty   Description    Total

          Cable ties
    14                   26.05 ^
          Black nylon          ^

    10    Copper pipe    61.12

    3     Masking tape   18.81
  `);

  const expected = [
    [
      ["Qty", "Description", "Total"],
      ["14", "Cable ties Black nylon", "26.05"],
      ["10", "Copper pipe", "61.12"],
      ["3", "Masking tape", "18.81"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("keeps a debit apart from the credit below its second line", () => {
  const tables = readTables(`
    Date     Details               Debit     Credit
    03/09    CARD PAYMENT TO       145.84
             city water services
             Transfer from savings           951.33
    04/09    RENT                  700.00
    05/09    GROCER                 63.18
    06/09    REFUND                           24.99
  `);

  const expected = [
    [
      ["Date", "Details", "Debit", "Credit"],
      ["03/09", "CARD PAYMENT TO city water services", "145.84", ""],
      ["", "Transfer from savings", "", "951.33"],
      ["04/09", "RENT", "700.00", ""],
      ["05/09", "GROCER", "63.18", ""],
      ["06/09", "REFUND", "", "24.99"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("spans a centred section label over its own row", () => {
  const tables = readTables(`
    Region    Coal      Gas      Oil     Wind
    -----------------------------------------
                  Annual sum
    North    4,594    8,853    1,727    3,985
    South    5,675    4,137    2,028    4,884
  `);

  const expected = [
    [
      ["Region", "Coal", "Gas", "Oil", "Wind"],
      ["Annual sum", null, null, null, null],
      ["North", "4,594", "8,853", "1,727", "3,985"],
      ["South", "5,675", "4,137", "2,028", "4,884"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("joins a description to the bold item above it", () => {
  const tables = readTables(`
    *Soup            4.80

    *Salmon         18.50
    With potatoes

    *Risotto        12.40
    With herbs
  `);

  const expected = [
    [
      ["Soup", "4.80"],
      ["Salmon With potatoes", "18.50"],
      ["Risotto With herbs", "12.40"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("keeps the items of a list in one cell", () => {
  const tables = readTables(`
    Area       Measures                  Budget
    Safety     • Weekly drill            64,543
               • New signs
    Funding    • Review the contracts    48,185
    Energy     • Annual report           12,300
  `);

  const expected = [
    [
      ["Area", "Measures", "Budget"],
      ["Safety", "• Weekly drill • New signs", "64,543"],
      ["Funding", "• Review the contracts", "48,185"],
      ["Energy", "• Annual report", "12,300"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("joins a description to a bold name above it although all lines are evenly spaced", () => {
  const tables = readTables(`
    *Roof *and *gutter *repairs     640.00
    Two workers
    *Call-out                        45.00
    *Travel                          18.50
  `);

  const expected = [
    [
      ["Roof and gutter repairs Two workers", "640.00"],
      ["Call-out", "45.00"],
      ["Travel", "18.50"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("keeps the rows of one-word cells apart between the rulings of their group", () => {
  const [table] = readTables(`
    +-----------+-----------+
    | English   | German    |
    +-----------+-----------+
    | Monday    | Montag    |
    | Tuesday   | Dienstag  |
    | Wednesday | Mittwoch  |
    | Friday    | Freitag   |
    | Saturday  | Samstag   |
    | Sunday    | Sonntag   |
    +-----------+-----------+
    | Summer    | Sommer    |
    | Autumn    | Herbst    |
    +-----------+-----------+
  `);

  assert.equal(table.length, 9);
});

test("keeps a price out of the description that runs below it", () => {
  const [rows] = readTables(`
    Service       Price    Amount
    -----------------------------
    Rental        86.55    173.10
    with unlimited use
    -----------------------------
    Navigation     5.04     10.08
    -----------------------------
    Insurance     23.10     46.20
    -----------------------------
  `);

  assert.deepEqual(rows[1], ["Rental", "86.55", "173.10"]);
});

test("starts a row where cells resume below the last line of a long one", () => {
  const [rows] = readTables(`
    Patient   Dose   Reactions     Outcome

    Ames      Low    Fever, aches  Stable
                     in the joints
                     and a rash,
    Bell      Low    Negative      Stable

    Cole      High   Negative      Better

    Dunn      High   Negative      Worse
  `);

  assert.deepEqual(
    rows.map(([name]) => name),
    ["Patient", "Ames", "Bell", "Cole", "Dunn"],
  );
});
