import { getCorners } from "../image/box.js";
import { isLowConfidence } from "../ocr/index.js";

const roundFraction = (fraction) => Math.round(fraction * 1e4) / 1e4;

export function mapCorners(box, content) {
  return getCorners(box).map(([x, y]) => content.mapToSource(x, y).map(roundFraction));
}

function getFlag(reading) {
  const hasUnreadInk = reading.words.some(({ text }) => text === "");
  if (reading.text === "") return hasUnreadInk || reading.confidence === 0 ? "unreadable" : null;
  return hasUnreadInk || isLowConfidence(reading) ? "low_confidence" : null;
}

/** @returns {import("@quadrille/workbook").RecognizedText} */
export function createRecognizedText(reading, style, content) {
  return {
    text: reading.text,
    flag: getFlag(reading),
    corners: mapCorners(reading.box, content),
    style: reading.lineCount > 1 ? { wrap: true, ...style } : style,
  };
}
