import { containsPoint, getCenterY, getCorners, getOverlapX, getOverlapY } from "../image/box.js";
import { sortBy } from "../image/statistics.js";
import { getRulingBox } from "../rulings/lines.js";
import { findAlignedTables, findRuledTables, joinContinuedTables } from "../tables/index.js";
import { findMisreadDividers } from "./dividers.js";
import { groupLines, listWords, selectWords } from "./lines.js";
import { groupTextRows } from "./paragraphs.js";
import { excludeItems, groupConsecutive } from "./sequences.js";
import { measureSpaceWidth } from "./spaces.js";
import { findTextBlocks } from "./textBlocks.js";
import { splitZones } from "./zones.js";

function selectRulings({ rulings }, axis, figureBoxes) {
  const dividers = rulings[axis].filter(({ kind }) => kind === "stroke" || kind === "fill_edge");
  const figureRulings = figureBoxes.flatMap((box) =>
    dividers.filter((ruling) =>
      getCorners(getRulingBox(ruling, axis)).every((corner) => containsPoint(box, corner)),
    ),
  );
  return excludeItems(dividers, figureRulings);
}

/**
 * Keeps the words and the rulings that can be part of a table or of the text.
 *
 * @returns {import("./lines.js").Page}
 */
function createPage(content, figureBoxes) {
  const figureWords = figureBoxes.flatMap((box) => selectWords(content.words, box));
  return {
    spaceWidth: measureSpaceWidth(content.words),
    ...content,
    words: excludeItems(content.words, [...findMisreadDividers(content), ...figureWords]),
    rulings: {
      horizontal: selectRulings(content, "horizontal", figureBoxes),
      vertical: selectRulings(content, "vertical", figureBoxes),
    },
  };
}

/** From top to bottom; elements that stand side by side, from left to right. */
function sortElements(elements) {
  const isBeside = (first, second) =>
    getOverlapY(first.box, second.box) > 0 && getOverlapX(first.box, second.box) < 0;
  return groupConsecutive(
    sortBy(elements, ({ box }) => box.top),
    (element, group) => group.every((other) => isBeside(element, other)),
  ).flatMap((group) => sortBy(group, ({ box }) => box.left));
}

/** Groups words into rows of text, and orders them among the tables and figures. */
function arrangeText(words, floats, page) {
  const lines = groupLines(words, page);
  const textBlocks = findTextBlocks(lines, page);
  const blockWords = new Set(listWords(textBlocks));
  const blocks = [...floats, ...textBlocks];
  const hasBlockBetween = (upper, lower) =>
    blocks.some(({ box }) => box.top > getCenterY(upper.box) && box.bottom < getCenterY(lower.box));
  const runs = groupConsecutive(
    lines.filter((line) => !blockWords.has(line.words[0])),
    (line, run) => !hasBlockBetween(run.at(-1), line),
  );
  return sortElements([...blocks, ...runs.flatMap(groupTextRows)]).flatMap((element) =>
    textBlocks.includes(element) ? element.rows : element,
  );
}

/** Text that runs up or down a side margin belongs to none of the lines beside it. */
function isMarginText({ words }, { isTurned, box }) {
  if (!isTurned) return false;
  const uprightBoxes = words.filter((word) => !word.isTurned).map((word) => word.box);
  return (
    uprightBoxes.every(({ left }) => left > box.right) ||
    uprightBoxes.every(({ right }) => right < box.left)
  );
}

function analyzeZone(zone, page) {
  const figures = zone.floats.filter(({ type }) => type === "figure");
  const tableParts = [
    ...excludeItems(zone.floats, figures),
    ...findAlignedTables(zone.words, page),
  ];
  const tables = joinContinuedTables(
    tableParts,
    excludeItems(zone.words, listWords(tableParts)),
    page,
  );
  return arrangeText(excludeItems(zone.words, listWords(tables)), [...figures, ...tables], page);
}

/**
 * Assigns every word of a page to a table, a figure or a row of text.
 *
 * @param {import("../pageContent.js").PageContent} content
 * @param {import("../pageContent.js").Box[]} figureBoxes
 * @returns {Array<import("../tables/index.js").Table | import("./paragraphs.js").TextRow |
 *   {type: "figure", box: import("../pageContent.js").Box}>} In reading order.
 */
export function analyzeLayout(content, figureBoxes) {
  const page = createPage(content, figureBoxes);
  const figures = figureBoxes.map((box) => ({ type: "figure", box }));
  const ruledTables = findRuledTables(page.words, page);
  const otherWords = excludeItems(page.words, listWords(ruledTables));
  const marginWords = otherWords.filter(isMarginText.bind(null, page));
  return [
    ...splitZones(excludeItems(otherWords, marginWords), [...ruledTables, ...figures], page),
    ...marginWords.map((word) => ({ words: [word], floats: [] })),
  ].flatMap((zone) => analyzeZone(zone, page));
}
