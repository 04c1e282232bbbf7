import { toByteArray } from "base64-js";
import writeExcelFile from "write-excel-file/universal-single-thread";

import { sumValues } from "../arrays.js";
import { DEFAULT_FONT_SIZE } from "../model.js";
import { normalStyleFeature } from "./normalStyleFeature.js";

/** Every platform has Arial or a font with its metrics, on which the column widths rely. */
const FONT_FAMILY = "Arial";
const TEXT_FORMAT = "@";
/** Text that a spreadsheet program would turn into a formula, a number or a date when edited. */
const CONVERTIBLE_TEXT = /^(?:[-=+@].|0\d|\d{16}|\d+[-/]\d+$)/;
/**
 * write-excel-file stores each key as the id of a built-in format, which displays by region:
 * "(1.50)" as "-1.50" and "9:30" as "09:30" in the UK. The value is an equivalent custom format.
 */
const CUSTOM_FORMATS = {
  "#,##0.00;(#,##0.00)": "#,##0.00;\\(#,##0.00\\)",
  "h:mm": "h:mm;@",
  "h:mm:ss": "h:mm:ss;@",
  "h:mm AM/PM": "[$-409]h:mm AM/PM",
  "h:mm:ss AM/PM": "[$-409]h:mm:ss AM/PM",
};
/** Marks ink that could not be read, which would otherwise look like an empty cell. */
const UNREADABLE_STYLE = { backgroundColor: "#ffe9b8" };
/** At 72 dots per inch, the size of an image is given in points. */
const POINTS_PER_INCH = 72;
/** A higher frozen header, in points, would leave a small window no room to scroll. */
const MAX_FROZEN_HEIGHT = 200;

function convertStyle({ bold, fontSize, color, fill, align, indent, wrap, borders = [] }, sheet) {
  const properties = {
    fontWeight: bold ? "bold" : undefined,
    fontSize,
    textColor: color,
    backgroundColor: fill,
    align,
    indent,
    alignVertical: sheet.kind === "text" ? "top" : "center",
    wrap,
  };
  for (const side of borders) properties[`${side}BorderStyle`] = "thin";
  return Object.fromEntries(Object.entries(properties).filter(([, value]) => value !== undefined));
}

function convertRows(sheet) {
  const defaultStyle = convertStyle({}, sheet);
  const styles = sheet.styles.map((style) => convertStyle(style, sheet));
  const rows = sheet.rows.map((cells, row) =>
    cells.map(({ v, lowConf, format, formula, styleIndex }, column) => {
      const mustStayText =
        typeof v === "string" && (sheet.notations[column].isCode || CONVERTIBLE_TEXT.test(v));
      return {
        value: v,
        type: typeof v === "number" ? Number : String,
        format: mustStayText ? TEXT_FORMAT : (CUSTOM_FORMATS[format] ?? format),
        formula,
        height: sheet.rowHeights[row],
        ...(styles[styleIndex] ?? defaultStyle),
        ...(v === null && lowConf && UNREADABLE_STYLE),
      };
    }),
  );
  for (const { row, column, rowSpan, columnSpan } of sheet.merges) {
    const anchor = { ...rows[row][column], rowSpan, columnSpan };
    for (const cells of rows.slice(row, row + rowSpan))
      cells.fill(null, column, column + columnSpan);
    rows[row][column] = anchor;
  }
  return rows;
}

function convertFigure({ row, width, height, jpegBase64 }, index) {
  return {
    content: toByteArray(jpegBase64),
    contentType: "image/jpeg",
    width,
    height,
    dpi: POINTS_PER_INCH,
    anchor: { row: row + 1, column: 1 },
    title: `Figure ${index + 1}`,
  };
}

function convertSheet(sheet) {
  const headerHeight = sumValues(sheet.rowHeights.slice(0, sheet.headerRowCount));
  return {
    sheet: sheet.name,
    data: convertRows(sheet),
    columns: sheet.columnWidths.map((width) => ({ width })),
    stickyRowsCount: headerHeight <= MAX_FROZEN_HEIGHT ? sheet.headerRowCount : 0,
    showGridLines: sheet.kind === "table",
    images: sheet.figures.length > 0 ? sheet.figures.map(convertFigure) : undefined,
  };
}

/**
 * @param {import("../model.js").Workbook} workbook Must have at least one sheet.
 * @returns {Promise<Uint8Array>} The XLSX file.
 */
export async function writeXlsx(workbook) {
  if (workbook.sheets.length === 0) {
    throw new RangeError("workbook.sheets is empty; an XLSX file needs at least one sheet");
  }
  const options = {
    fontFamily: FONT_FAMILY,
    fontSize: DEFAULT_FONT_SIZE,
    features: [normalStyleFeature],
  };
  const file = writeExcelFile(workbook.sheets.map(convertSheet), options);
  return new Uint8Array(await file.toArrayBuffer());
}
