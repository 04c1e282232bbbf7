import { isParsed } from "./terms.js";

/** Running sums differ by less than this where the printed numbers add up. */
const MATCH_TOLERANCE = 1e-4;

function measureRun({ terms }, start, runningSums) {
  const before = runningSums[start];
  const after = runningSums.at(-1);
  const run = { start, numberCount: 0, exactCount: 0, error: 0 };
  for (let index = 0; index < after.length; index += 1) {
    if (!isParsed(terms[index])) continue;
    const difference = Math.abs(after[index] - before[index] - terms[index].value);
    run.numberCount += 1;
    run.error += difference;
    if (difference < MATCH_TOLERANCE) run.exactCount += 1;
  }
  return run;
}

/**
 * The lines that no total has covered yet. A total replaces its addends, so a grand total finds
 * the subtotals and never their items. With running sums, comparing a line with a run of lines
 * takes the same time however long the run is.
 *
 * @param {number} termCount The length of each line.
 */
export function createOpenLines(termCount) {
  const lines = [];
  const runningSums = [Array(termCount).fill(0)];
  const sectionStarts = [];

  return {
    addLine(line, startsSection) {
      if (startsSection) sectionStarts.push(lines.length);
      runningSums.push(
        runningSums.at(-1).map((sum, index) => sum + (line.terms[index]?.value ?? 0)),
      );
      lines.push(line);
    },

    removeLastLines(count) {
      lines.length -= count;
      runningSums.length -= count;
      while (sectionStarts.at(-1) >= lines.length) sectionStarts.pop();
    },

    listLinesFrom: (start) => lines.slice(start),

    /**
     * Compares `line` with the runs that start at one of the last `sectionCount` sections, or at
     * the first line. Returns `{start, numberCount, exactCount, error}` for each, shortest first.
     */
    measureRuns(line, sectionCount) {
      if (lines.length === 0) return [];
      const starts = sectionStarts.slice(-sectionCount).reverse();
      if (starts.at(-1) !== 0) starts.push(0);
      return starts.map((start) => measureRun(line, start, runningSums));
    },
  };
}
