import {
  appendToTitle,
  createDefaultTitle,
  createTitleMatcher,
  createUniqueName,
  normalizeTitle,
} from "./titles";

test("names a scan after its local date and time", () => {
  expect(createDefaultTitle(new Date(2026, 2, 12, 14, 5))).toBe("Scan 12 Mar 14:05");
});

test("puts a pasted title on one line", () => {
  expect(normalizeTitle("  March\r\n\tinvoices\u0000 ")).toBe("March invoices");
});

test("cuts a title at 80 code points without splitting one", () => {
  expect(normalizeTitle("📄".repeat(81))).toBe("📄".repeat(80));
});

test("shortens a title to make room for a suffix", () => {
  expect(appendToTitle("a".repeat(80), " – page 2")).toBe(`${"a".repeat(71)} – page 2`);
});

test("numbers a name that exists in any case", () => {
  expect(createUniqueName("Scan", ["scan", "Scan (2)"])).toBe("Scan (3)");
});

test("matches every word of a query in any order, case and accent", () => {
  const titles = ["Café receipts, March", "Café menu", "March (1+1)"];

  expect(titles.filter(createTitleMatcher(" march CAFE"))).toEqual(["Café receipts, March"]);
});

test("matches the punctuation of a query literally", () => {
  expect(["March (1+1)", "March 11"].filter(createTitleMatcher("(1+"))).toEqual(["March (1+1)"]);
});
