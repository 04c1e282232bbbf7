import { getCorners } from "../image/box.js";
import { joinLines } from "../layout/lines.js";
import { isLowConfidence } from "../ocr/index.js";

export function mapCorners(box, content) {
  const roundFraction = (fraction) => Math.round(fraction * 1e4) / 1e4;
  return getCorners(box).map(([x, y]) => content.mapToSource(x, y).map(roundFraction));
}

function getFlag(words) {
  if (words.length > 0 && words.every(({ text }) => text === "")) return "unreadable";
  return words.some((word) => word.text === "" || isLowConfidence(word)) ? "low_confidence" : null;
}

/** @returns {import("@quadrille/workbook").RecognizedText} */
export function createRecognizedText({ lines, words, box }, style, content) {
  return {
    text: joinLines(lines),
    flag: getFlag(words),
    corners: mapCorners(box, content),
    style: lines.length > 1 ? { ...style, wrap: true } : style,
  };
}
