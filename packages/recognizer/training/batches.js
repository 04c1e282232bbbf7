import { DILATIONS } from "../src/ocr/outputLayerGraph.js";

// Masked frames between the lines of a batch, so that no block sees a frame of another line.
const GAP_FRAME_COUNT = Math.max(...DILATIONS);

/**
 * Packs samples end to end into batches of about `targetFrameCount` frames.
 *
 * @returns {{frameCount: number, lines: {sample: object, start: number, end: number}[]}[]}
 */
export function createBatches(samples, targetFrameCount) {
  const batches = [];
  for (const sample of samples) {
    if (batches.length === 0 || batches.at(-1).frameCount >= targetFrameCount) {
      batches.push({ frameCount: 0, lines: [] });
    }
    const batch = batches.at(-1);
    batch.lines.push({
      sample,
      start: batch.frameCount,
      end: batch.frameCount + sample.frameCount,
    });
    batch.frameCount += sample.frameCount + GAP_FRAME_COUNT;
  }
  return batches;
}

/** Returns a view of one line's rows in a batch's array, which has `rowLength` values per frame. */
export function getLineRows(values, { start, end }, rowLength) {
  return values.subarray(start * rowLength, end * rowLength);
}
