/** @import { Corners, Image } from "./index.js" */
import { computeConfidence } from "./confidence.js";
import { findEdgePoints } from "./edges.js";
import { normalizeCorners, startAtTopLeft } from "./geometry.js";
import { findLines } from "./lines.js";
import { createPlanes } from "./planes.js";
import { findQuadrilaterals } from "./quadrilaterals.js";

/** Long side in pixels of a live frame: the smallest that still finds nearly every page. */
export const LIVE_LONG_SIDE = 160;

/** Long side in pixels to which a larger image is reduced. */
export const DETECTION_LONG_SIDE = 240;

/** More lines and candidates find a page in more clutter, and take longer. */
const LIVE_SEARCH = { lineCount: 24, candidateCount: 6 };
const FULL_SEARCH = { lineCount: 40, candidateCount: 40 };

/** Higher keeps more photos whole; lower risks a crop that cuts off a part of the page. */
const MIN_CONFIDENCE = 0.5;

/**
 * Finds the outline of a page. An image of at most `LIVE_LONG_SIDE` gets a shorter search.
 * @param {Image} image Of any size.
 * @returns {{corners: Corners, confidence: number} | null} `confidence` is from 0.5 to 1. The result
 *   is null if no whole page is in view, as in a scan: the caller then keeps the whole image.
 */
export function detectPageCorners(image) {
  const isLiveFrame = Math.max(image.width, image.height) <= LIVE_LONG_SIDE;
  const { lineCount, candidateCount } = isLiveFrame ? LIVE_SEARCH : FULL_SEARCH;
  const planes = createPlanes(image, DETECTION_LONG_SIDE);
  const lines = findLines(findEdgePoints(planes), planes, lineCount);

  let best = null;
  for (const quadrilateral of findQuadrilaterals(lines, planes, candidateCount)) {
    const confidence = computeConfidence(planes, quadrilateral);
    if (confidence > (best?.confidence ?? MIN_CONFIDENCE)) {
      best = {
        corners: normalizeCorners(startAtTopLeft(quadrilateral.points), planes),
        confidence,
      };
    }
  }
  return best;
}
