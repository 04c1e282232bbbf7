import { getHeight, getWidth } from "../image/box.js";
import { getSum } from "../image/statistics.js";
import { createCropper } from "./crops.js";
import { findInkComponents } from "./ink.js";
import { removeNoise } from "./noise.js";
import { readSegment } from "./reading.js";
import { findSegments } from "./segments.js";

// A page with more of its text in another script is refused. With less, that text is flagged.
const MAX_UNSUPPORTED_FRACTION = 0.5;
// In text heights. A drawing of this height may be a scrawl in a cell, which must not pass as blank.
const MAX_SCRAWL_HEIGHT = 4;

function assertSupportedScript(segments) {
  const getLength = (items) => getSum(items.map(({ box }) => getWidth(box)));
  const fraction =
    getLength(segments.filter((segment) => segment.isUnsupportedScript)) / getLength(segments);
  if (fraction > MAX_UNSUPPORTED_FRACTION) {
    const error = new Error(
      `${Math.round(100 * fraction)}% of the text is not in the Latin script.`,
    );
    throw Object.assign(error, { code: "unsupported_script" });
  }
}

function createUnreadableSegment({ box }) {
  const words = [{ text: "", confidence: 0, isHandwritten: true, box }];
  return { box, lineBox: box, isDetected: false, words };
}

/**
 * Reads all ink of a page that is not a ruling.
 *
 * @param {import("../rectification/index.js").RectifiedPage} page
 * @param {ReturnType<import("../rulings/index.js").extractRulings>} extraction
 * @returns {Promise<{words: import("../pageContent.js").Word[],
 *   drawings: import("../pageContent.js").Box[]}>} `drawings` is the ink that is too large for text.
 * @throws {Error} With `code` "unsupported_script".
 */
export async function readWords(page, extraction, ocr) {
  const { textGray, rulings } = extraction;
  const { segments, drawings } = findSegments(findInkComponents(textGray), page, extraction);
  const components = [...segments.flatMap((segment) => segment.components), ...drawings];
  const cropSegment = createCropper(textGray, components);
  const readSegments = [];
  for (const segment of segments) {
    readSegments.push({ ...segment, ...(await readSegment(segment, cropSegment, ocr)) });
  }
  assertSupportedScript(readSegments.filter(({ isDetected }) => isDetected));

  const scrawls = drawings
    .filter(({ box }) => Math.min(getWidth(box), getHeight(box)) > page.textHeight / 2)
    .filter(({ box }) => getHeight(box) < MAX_SCRAWL_HEIGHT * page.textHeight)
    .map(createUnreadableSegment);
  const words = removeNoise([...readSegments, ...scrawls], page, rulings).flatMap(
    (segment, segmentIndex) =>
      segment.words.map((word) => ({ ...word, segmentIndex, isDetected: segment.isDetected })),
  );
  return { words, drawings: drawings.map(({ box }) => box) };
}
