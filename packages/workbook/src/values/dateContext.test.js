import assert from "node:assert/strict";
import { test } from "node:test";

import { buildColumn, listValues } from "../testing/workbooks.js";
import { formatValue } from "./numberFormats.js";

const TODAY = new Date("2026-03-04");

function formatColumn(header, texts, format) {
  return buildColumn(header, texts).map((cell) => formatValue(cell.v, format ?? cell.format));
}

for (const header of [
  "Date of birth",
  "Geburtsdatum",
  "Né le",
  "Fecha de nacimiento",
  "Data di nascita",
  "Nascimento",
]) {
  test(`puts two-digit years under ${header} in the past`, (t) => {
    t.mock.timers.enable({ apis: ["Date"], now: TODAY });
    const years = formatColumn(header, ["13/02/49", "14/06/51", "15/01/09"], "yyyy");
    assert.deepEqual(years, ["1949", "1951", "2009"]);
  });
}

test("leaves an expected date of birth in the future", (t) => {
  t.mock.timers.enable({ apis: ["Date"], now: TODAY });
  assert.deepEqual(formatColumn("Date of birth", ["15/09/26"], "yyyy"), ["2026"]);
});

test("keeps a run of two-digit years as text rather than split it between centuries", () => {
  const texts = ["15/02/45", "15/06/49", "15/11/52"];
  assert.deepEqual(listValues(buildColumn("X", texts)), texts);
});

test("keeps a maturity in the year 54 as text rather than put it in 1954", () => {
  assert.deepEqual(listValues(buildColumn("Maturity", ["15/02/54"])), ["15/02/54"]);
});

test("reads 58:12 beside 1:02:03 as minutes and seconds", () => {
  assert.deepEqual(formatColumn("Time", ["58:12", "1:02:03"], "[h]:mm:ss"), ["0:58:12", "1:02:03"]);
});

test("displays minutes and seconds as printed", () => {
  const texts = ["4:05", "04:05", "58:12"];
  assert.deepEqual(formatColumn("Pace", texts), texts);
});

test("reads 9:30 beside 1:02:03 as a time of day", () => {
  assert.deepEqual(formatColumn("X", ["9:30", "1:02:03"], "[h]:mm:ss"), ["9:30:00", "1:02:03"]);
});
