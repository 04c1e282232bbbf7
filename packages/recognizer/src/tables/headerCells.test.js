import assert from "node:assert/strict";
import { test } from "node:test";

import { readTables } from "../layout/testing/textPage.js";

test("joins the lines of a wrapped header", () => {
  const tables = readTables(`
              Initial    Final
    Sample    weight     weight
    A         24.5       38.3
    B         102.5      160.3
  `);

  const expected = [
    [
      ["Sample", "Initial weight", "Final weight"],
      ["A", "24.5", "38.3"],
      ["B", "102.5", "160.3"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("spans a header over the columns that its ruling covers", () => {
  const tables = readTables(`
              Public           Private
              -------------    -------------
    Region    Lower   Upper    Day     Board
    ----------------------------------------
    North     12.5    14.0     4.7     1.2
    South     11.9    13.2     4.1     1.3
  `);

  const expected = [
    [
      ["Region", "Public", null, "Private", null],
      [null, "Lower", "Upper", "Day", "Board"],
      ["North", "12.5", "14.0", "4.7", "1.2"],
      ["South", "11.9", "13.2", "4.1", "1.3"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("spans a header over each repetition of the headers below it", () => {
  const tables = readTables(`
              Men              Women
    Region    Count   Share    Count   Share
    North     125     14.0     147     16.2
    South     119     13.2     141     15.3
  `);

  const expected = [
    [
      ["Region", "Men", null, "Women", null],
      [null, "Count", "Share", "Count", "Share"],
      ["North", "125", "14.0", "147", "16.2"],
      ["South", "119", "13.2", "141", "15.3"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("spans a header over the columns on which it is centred", () => {
  const tables = readTables(`
                         Price by quantity
    Product         Single    Dozen    Hundred
    Hinge           22.25     17.25    15.80
    Bracket         21.99     19.00    12.00
  `);

  const expected = [
    [
      ["Product", "Price by quantity", null, null],
      [null, "Single", "Dozen", "Hundred"],
      ["Hinge", "22.25", "17.25", "15.80"],
      ["Bracket", "21.99", "19.00", "12.00"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("spans a header that lies between the short headers below it", () => {
  const tables = readTables(`
                  Mean pay
    Factor      A          B
    Age      120.515    130.250
    Union    101.125    111.875
  `);

  const expected = [
    [
      ["Factor", "Mean pay", null],
      [null, "A", "B"],
      ["Age", "120.515", "130.250"],
      ["Union", "101.125", "111.875"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("centres a header on wide headers over short numbers", () => {
  const tables = readTables(`
                       Private
    State    Pupils enrolled    Change
    Ohio                  41        12
    Utah                  17        25
  `);

  const expected = [
    [
      ["State", "Private", null],
      [null, "Pupils enrolled", "Change"],
      ["Ohio", "41", "12"],
      ["Utah", "17", "25"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("takes dates and units of thousands for a header", () => {
  const tables = readTables(`
              31/12/2024    31/12/2023
    Asset           £000          £000
    Land          24,865        21,897
    Stock          7,907         7,684
  `);

  const expected = [
    [
      ["Asset", "31/12/2024 £000", "31/12/2023 £000"],
      ["Land", "24,865", "21,897"],
      ["Stock", "7,907", "7,684"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("keeps spanning headers whose rulings meet", () => {
  const tables = readTables(`
             Output                 Trade
         -----------------------------------------
    Id   Coal      Lignite     Imports     Exports
    ----------------------------------------------
    A    4,262     6,595       3,810       1,264
    B    6,423     1,443       4,707       5,434
  `);

  const expected = [
    [
      ["Id", "Output", null, "Trade", null],
      [null, "Coal", "Lignite", "Imports", "Exports"],
      ["A", "4,262", "6,595", "3,810", "1,264"],
      ["B", "6,423", "1,443", "4,707", "5,434"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("ends a bold header above rows of words", () => {
  const tables = readTables(`
    *Name     *Shift     *Hours

    Ada       Off        None

    Boris     Late       7.5

    Clara     Early      8.0

    David     Night      9.5
  `);

  const expected = [
    [
      ["Name", "Shift", "Hours"],
      ["Ada", "Off", "None"],
      ["Boris", "Late", "7.5"],
      ["Clara", "Early", "8.0"],
      ["David", "Night", "9.5"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("takes bold labels that look like values as part of the header", () => {
  const [rows] = readTables(`
    +--------+------------------------------------+
    |        | *Schooling                         |
    |        +-----------+-----------+------------+
    | *State | *Reading  |           |            |
    |        | *only     | *1-4 *yrs | *5-8 *yrs  |
    +--------+-----------+-----------+------------+
    | Kerala | 0.5       | 25.3      | 20.1       |
    +--------+-----------+-----------+------------+
    | Orissa | 1.0       | 10.4      | 25.7       |
    +--------+-----------+-----------+------------+
    | Punjab | 2.1       | 12.6      | 19.2       |
    +--------+-----------+-----------+------------+
  `);

  assert.deepEqual(rows[1], [null, "Reading only", "1-4 yrs", "5-8 yrs"]);
});

test("adds a header in a grid to the unruled body below it", () => {
  const [rows] = readTables(`
    +--------+-----------------------+--------+
    | Payee  |         Dates         | Amount |
    |        +-----------+-----------+        |
    |        | Start     | End       |        |
    +--------+-----------+-----------+--------+

      Bain                             446.87
      Smith    03/04/19    03/06/19    920.68
      Kishi    03/10/19    05/15/19    907.96
  `);

  assert.deepEqual(rows.slice(0, 2), [
    ["Payee", "Dates", null, "Amount"],
    [null, "Start", "End", null],
  ]);
});

test("keeps a header whose last line has only two wrapped labels", () => {
  const [rows] = readTables(`
    ------------------------------------------------------
    Inhibitor   Slope    Potential   Current   Corrosion
    dose                                       rate
    ------------------------------------------------------

    2           1.9460   0.8276      0.0002    1.5054
    4           0.0163   0.8825      0.0001    0.9476
    6           0.3233   0.8027      0.0003    0.4318
  `);

  assert.deepEqual(rows[0], ["Inhibitor dose", "Slope", "Potential", "Current", "Corrosion rate"]);
});

test("keeps the header above a long first section label", () => {
  const [rows] = readTables(`
    -------------------------------------
    Dose     Median     Lowest    Highest
    -------------------------------------
    Mean level in plasma
    3 g      922        501       1550
    4 g      1060       573       1790
    6 g      1290       692       2180
  `);

  assert.deepEqual(
    rows.map(([label]) => label),
    ["Dose", "Mean level in plasma", "3 g", "4 g", "6 g"],
  );
});

test("keeps a unit in parentheses whole across two columns", () => {
  const [rows] = readTables(`
    Region     North    South
               -----    -----
                  (In millions)
    Sales      6,043    1,988
    Costs      2,839    1,204
  `);

  assert.deepEqual(rows[1], [null, "(In millions)", null]);
});

test("keeps a header line of dates and years out of the body", () => {
  const [[header]] = readTables(`
                                  January 29,
    Notes      July 30, 2023             2023
    Short              1,250            1,250
    Long               1,000            2,000
  `);

  assert.deepEqual(header, ["Notes", "July 30, 2023", "January 29, 2023"]);
});

test("joins the two lines of a spanning header that is aligned right", () => {
  const [[header]] = readTables(`
                Three Months Ended     Nine Months Ended
                         March 31,             March 31,
    ----------------------------------------------------
                  2023        2022       2023       2022
    Sales       15,588      17,366     47,846     54,776
    Costs        3,941       4,584     13,933     14,707
  `);

  const expected = ["", "Three Months Ended March 31,", null, "Nine Months Ended March 31,", null];
  assert.deepEqual(header, expected);
});
