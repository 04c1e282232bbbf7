import { getWidth } from "../image/box.js";
import { clipBox } from "../image/raster.js";
import { getCenterlineY, measureRowEnergies } from "./textRegions.js";

// In text heights. Shorter windows follow tighter curves, and are more often misled by descenders.
const WINDOW_WIDTH = 3.5;
// Two windows give a word its own slope, which is all that a sparse table shows of its rows.
const MIN_WINDOW_WIDTH = 0.8;
// Below the baseline, the stroke energy is less than this fraction of its peak.
const BASELINE_ENERGY = 0.35;

function findBaselineY(luma, box) {
  const energies = measureRowEnergies(luma, box);
  const middle = energies.length >> 1;
  const threshold =
    BASELINE_ENERGY * Math.max(...energies.slice(Math.max(0, middle - 1), middle + 2));
  const index = energies.findIndex((energy, row) => row > middle && energy < threshold);
  if (index < 0 || energies[index - 1] < threshold) return null;
  return (
    box.top + index + 0.5 - (threshold - energies[index]) / (energies[index - 1] - energies[index])
  );
}

/**
 * Points on the baseline of a region, to a fraction of a pixel. The detector's core is less exact:
 * ascenders and descenders shift it, and it is level for short words whatever their slope.
 *
 * @param {import("./textRegions.js").TextRegion} region In pixels of `luma`.
 * @returns {import("../image/ridges.js").RidgePoint[]}
 */
export function traceBaseline(region, luma) {
  const { textHeight } = region;
  const left = region.box.left + 0.15 * textHeight;
  const length = getWidth(region.box) / textHeight - 0.3;
  const count = Math.max(length >= 2 * MIN_WINDOW_WIDTH ? 2 : 1, Math.round(length / WINDOW_WIDTH));
  const step = (length * textHeight) / count;
  const points = [];
  for (let index = 0; index < count; index++) {
    const along = left + (index + 0.5) * step;
    const y = getCenterlineY(region, along);
    const box = {
      left: along - step / 2,
      top: y - textHeight / 2,
      right: along + step / 2,
      bottom: y + textHeight / 2,
    };
    const across = findBaselineY(luma, clipBox(box, luma));
    if (across !== null) points.push({ along, across });
  }
  return points;
}
