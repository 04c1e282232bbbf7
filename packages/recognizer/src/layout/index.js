import { containsPoint, getCenter, getCenterY, getOverlapX, getOverlapY } from "../image/box.js";
import { findAlignedTables } from "../tables/alignedTables.js";
import { joinContinuedTables } from "../tables/continuation.js";
import { findRuledTables } from "../tables/ruledTables.js";
import { findMisreadDividers } from "./dividers.js";
import { groupLines, listWords, measureSpaceWidth } from "./lines.js";
import { groupTextRows } from "./paragraphs.js";
import { excludeItems, groupConsecutive, sortBy } from "./sequences.js";
import { splitZones } from "./zones.js";

/** @returns {import("./lines.js").Page} */
function createPage(content) {
  const isStructural = ({ kind }) => kind === "stroke" || kind === "fill_edge";
  const { horizontal, vertical } = content.rulings;
  return {
    ...content,
    rulings: {
      horizontal: horizontal.filter(isStructural),
      vertical: vertical.filter(isStructural),
    },
    spaceWidth: measureSpaceWidth(content.words),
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
  const floats = [...figures, ...tables];
  const lines = groupLines(excludeItems(zone.words, listWords(tables)), page);
  const hasFloatBetween = (upper, lower) =>
    floats.some(({ box }) => box.top > getCenterY(upper.box) && box.bottom < getCenterY(lower.box));
  const runs = groupConsecutive(lines, (line, run) => !hasFloatBetween(run.at(-1), line));
  return sortElements([...floats, ...runs.flatMap(groupTextRows)]);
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
  const page = createPage(content);
  const figures = figureBoxes.map((box) => ({ type: "figure", box }));
  const words = excludeItems(page.words, findMisreadDividers(page)).filter(
    (word) => !figureBoxes.some((box) => containsPoint(box, getCenter(word.box))),
  );
  const ruledTables = findRuledTables(words, page);
  const otherWords = excludeItems(words, listWords(ruledTables));
  return splitZones(otherWords, [...ruledTables, ...figures], page).flatMap((zone) =>
    analyzeZone(zone, page),
  );
}
