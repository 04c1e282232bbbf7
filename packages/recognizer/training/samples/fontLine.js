import { createCanvas } from "@napi-rs/canvas";

import { SUPERSCRIPTS } from "../../src/ocr/alphabet.js";
import { drawInkImage, FONT_SIZE } from "./inkImage.js";

const SUPERSCRIPT_BASES = new Map(Object.entries(SUPERSCRIPTS).map((entry) => entry.toReversed()));
const RUN_SEPARATOR = new RegExp(`([ ${[...SUPERSCRIPT_BASES.keys()].join("")}])`);
// Glyphs that share a class.
const GLYPH_VARIANTS = { "✓": "✓✔", "✗": "✗✘", "•": "••●", "■": "■▪", "☐": "☐□", "○": "○◦" };

const measuringContext = createCanvas(1, 1).getContext("2d");

/**
 * Typesets `text` with random letter and word spacing.
 *
 * @returns {import("./inkImage.js").InkImage}
 */
export function drawFontLine(random, text, fontList) {
  const letterSpacing = random.getBoolean(0.3) ? FONT_SIZE * random.getFloat(-0.035, 0.06) : 0;
  const spaceScale = random.getBoolean(0.2) ? random.getFloat(1.2, 3.5) : random.getFloat(0.9, 1.2);
  const superscriptSize = Math.round(FONT_SIZE * random.getFloat(0.56, 0.72));
  const superscriptY = -FONT_SIZE * random.getFloat(0.28, 0.45);
  const glyphs = [...text]
    .map((glyph) => random.pickItem(GLYPH_VARIANTS[glyph] ?? [glyph]))
    .join("");

  const runs = [];
  let x = 0;
  measuringContext.letterSpacing = `${letterSpacing}px`;
  for (const part of glyphs.split(RUN_SEPARATOR).filter(Boolean)) {
    const base = SUPERSCRIPT_BASES.get(part);
    const font = `${base ? superscriptSize : FONT_SIZE}px ${fontList}`;
    runs.push({ text: base ?? part, font, x, y: base ? superscriptY : 0 });
    measuringContext.font = font;
    const { width } = measuringContext.measureText(base ?? part);
    x += part === " " ? width * spaceScale + Math.abs(letterSpacing) : width;
  }

  return drawInkImage(x, (context) => {
    context.letterSpacing = `${letterSpacing}px`;
    for (const run of runs.filter((candidate) => candidate.text !== " ")) {
      context.font = run.font;
      context.fillText(run.text, run.x, run.y);
    }
  });
}
