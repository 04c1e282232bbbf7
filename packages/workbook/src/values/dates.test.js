import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { PROPERTY_OPTIONS } from "../testing/workbooks.js";
import { listDateReadings } from "./dates.js";
import { formatValue } from "./numberFormats.js";

function listIsoDates(text) {
  return listDateReadings(text).map(({ value }) => formatValue(value, "yyyy-mm-dd"));
}

const DATES = [
  ["2025-02-03", "2025-02-03"],
  ["03.08.25", "2025-08-03"],
  ["3. 8. 2025", "2025-08-03"],
  ["25/03/2026", "2026-03-25"],
  ["6/30/2011", "2011-06-30"],
  ["13/02/71", "1971-02-13"],
  ["02-Jan-25", "2025-01-02"],
  ["03 SEP 2025", "2025-09-03"],
  ["Sept. 5, 2025", "2025-09-05"],
  ["21st March 2025", "2025-03-21"],
  ["3rd of March 2025", "2025-03-03"],
  ["Jan 2025", "2025-01-01"],
  ["4. März 2025", "2025-03-04"],
  ["1er février 2025", "2025-02-01"],
  ["12 juil. 2025", "2025-07-12"],
  ["12 de enero de 2025", "2025-01-12"],
  ["3 maggio 2024", "2024-05-03"],
  ["5 de março de 2025", "2025-03-05"],
  ["Montag, 03.03.2025", "2025-03-03"],
  ["Fri 03/04/2026", "2026-04-03"],
];
for (const [text, expected] of DATES) {
  test(`reads ${text} as ${expected}`, () => {
    assert.deepEqual(listIsoDates(text), [expected]);
  });
}

for (const text of [
  "25/03/26",
  "3.8.2025",
  "02-Jan-25",
  "September 5, 2025",
  "4. März 2025",
  "Mon 3 Mar 2025",
  "Mo, 03.03.2025",
  "lun 3 mar 2025",
  "06:03",
  "9:30 PM",
  "14h30",
  "14 h 30",
  "14.30 Uhr",
  "7:45 h",
  "9 AM",
  "37:30",
  "168:00",
  "1:02:03",
  "2025-03-04 14:05",
]) {
  test(`displays ${text} as printed`, () => {
    const [{ value, format }] = listDateReadings(text);
    assert.equal(formatValue(value, format), text);
  });
}

for (const text of [
  "9-5",
  "3/4",
  "2012–13",
  "Jan-25",
  "31/02/2025",
  "12 May 1850",
  "Tue 3 Mar 2025",
  "Room 2025",
  "3:1",
  "13:00 PM",
  "4711-03-12",
  "7.50 h",
  "8 h",
  "Otto 2024",
  "5 jui 2025",
]) {
  test(`does not read ${text} as a date or a time`, () => {
    assert.deepEqual(listDateReadings(text), []);
  });
}

test("displays an abbreviation with an accent in its own language", () => {
  assert.match(listDateReadings("4. Mär. 2025")[0].format, /^\[\$-407\]/);
});

test("gives both readings of 03/04/26", () => {
  assert.deepEqual(listIsoDates("03/04/26"), ["2026-04-03", "2026-03-04"]);
});

test("reads 12:00 a.m. as midnight", () => {
  assert.equal(listDateReadings("12:00 a.m.")[0].value, 0);
});

for (const text of ["9 pm", "9.00 p.m.", "21 Uhr", "21.00 Uhr", "21 h 00"]) {
  test(`reads ${text} as 21:00`, () => {
    assert.equal(listDateReadings(text)[0].value, 0.875);
  });
}

test("gives the same serial number in every time zone", () => {
  const serials = ["Pacific/Kiritimati", "Pacific/Pago_Pago", "UTC"].map((timeZone) => {
    process.env.TZ = timeZone;
    return listDateReadings("2026-03-04")[0].value;
  });
  assert.deepEqual(serials, [46085, 46085, 46085]);
});

test("reads any long date as Intl prints it in the six languages", () => {
  const dates = fc.date({
    min: new Date("1950-01-01"),
    max: new Date("2099-12-31"),
    noInvalidDate: true,
  });
  const locales = fc.constantFrom("en-US", "en-GB", "de", "fr", "es", "it", "pt");
  fc.assert(
    fc.property(
      dates,
      locales,
      fc.constantFrom("medium", "long", "full"),
      (date, locale, dateStyle) => {
        const text = date.toLocaleDateString(locale, { dateStyle, timeZone: "UTC" });
        assert.deepEqual(listIsoDates(text), [date.toISOString().slice(0, 10)], text);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
