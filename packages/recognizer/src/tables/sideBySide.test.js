import assert from "node:assert/strict";
import { test } from "node:test";

import { readTables } from "../layout/testing/textPage.js";

test("separates side-by-side tables that have their own rulings", () => {
  const tables = readTables(`
    Tea      Price      Cake     Price
    --------------      --------------
    Green    2.10       Lemon    3.40
    Black    1.90       Plum     3.80
  `);

  const expected = [
    [
      ["Tea", "Price"],
      ["Green", "2.10"],
      ["Black", "1.90"],
    ],
    [
      ["Cake", "Price"],
      ["Lemon", "3.40"],
      ["Plum", "3.80"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("separates side-by-side tables that have their own titles", () => {
  const tables = readTables(`
    Lunch               Dinner
    Fish pie   9.50     Lamb shank   17.00
    Omelette   7.20     Sea bass     19.50
    Soup       4.80     Risotto      12.40
  `);

  const expected = [
    [
      ["Fish pie", "9.50"],
      ["Omelette", "7.20"],
      ["Soup", "4.80"],
    ],
    [
      ["Lamb shank", "17.00"],
      ["Sea bass", "19.50"],
      ["Risotto", "12.40"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("keeps one table in which labels follow values", () => {
  const tables = readTables(`
    Name     Age    City     Salary
    Ada      36     Leeds    4,100
    Boris    41     Porto    3,850
  `);

  const expected = [
    [
      ["Name", "Age", "City", "Salary"],
      ["Ada", "36", "Leeds", "4,100"],
      ["Boris", "41", "Porto", "3,850"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("separates a table from the list beside it", () => {
  const tables = readTables(`
    Country    Rate     • Costs exceed the budget because
    Hungary    49.3       of the prices for steel
    Austria    63.7     • Inspect the site before the
    Spain      16.1       work on it begins
    Malta      37.8     • Train all new employees in
    Italy      24.5       their first four weeks
  `);

  const expected = [
    [
      ["Country", "Rate"],
      ["Hungary", "49.3"],
      ["Austria", "63.7"],
      ["Spain", "16.1"],
      ["Malta", "37.8"],
      ["Italy", "24.5"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("keeps a column of wrapped remarks in its table", () => {
  const tables = readTables(`
    Country    Rate     Remark on the rate
    Hungary    49.3     Costs exceed the budget because
                        of the prices for steel
    Austria    63.7     Inspected on the site
    Spain      16.1     Estimated by the office
    Malta      37.8     Revised in the spring
  `);

  const expected = [
    [
      ["Country", "Rate", "Remark on the rate"],
      ["Hungary", "49.3", "Costs exceed the budget because of the prices for steel"],
      ["Austria", "63.7", "Inspected on the site"],
      ["Spain", "16.1", "Estimated by the office"],
      ["Malta", "37.8", "Revised in the spring"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("leaves a caption beside the rulings of its table out of it", () => {
  const [rows] = readTables(`
    Table 4 All of
                       ------------------------
    the runs, in       Run    Acidity   Removal
                       ------------------------
    their order        1      8.0       84.90
                       2      6.5       89.31
                       3      6.0       90.71
                       4      4.5       91.09
                       ------------------------
  `);

  assert.deepEqual(rows[1], ["1", "8.0", "84.90"]);
});
