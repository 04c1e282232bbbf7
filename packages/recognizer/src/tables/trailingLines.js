import { getLineGap } from "../layout/lines.js";
import { listPairs } from "../layout/sequences.js";
import { startsInLowerCase } from "../layout/tokens.js";
import { classifyLine, compareLine, createRowModel, getExcessGap } from "./rowModel.js";
import { hasFullRulingBetween } from "./rulingCoverage.js";

/** Whether the rows above have lines with the indent of `line`, and its gap to `previous`. */
function resemblesWrappedLine(line, previous, bodyLines, { textHeight, rowGap }) {
  const isSimilar = (first, second) => Math.abs(first - second) < 0.3 * textHeight;
  const gap = getLineGap(previous, line);
  return (
    gap < rowGap - 0.25 * textHeight &&
    listPairs(bodyLines).some(
      ([upper, lower]) =>
        lower.phrases.length === 1 &&
        isSimilar(lower.box.left, line.box.left) &&
        isSimilar(getLineGap(upper, lower), gap),
    )
  );
}

/** Counts the lines below the last row that continue one of its cells. */
export function countTrailingLines(bodyLines, candidates, page) {
  const model = createRowModel(bodyLines);
  const endIndex = candidates.findIndex((line, index) => {
    const previous = candidates[index - 1] ?? bodyLines.at(-1);
    const next = candidates[index + 1]?.box ?? { top: page.height, bottom: page.height };
    const kind = classifyLine(line, model);
    if (hasFullRulingBetween(previous.box, line.box, model.box, page)) return true;
    if (kind === "header") {
      return (
        getExcessGap(previous, line, model) > 0.3 ||
        compareLine(line, model).alignedCount < line.phrases.length
      );
    }
    if (
      (kind === "partial" || kind === "note") &&
      resemblesWrappedLine(line, previous, bodyLines, model)
    )
      return false;
    if (kind !== "partial" || getLineGap(previous, line) > 0.7 * model.textHeight) return true;
    const isIndented = line.box.left > model.box.left + 0.5 * model.textHeight;
    const isEnclosed = hasFullRulingBetween(line.box, next, model.box, page);
    const isTighterThanRows = getLineGap(previous, line) < model.rowGap - 0.25 * model.textHeight;
    return !(isIndented || isEnclosed || isTighterThanRows || startsInLowerCase(line.text));
  });
  return endIndex < 0 ? candidates.length : endIndex;
}
