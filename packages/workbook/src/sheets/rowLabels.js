// Values that the label of their row decides, after their columns have been parsed.
import { isCodeColumn, PARENTHESIZED_NUMBER } from "../values/codes.js";
import { applyDateContext, findDateContext } from "../values/dateContext.js";

function keepAsText(entry) {
  return { ...entry, reading: undefined, flagReason: undefined };
}

/** In a form of two columns, the label of a value such as a postcode is beside it. */
function applyFormLabel(entry, label) {
  const { text, reading } = entry;
  if (!reading) return entry;
  if (isCodeColumn(label, [text])) return keepAsText(entry);
  return { ...entry, reading: applyDateContext(reading, findDateContext(label, [text])) };
}

/**
 * A table of estimates prints each standard error in parentheses, in an unlabelled row below its
 * estimate. Accounts also have negative amounts in labelled rows.
 */
function listStandardErrors(entries, getLabel) {
  const candidates = entries.filter(({ text }) => PARENTHESIZED_NUMBER.test(text));
  const rows = [...new Set(candidates.map(({ row }) => row))];
  const isBelowEstimate = (row) => getLabel(row) === "" && getLabel(row - 1) !== "";
  return rows.length > 1 && rows.every(isBelowEstimate) ? candidates : [];
}

/**
 * @param {import("./createSheet.js").SheetEntry[][]} columns The body of a table.
 * @returns {import("./createSheet.js").SheetEntry[]}
 */
export function applyRowLabels(columns) {
  const labelByRow = new Map(columns[0].map(({ row, text }) => [row, text]));
  const getLabel = (row) => labelByRow.get(row) ?? "";
  const standardErrors = new Set(listStandardErrors(columns.flat(), getLabel));
  return columns.flat().map((entry) => {
    if (standardErrors.has(entry)) return keepAsText(entry);
    const isFormValue = columns.length === 2 && entry.column === 1;
    return isFormValue ? applyFormLabel(entry, getLabel(entry.row)) : entry;
  });
}
