import { createRequire } from "node:module";

import { Resvg } from "@resvg/resvg-js";
import sharp from "sharp";

const require = createRequire(import.meta.url);

const FONT_FILES = ["Sans", "Sans-Bold", "SansMono", "Serif", "Serif-Bold"].map((name) =>
  require.resolve(`dejavu-fonts-ttf/ttf/DejaVu${name}.ttf`),
);
const CELL_PADDING = 10;

/**
 * SVG markup of one line of text with its baseline at `y`.
 *
 * @param {object} [style] `anchor` is "start", "middle" or "end"; `family` is "Sans", "Sans Mono"
 *   or "Serif"; `angle` is in degrees clockwise.
 */
export function drawText(text, x, y, style = {}) {
  const {
    size = 20,
    bold = false,
    color = "#000",
    anchor = "start",
    family = "Sans",
    angle = 0,
  } = style;
  const content = String(text).replaceAll("&", "&amp;").replaceAll("<", "&lt;");
  return `<text transform="translate(${x} ${y}) rotate(${angle})" font-family="DejaVu ${family}"
    font-size="${size}" font-weight="${bold ? 700 : 400}" fill="${color}" text-anchor="${anchor}"
    >${content}</text>`;
}

/** @param {object} [style] `dashes` is an SVG dash array, such as "6 4". */
export function drawLine(startX, startY, endX, endY, style = {}) {
  const { width = 2, color = "#000", dashes = "none" } = style;
  return `<path d="M${startX} ${startY}L${endX} ${endY}" stroke="${color}" stroke-width="${width}"
    stroke-dasharray="${dashes}"/>`;
}

export function drawRectangle(left, top, width, height, color) {
  return `<rect x="${left}" y="${top}" width="${width}" height="${height}" fill="${color}"/>`;
}

/**
 * SVG markup of a table whose first row is a bold header.
 *
 * @param {string[][]} rows
 * @param {object} [layout] `rulings` is "grid", "horizontal" or "none"; `anchors` has one text
 *   anchor per column; `headerFill` and `headerColor` colour the first row; `lineStyle` is as in
 *   `drawLine`.
 */
export function drawTable(rows, layout = {}) {
  const { left = 60, top = 60, rowHeight = 40, size = 20, rulings = "grid", anchors = [] } = layout;
  const {
    columnWidths = rows[0].map(() => 180),
    family,
    headerFill,
    headerColor,
    lineStyle,
  } = layout;
  const edges = [left];
  for (const width of columnWidths) edges.push(edges.at(-1) + width);
  const right = edges.at(-1);
  const getRowTop = (rowIndex) => top + rowIndex * rowHeight;

  const elements = headerFill
    ? [drawRectangle(left, top, right - left, rowHeight, headerFill)]
    : [];
  for (let index = 0; rulings !== "none" && index <= rows.length; index++) {
    elements.push(drawLine(left, getRowTop(index), right, getRowTop(index), lineStyle));
  }
  if (rulings === "grid") {
    elements.push(...edges.map((x) => drawLine(x, top, x, getRowTop(rows.length), lineStyle)));
  }
  rows.forEach((row, rowIndex) => {
    const y = getRowTop(rowIndex) + rowHeight / 2 + 0.36 * size;
    const rowStyle = rowIndex === 0 ? { bold: true, color: headerColor } : {};
    row.forEach((text, columnIndex) => {
      const anchor = anchors[columnIndex] ?? "start";
      const start = edges[columnIndex] + CELL_PADDING;
      const end = edges[columnIndex + 1] - CELL_PADDING;
      const x = { start, middle: (start + end) / 2, end }[anchor];
      elements.push(drawText(text, x, y, { size, family, anchor, ...rowStyle }));
    });
  });
  return elements.join("");
}

/**
 * Renders SVG elements with the bundled DejaVu fonts, so the result is the same on every machine.
 *
 * @param {string[]} elements
 * @returns {Promise<Buffer>} A JPEG.
 */
export function renderPage(elements, { width = 700, height = 400, paper = "#fff" } = {}) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    ${drawRectangle(0, 0, width, height, paper)}${elements.join("")}</svg>`;
  const { pixels } = new Resvg(svg, {
    font: { fontFiles: FONT_FILES, loadSystemFonts: false },
  }).render();
  return sharp(pixels, { raw: { width, height, channels: 4 } })
    .jpeg({ quality: 90 })
    .toBuffer();
}
