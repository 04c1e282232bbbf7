import sharp from "sharp";

import { drawText, renderPage } from "../../testing/renderPage.js";
import { LINE_HEIGHT } from "../networks.js";

const FONT_SIZE = 30;

/** Renders `text` as a line crop. `style` is as in `drawText`. */
export async function renderLine(text, { width = 20 * text.length + 24, ...style } = {}) {
  const jpeg = await renderPage([drawText(text, 8, 35, { size: FONT_SIZE, ...style })], {
    width,
    height: LINE_HEIGHT,
  });
  const data = new Uint8Array(await sharp(jpeg).grayscale().raw().toBuffer());
  return { data, width, height: LINE_HEIGHT, channels: 1 };
}
