import sharp from "sharp";

import { drawText, renderPage } from "../../testing/renderPage.js";
import { LINE_HEIGHT } from "../lineViews.js";

const FONT_SIZE = 30;

async function renderCrop(element, width) {
  const jpeg = await renderPage([element], { width, height: LINE_HEIGHT });
  const data = new Uint8Array(await sharp(jpeg).grayscale().raw().toBuffer());
  return { data, width, height: LINE_HEIGHT, channels: 1 };
}

/** Renders `text` as a line crop. `style` is as in `drawText`. */
export function renderLine(text, { width = 20 * text.length + 24, ...style } = {}) {
  return renderCrop(drawText(text, 8, 35, { size: FONT_SIZE, ...style }), width);
}

/** Renders pen strokes, given as SVG path data, as a line crop. */
export function renderStrokes(strokes, width) {
  return renderCrop(
    `<path d="${strokes.join("")}" fill="none" stroke="#333" stroke-width="2.2" stroke-linecap="round"/>`,
    width,
  );
}
