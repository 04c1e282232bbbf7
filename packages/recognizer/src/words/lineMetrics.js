import { expandBox, getCenterY, getHeight, getWidth } from "../image/box.js";
import { createBoxIndex } from "../image/boxIndex.js";
import { clamp, getQuantile, getWeightedMedian } from "../image/statistics.js";

// In font sizes: the height of capitals, digits and ascenders, and the line box below the baseline.
const ASCENT = 0.75;
const DESCENT = 0.2;
// Rows between the baseline and the x-line cross at least this fraction of the most strokes.
const BODY_STROKE_FRACTION = 0.42;
// Text that is longer than this many font sizes almost always has an ascender.
const MIN_RELIABLE_LENGTH = 5;

/** The baseline and the font size that a group's own ink suggests. */
function measureGroup({ components, box }) {
  const strokeCounts = new Int32Array(getHeight(box));
  for (const { runs } of components) for (const { y } of runs) strokeCounts[y - box.top]++;
  const bodyCount = getQuantile(strokeCounts, 0.8);
  const bottom =
    strokeCounts.findLastIndex((count) => count >= BODY_STROKE_FRACTION * bodyCount) + 1;
  const top = strokeCounts.findIndex((count) => count >= 0.06 * bodyCount);
  return {
    baseline: box.top + bottom,
    fontSize: Math.max((bottom - top) / ASCENT, 0.9 * getHeight(box)),
  };
}

/**
 * Adds `fontSize` and `lineBox` to each group. A dash or a short word does not show its font size,
 * so it takes that of the text around it.
 */
export function addLineMetrics(groups, textHeight) {
  const measuredGroups = groups.map((group) => ({ ...group, ...measureGroup(group) }));
  const references = measuredGroups.filter(
    ({ isDetected, box }) => isDetected && getHeight(box) > 0.4 * textHeight,
  );
  const getTypicalSize = (items) =>
    getWeightedMedian(
      items,
      ({ fontSize }) => fontSize,
      ({ box, fontSize }) => Math.sqrt(getWidth(box) / fontSize),
    );
  const pageSize = getTypicalSize(references) ?? textHeight;
  const findReferences = createBoxIndex(references);

  return measuredGroups.map((group) => {
    const { box } = group;
    const findOthers = (marginY) =>
      findReferences(expandBox(box, 30 * pageSize, marginY)).filter((other) => other !== group);
    const nearbySize =
      getTypicalSize(findOthers(-0.4 * getHeight(box))) ??
      getTypicalSize(findOthers(2 * pageSize)) ??
      pageSize;
    const relativeHeight = getHeight(box) / nearbySize;
    const isShort = getWidth(box) < MIN_RELIABLE_LENGTH * nearbySize;
    const isFlat = getHeight(box) < 0.35 * Math.min(nearbySize, pageSize);
    const fitsNearbySize = isFlat || (isShort && relativeHeight > 0.45 && relativeHeight <= 1.05);
    const fontSize = fitsNearbySize ? nearbySize : group.fontSize;
    const bottom = isFlat
      ? getCenterY(box) + fontSize / 2
      : clamp(
          group.baseline + DESCENT * fontSize,
          box.bottom - 0.05 * fontSize,
          box.top + 1.05 * fontSize + Math.max(0, 0.7 * fontSize - getHeight(box)),
        );
    return { ...group, fontSize, lineBox: { ...box, top: bottom - fontSize, bottom } };
  });
}
