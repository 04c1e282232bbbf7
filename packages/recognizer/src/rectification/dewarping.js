import { getBoundingBox, getCorners, expandBox, selectByCenter } from "../image/box.js";
import { getAxisLayout } from "../image/ridges.js";
import { getQuantile } from "../image/statistics.js";
import { createBoxView } from "../image/views.js";
import { traceBaseline } from "./baselines.js";
import { findContentBox } from "./contentBox.js";
import { createPenaltyMatrix, getLoss, refitField, ZERO_FIELD } from "./displacementField.js";
import { findColumnGuides, findRowGuides, findRulingGuides, getBaselineGuides } from "./guides.js";
import { fitRegionToStrokes } from "./textRegions.js";

// As the fit improves, outliers are judged more strictly, and cells are linked across wider gaps
// (in text heights) without risk of joining different rows.
const ITERATIONS = [
  { tolerance: 30, maxRowGap: 0 },
  { tolerance: 6, maxRowGap: 8 },
  { tolerance: 2, maxRowGap: 20 },
  { tolerance: 1, maxRowGap: 60 },
];
// Paper mostly curls around a vertical axis, which bends the rows and leaves the columns straight.
const PENALTIES = { horizontal: createPenaltyMatrix(0.02), vertical: createPenaltyMatrix(0.2) };
// A field is noise unless it lowers the loss by this fraction and straightens guides by this many
// preview pixels. Without a field, a scan keeps its pixels exactly.
const MIN_LOSS_REDUCTION = 0.15;
const MIN_CORRECTION = 0.5;
const INVERSION_STEP_COUNT = 3;

/** By how many pixels the field straightens the more crooked guides. */
function getCorrection(guides, field) {
  const corrections = [];
  for (const { points } of guides) {
    const shifts = points.map(({ along, across }) => field(along, across));
    corrections.push(Math.max(...shifts) - Math.min(...shifts));
  }
  return getQuantile(corrections, 0.9) ?? 0;
}

function fitField(axis, { luma, regions, isOnPaper }, findTextGuides) {
  const rulingGuides = findRulingGuides(luma, axis, regions, isOnPaper);
  const { alongSize, acrossSize } = getAxisLayout(luma, axis);
  // A narrow receipt bends no more tightly than a wide page.
  const size = { alongSize: Math.max(alongSize, acrossSize / 2), acrossSize };
  let field = ZERO_FIELD;
  for (const [index, { tolerance, maxRowGap }] of ITERATIONS.entries()) {
    const guides = [...rulingGuides, ...findTextGuides(field, maxRowGap)];
    field = refitField(guides, field, { size, penalties: PENALTIES[axis], tolerance });
    if (index > 0 && getCorrection(guides, field) < MIN_CORRECTION) return ZERO_FIELD;
    const isLast = index === ITERATIONS.length - 1;
    if (isLast && getLoss(guides, field) > (1 - MIN_LOSS_REDUCTION) * getLoss(guides, ZERO_FIELD))
      return ZERO_FIELD;
  }
  return field;
}

/** In whole pixels of the planar view, so that a straight page is only cropped. */
function getFlatExtent(previewBoxes, { getShiftX, getShiftY, scale }) {
  const points = [];
  for (const [x, y] of previewBoxes.flatMap(getCorners)) {
    const [flatX, flatY] = [x + getShiftX(y, x), y + getShiftY(x, y)];
    points.push([Math.round(flatX / scale), Math.round(flatY / scale)]);
  }
  return getBoundingBox(points);
}

/** The fields map the preview to the flat page; fixed-point iteration inverts them. */
function mapToPlanarView({ getShiftX, getShiftY, scale }, flatX, flatY) {
  let x = flatX * scale;
  let y = flatY * scale;
  for (let step = 0; step < INVERSION_STEP_COUNT; step++) {
    y = flatY * scale - getShiftY(x, y);
    x = flatX * scale - getShiftX(y, x);
  }
  return [x / scale, y / scale];
}

/**
 * The view of the planar page's content in which rows of text and rulings are horizontal, and
 * columns vertical. It removes curl, and perspective where the page shows no outline.
 *
 * @param {import("./planarPreview.js").PlanarPreview} preview
 * @param {(x: number, y: number) => boolean} isOnPaper Tests a point of the preview.
 * @returns {import("../image/views.js").View}
 */
export function findDewarpingView(preview, isOnPaper) {
  const { luma, scale } = preview;
  const regions = selectByCenter(preview.regions, isOnPaper);
  const evidence = { luma, regions, isOnPaper };
  const baselines = regions
    .map((region) => ({ points: traceBaseline(region, luma), textHeight: region.textHeight }))
    .filter(({ points }) => points.length > 0);
  const baselineGuides = getBaselineGuides(baselines);
  const getShiftY = fitField("horizontal", evidence, (field, maxRowGap) => [
    ...baselineGuides,
    ...findRowGuides(baselines, field, maxRowGap),
  ]);
  const fittedRegions = regions.map((region) => fitRegionToStrokes(region, luma));
  const getShiftX = fitField("vertical", evidence, (field) =>
    findColumnGuides(fittedRegions, field),
  );

  const mapping = { getShiftX, getShiftY, scale };
  const extent = getFlatExtent(
    [findContentBox(preview, isOnPaper), ...preview.regions.map(({ box }) => expandBox(box, 4))],
    mapping,
  );
  if (getShiftX === ZERO_FIELD && getShiftY === ZERO_FIELD) return createBoxView(extent);
  return createBoxView(extent, mapToPlanarView.bind(null, mapping));
}
