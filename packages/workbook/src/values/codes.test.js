import assert from "node:assert/strict";
import { test } from "node:test";

import { buildColumn, listValues } from "../testing/workbooks.js";

const CODE_COLUMNS = [
  ["postcodes beside one with a leading zero", "Town", ["01067", "10115"]],
  ["postcodes under their header", "ZIP", ["98052", "10001"]],
  ["phone numbers that look like thousands", "Teléfono", ["612 345 678", "699 111 222"]],
  ["barcodes", "X", ["4006381333931", "5012345678900"]],
  ["sort codes that look like dates", "Sort code", ["20-11-45", "12-03-19"]],
  ["section numbers in sequence", "X", ["1.8", "1.9", "1.10", "1.11"]],
  ["section numbers of several levels", "X", ["1", "1.1", "1.1.1", "1.1.10", "1.2"]],
  ["section numbers under their header", "Section", ["1.10", "4.2"]],
  ["item numbers", "Pos.", ["1.1", "1.2", "2.1"]],
  ["percentages in parentheses", "(%)", ["(4.7)", "(5.9)"]],
  ["shares in parentheses", "%", ["(30.0)", "(70.0)"]],
  ["references to notes", "Note", ["(3)", "(7)"]],
  ["Italian postcodes", "CAP", ["20121", "10121"]],
  ["Portuguese phone numbers", "Telemóvel", ["912 345 678", "939 111 222"]],
  ["phone numbers beside an extension", "Phone", ["612 345 678", "699 111 222", "ext 12"]],
  ["identity numbers that look like thousands", "DNI", ["12.345.678"]],
  ["French invoice numbers", "N° de facture", ["12.345"]],
  ["versions under their header", "Versione", ["1.10", "2.4.10"]],
  ["versions that look like dates", "Installed", ["1.2.10", "2.4.1", "10.1.12"]],
  ["item numbers that look like dates", "Pos.", ["01.01.10", "01.01.20", "01.02.10"]],
  ["item numbers in steps of ten", "Nº", ["1.10", "1.20", "2.10"]],
  ["open age classes", "Age", ["5-", "15-", "65+"]],
  ["open periods", "Term", ["2019–"]],
  ["IP addresses", "Host", ["192.168.100.200", "192.168.1.1"]],
  ["grades of which half look like dates", "NPK", ["10-10-10", "20-20-20", "5-10-10", "15-15-15"]],
  ["scores under their header", "Tore", ["45:23", "20:41"]],
  ["scales beside one that is no time", "X", ["1:25", "1:50", "1:100"]],
  ["dates without a year", "Datum", ["12.03", "10.10"]],
  ["months with a year", "Monat", ["10.2025", "11.2025"]],
  ["times with a full stop", "Abfahrt", ["8.05", "12.45"]],
  ["times beside one with a leading zero", "Bus 12", ["09.40", "10.15", "11.05"]],
  ["article numbers that look like thousands", "Artikel", ["100.200", "100.210"]],
  ["account numbers that look like dates", "X", ["1.1.01", "1.1.02", "1.2.01"]],
  ["footnote marks", "X", ["(2)", "(1)", "(2)"]],
  ["years in parentheses", "Source", ["(2019)", "(2021)"]],
  ["classes that are open at the start", "Age", ["-5", "5-14", "15-"]],
  ["numbers with a decimal apostrophe", "Peso", ["1'250", "0'750"]],
  ["dilutions", "Titer", ["1:20", "1:40"]],
];
for (const [kind, header, texts] of CODE_COLUMNS) {
  test(`keeps ${kind} as text`, () => {
    assert.deepEqual(listValues(buildColumn(header, texts)), texts);
  });
}

const NUMBER_COLUMNS = [
  ["ascending prices", "Price", ["1.10", "1.20", "1.90"], [1.1, 1.2, 1.9]],
  ["the answers of a survey", "No", ["12.5", "45.5"], [12.5, 45.5]],
  ["telephone costs", "Telephone", ["1097", "586"], [1097, 586]],
  ["losses that are all in parentheses", "Result", ["(120)", "(45)"], [-120, -45]],
  ["counts of which one has a leading zero", "Count", ["5", "120", "07"], [5, 120, "07"]],
  ["debits with a trailing minus", "Amount", ["120-", "45-"], [-120, -45]],
  ["extended prices", "Ext", ["1,200", "900"], [1200, 900]],
  ["the revenue from mobile phones", "Mobile revenue", ["1.200.000"], [1200000]],
  ["a stock of caps", "Cap", ["15", "120"], [15, 120]],
  ["measurements", "Data", ["12.03", "10.45"], [12.03, 10.45]],
  ["line numbers", "Item No.", ["1", "2"], [1, 2]],
  ["ascending forces", "N", ["1", "1.5", "2.5"], [1, 1.5, 2.5]],
  ["decimal hours", "Time", ["1.25", "7.50"], [1.25, 7.5]],
  ["balances of different lengths", "Konto", ["1.200", "950"], [1200, 950]],
  ["equal payments that look like years", "Rent", ["(2000)", "(2000)"], [-2000, -2000]],
];
for (const [kind, header, texts, expected] of NUMBER_COLUMNS) {
  test(`reads ${kind} as numbers`, () => {
    assert.deepEqual(listValues(buildColumn(header, texts)), expected);
  });
}

test("does not take the first days of years for account numbers", () => {
  assert.deepEqual(listValues(buildColumn("Gültig ab", ["1.1.24", "1.1.25"])), [45292, 45658]);
});
