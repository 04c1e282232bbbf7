import { replaceFlags } from "../cells.js";
import { createCellValue } from "../values/readings.js";
import { fitDimensions, needsWrapping } from "./dimensions.js";

/**
 * A recognized cell at its position on a sheet, with the result of `parseColumn` for it.
 *
 * @typedef {import("../recognizedPage.js").RecognizedCell & {
 *   pageIndex?: number,
 *   reading?: import("../values/readings.js").Reading,
 *   flagReason?: string,
 * }} SheetEntry
 */

/** Four decimals locate a corner to a quarter of a pixel on the largest page. */
const CORNER_SCALE = 10_000;

function roundCorners(corners) {
  return corners.map((corner) =>
    corner.map((value) => Math.round(value * CORNER_SCALE) / CORNER_SCALE),
  );
}

/** Returns the style of `entry` without the properties that have their default value. */
function createStyle({ text, style, reading }) {
  const wrap = !reading && (style.wrap || needsWrapping(text, style));
  return Object.fromEntries(
    Object.entries({ ...style, wrap }).filter(([, value]) => value && value.length !== 0),
  );
}

function createCell({ text, reading, flag, flagReason, pageIndex, corners }) {
  const flags = [flag, flagReason].filter(Boolean).map((reason) => ({ reason }));
  const cell = replaceFlags(createCellValue(text, reading), flags);
  if (corners) cell.source = { pageIndex, corners: roundCorners(corners) };
  return cell;
}

/**
 * @param {Omit<import("../model.js").Sheet, "rows" | "merges" | "styles">} properties Its widths
 *   and heights are minimums, which grow to fit the text.
 * @param {SheetEntry[]} entries
 * @returns {import("../model.js").Sheet}
 */
export function createSheet(properties, entries) {
  const rows = properties.rowHeights.map(() =>
    properties.columnWidths.map(() => ({ v: null, lowConf: false })),
  );
  const styles = [];
  const styleIndexByKey = new Map([["{}", undefined]]);
  for (const entry of entries) {
    const style = createStyle(entry);
    const key = JSON.stringify(style);
    if (!styleIndexByKey.has(key)) styleIndexByKey.set(key, styles.push(style) - 1);
    const cell = createCell(entry);
    const styleIndex = styleIndexByKey.get(key);
    if (styleIndex !== undefined) cell.styleIndex = styleIndex;
    rows[entry.row][entry.column] = cell;
  }
  const merges = entries
    .filter(({ rowSpan, columnSpan }) => rowSpan > 1 || columnSpan > 1)
    .map(({ row, column, rowSpan, columnSpan }) => ({ row, column, rowSpan, columnSpan }));
  return fitDimensions({ ...properties, rows, merges, styles }, entries);
}
