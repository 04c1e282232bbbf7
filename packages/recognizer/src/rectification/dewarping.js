import { getBoundingBox, getCenter, getCorners, scaleBox, expandBox } from "../image/box.js";
import { getRasterBox } from "../image/raster.js";
import { getAxisLayout } from "../image/ridges.js";
import { getQuantile } from "../image/statistics.js";
import { createBoxView, scaleView, tabulateView } from "../image/views.js";
import { warpMask, warpRaster } from "../image/warp.js";
import { traceBaseline } from "./baselines.js";
import { getLoss, refitField, ZERO_FIELD } from "./displacementField.js";
import { findColumnGuides, findRowGuides, findRulingGuides, getBaselineGuides } from "./guides.js";
import { findTextRegions } from "./textRegions.js";

// As the fit improves, outliers are judged more strictly, and cells are linked across wider gaps
// (in text heights) without risk of joining different rows.
const ITERATIONS = [
  { tolerance: 8, maxRowGap: 4 },
  { tolerance: 3, maxRowGap: 10 },
  { tolerance: 1.5, maxRowGap: 25 },
  { tolerance: 1, maxRowGap: 60 },
];
// Paper mostly curls around a vertical axis, which bends the rows and leaves the columns straight.
const STIFFNESS = { horizontal: 0.02, vertical: 0.2 };
// A field is noise unless it lowers the loss by this fraction and straightens guides by this many
// preview pixels. Without a field, a scan keeps its pixels exactly.
const MIN_LOSS_REDUCTION = 0.15;
const MIN_CORRECTION = 0.5;
const INVERSION_STEP_COUNT = 4;

function isSignificant(field, guides) {
  const corrections = guides.map(({ points }) => {
    const shifts = points.map(({ along, across }) => field(along, across));
    return Math.max(...shifts) - Math.min(...shifts);
  });
  return (
    getQuantile(corrections, 0.9) > MIN_CORRECTION &&
    getLoss(guides, field) < (1 - MIN_LOSS_REDUCTION) * getLoss(guides, ZERO_FIELD)
  );
}

function fitField(axis, { luma, regions, isOnPaper }, findTextGuides) {
  const rulingGuides = findRulingGuides(luma, axis, regions, isOnPaper);
  const { alongSize, acrossSize } = getAxisLayout(luma, axis);
  // A narrow receipt bends no more tightly than a wide page.
  const size = { alongSize: Math.max(alongSize, acrossSize / 2), acrossSize };
  let field = ZERO_FIELD;
  let guides;
  for (const { tolerance, maxRowGap } of ITERATIONS) {
    guides = [...rulingGuides, ...findTextGuides(field, maxRowGap)];
    field = refitField(guides, field, { size, stiffness: STIFFNESS[axis], tolerance });
  }
  return isSignificant(field, guides) ? field : ZERO_FIELD;
}

/**
 * Bends a view of the photo so that rows of text and rulings become horizontal, and columns
 * vertical. This removes curl, and perspective where the page shows no outline.
 *
 * @param {import("../image/views.js").View} planarView
 * @param {import("./index.js").Photo} photo
 * @returns {import("../image/views.js").View}
 */
export function dewarpView(planarView, { previewLuma, previewScale }, textMap, isOnPaper) {
  const view = scaleView(planarView, previewScale, previewScale);
  const allRegions = findTextRegions(warpMask(textMap, view));
  const evidence = {
    luma: warpRaster(previewLuma, view),
    regions: allRegions.filter(({ box }) => isOnPaper(...view.mapPoint(...getCenter(box)))),
    isOnPaper: (x, y) => isOnPaper(...view.mapPoint(x, y)),
  };
  const baselines = evidence.regions
    .map((region) => ({
      points: traceBaseline(region, evidence.luma),
      textHeight: region.textHeight,
    }))
    .filter(({ points }) => points.length > 0);
  const getShiftY = fitField("horizontal", evidence, (field, maxRowGap) => [
    ...getBaselineGuides(baselines),
    ...findRowGuides(baselines, field, maxRowGap),
  ]);
  const getShiftX = fitField("vertical", evidence, (field) =>
    findColumnGuides(evidence.regions, field),
  );
  if (getShiftX === ZERO_FIELD && getShiftY === ZERO_FIELD) return planarView;

  const frameCorners = getCorners(getRasterBox(view));
  const textCorners = allRegions
    .flatMap(({ box, textHeight }) => getCorners(expandBox(box, textHeight)))
    .map(([x, y]) => [x + getShiftX(y, x), y + getShiftY(x, y)]);
  const extent = scaleBox(getBoundingBox([...frameCorners, ...textCorners]), 1 / previewScale);
  const flatView = createBoxView(extent, (flatX, flatY) => {
    // The fields map the planar view to the flat page; fixed-point iteration inverts them.
    let x = flatX * previewScale;
    let y = flatY * previewScale;
    for (let step = 0; step < INVERSION_STEP_COUNT; step++) {
      y = flatY * previewScale - getShiftY(x, y);
      x = flatX * previewScale - getShiftX(y, x);
    }
    return planarView.mapPoint(x / previewScale, y / previewScale);
  });
  return tabulateView(flatView);
}
