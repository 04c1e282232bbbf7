import { countBodyLines } from "./bodyLines.js";
import { countLeadingLines } from "./leadingLines.js";
import { countReceiptHeadLines } from "./receiptHead.js";
import { countTrailingLines } from "./trailingLines.js";

/**
 * Extends `lines` downward over the rows that continue them.
 *
 * @param {import("../layout/lines.js").Line[]} lines At least one has two phrases.
 * @param {import("../layout/lines.js").Line[]} linesBelow From top to bottom.
 */
function growDownward(lines, linesBelow) {
  return [...lines, ...linesBelow.slice(0, countBodyLines(lines, lines.at(-1), linesBelow))];
}

/** Extends the lines of a grid over the rows below it, with the wrapped lines of the last one. */
export function growBelowGrid(lines, linesBelow, page) {
  const run = growDownward(lines, linesBelow);
  if (run.length === lines.length) return run;
  const candidates = linesBelow.slice(run.length - lines.length);
  return [...run, ...candidates.slice(0, countTrailingLines(run, candidates, page))];
}

/** Extends `seedLines`, a run within `lines`, to the whole table with its header. */
export function growTable(seedLines, lines, page) {
  const listAbove = (run) => lines.slice(0, lines.indexOf(run[0])).reverse();
  const listBelow = (run) => lines.slice(lines.indexOf(run.at(-1)) + 1);
  const prependLines = (run, count) => [...listAbove(run).slice(0, count).reverse(), ...run];

  let run = growDownward(seedLines, listBelow(seedLines));
  run = prependLines(run, countBodyLines(run, run[0], listAbove(run)));
  run = [...run, ...listBelow(run).slice(0, countTrailingLines(run, listBelow(run), page))];
  run = prependLines(run, countLeadingLines(run, listAbove(run), page));
  return run.slice(countReceiptHeadLines(run));
}
