import { createCanvas } from "@napi-rs/canvas";

import { SUPERSCRIPTS } from "../../src/ocr/alphabet.js";
import { drawInkImage, FONT_SIZE } from "./inkImage.js";

// Drawn as smaller ordinary characters, as word processors do.
const RAISED_CHARACTERS = `${Object.values(SUPERSCRIPTS).join("")}ˢᵗʰⁿʳ`;
const LOWERED_CHARACTERS = "₀₁₂₃₄₅₆₇₈₉";
const RUN_SEPARATOR = new RegExp(`([ ${RAISED_CHARACTERS}${LOWERED_CHARACTERS}])`);
// Glyphs that share a class.
const GLYPH_VARIANTS = { "✓": "✓✔", "✗": "✗✘", "•": "••●", "■": "■▪", "☐": "☐□", "○": "○◦" };

const measuringContext = createCanvas(1, 1).getContext("2d");

/**
 * Typesets `text` with random letter and word spacing.
 *
 * @returns {import("./inkImage.js").InkImage}
 */
export function drawFontLine(random, text, fontList) {
  const letterSpacing = random.getBoolean(0.3) ? FONT_SIZE * random.getFloat(-0.04, 0.08) : 0;
  const spaceScale = random.getBoolean(0.2)
    ? random.getFloat(1.2, 3.5)
    : random.getFloat(0.75, 1.2);
  const smallSize = Math.round(FONT_SIZE * (0.56 + 0.3 * random.getFloat() ** 2));
  const raisedY = -FONT_SIZE * random.getFloat(0.28, 0.45);
  const loweredY = FONT_SIZE * random.getFloat(0.08, 0.22);
  function getOffsetY(part) {
    if (RAISED_CHARACTERS.includes(part)) return raisedY;
    return LOWERED_CHARACTERS.includes(part) ? loweredY : 0;
  }
  const glyphs = [...text]
    .map((glyph) => random.pickItem(GLYPH_VARIANTS[glyph] ?? [glyph]))
    .join("");

  const runs = [];
  let x = 0;
  measuringContext.letterSpacing = `${letterSpacing}px`;
  for (const part of glyphs.split(RUN_SEPARATOR).filter(Boolean)) {
    const y = getOffsetY(part);
    const font = `${y === 0 ? FONT_SIZE : smallSize}px ${fontList}`;
    const runText = y === 0 ? part : part.normalize("NFKC");
    runs.push({ text: runText, font, x, y });
    measuringContext.font = font;
    const { width } = measuringContext.measureText(runText);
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
