import * as fc from "fast-check";
import { createXlsxFileNames } from "./fileNames";

test.each([
  ["Scan 12 Mar 14:05", "Scan 12 Mar 14-05.xlsx"],
  ["Überweisung 請求書 50% #2", "Überweisung 請求書 50% #2.xlsx"],
  ["../Q1/Q2 [final]", "-Q1-Q2 (final).xlsx"],
  ["budget.XLSX", "budget.xlsx"],
  ["...", "Spreadsheet.xlsx"],
])("names the file of title %s", (title, expected) => {
  expect(createXlsxFileNames([title])).toEqual([expected]);
});

test("gives equal titles distinct file names", () => {
  expect(createXlsxFileNames(["a/b", "A:B"])).toEqual(["a-b.xlsx", "A-B (2).xlsx"]);
});

test("any title gives a visible file name within 255 bytes", () => {
  const titleArbitrary = fc.string({ unit: "grapheme", minLength: 1, maxLength: 80, size: "max" });

  const property = fc.property(titleArbitrary, (title) => {
    const [, fileName] = createXlsxFileNames([title, title]);
    expect(fileName).toMatch(/^[^.][^\\/:*?"<>|[\]^]*\.xlsx$/);
    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });
  fc.assert(property, { seed: 1 });
});
