import { containsPoint, selectByCenter } from "../image/box.js";
import { findComponents } from "../image/components.js";
import { dilateRaster, erodeRaster } from "../image/morphology.js";
import { createRaster, getPixel, getRasterBox } from "../image/raster.js";
import { getQuantile, getSum } from "../image/statistics.js";

// Preview pixels per mask pixel.
const STEP = 3;
// Removes rulings and body text, in mask pixels.
const CLOSING_RADIUS = 2;
// The relative step in brightness that ends the paper. The edge of a shadow is more gradual.
const EDGE_CONTRAST = 0.19;
// In gray levels; keeps noise on a dark background from counting as an edge.
const MIN_EDGE_STEP = 12;
// A surface with less of the text is the desk, or an object on it.
const MIN_TEXT_FRACTION = 0.02;
// As a fraction of the photo; smaller light surfaces are reflections on the desk.
const MIN_MARGIN_AREA = 0.08;
const MIN_COVERED_FRACTION = 0.85;

/** The darkest channel, in which a coloured desk differs most from paper. */
function sampleWhiteness({ data, width, height }) {
  const whiteness = createRaster(Math.ceil(width / STEP), Math.ceil(height / STEP));
  let outputIndex = 0;
  for (let y = 0; y < height; y += STEP) {
    for (let x = 0; x < width; x += STEP) {
      const index = 3 * (y * width + x);
      whiteness.data[outputIndex++] = Math.min(data[index], data[index + 1], data[index + 2]);
    }
  }
  return whiteness;
}

function findSmoothSurfaces({ data, width, height }) {
  const smooth = createRaster(width, height);
  for (let y = 1; y < height - 1; y++) {
    for (let index = y * width + 1; index < (y + 1) * width - 1; index++) {
      const step =
        Math.abs(data[index + 1] - data[index - 1]) +
        Math.abs(data[index + width] - data[index - width]);
      smooth.data[index] = step < MIN_EDGE_STEP || step < EDGE_CONTRAST * data[index] ? 1 : 0;
    }
  }
  return findComponents(smooth);
}

function countTextPixels({ runs }, textMap) {
  let count = 0;
  for (const { y, left, right } of runs) {
    for (let x = left; x < right; x++) count += textMap.data[STEP * (y * textMap.width + x)];
  }
  return count;
}

const createEmptySpan = () => ({ start: Infinity, end: 0 });

function extendSpan(span, start, end) {
  if (start < span.start) span.start = start;
  if (end > span.end) span.end = end;
}

/** The range from the first to the last pixel of the surfaces in each row and each column. */
function findSpans(surfaces, { width, height }) {
  const rows = Array.from({ length: height }, createEmptySpan);
  const columns = Array.from({ length: width }, createEmptySpan);
  for (const { runs } of surfaces) {
    for (const { y, left, right } of runs) {
      extendSpan(rows[y], left, right);
      for (let x = left; x < right; x++) extendSpan(columns[x], y, y + 1);
    }
  }
  return { rows, columns };
}

const isInSpan = (span, value) => span !== undefined && value >= span.start && value < span.end;

/** Whether a point of the preview has paper on both sides of it, in its row or in its column. */
function isInSpans({ rows, columns }, previewX, previewY) {
  const x = previewX / STEP;
  const y = previewY / STEP;
  return isInSpan(rows[Math.floor(y)], x) || isInSpan(columns[Math.floor(x)], y);
}

/**
 * Separates the paper from what lies around it, whatever its outline: the paper consists of the
 * surfaces that carry the text, and all that lies between them.
 *
 * @returns {(x: number, y: number) => boolean} Tests a point of the preview.
 */
export function createPaperTest(preview, { textMap, cores }) {
  const whiteness = sampleWhiteness(preview);
  const closed = erodeRaster(dilateRaster(whiteness, CLOSING_RADIUS), CLOSING_RADIUS);
  const surfaces = findSmoothSurfaces(closed);
  const textCounts = surfaces.map((surface) => countTextPixels(surface, textMap));
  const minTextCount = MIN_TEXT_FRACTION * getSum(textCounts);
  const getLevel = ({ runs }) => {
    const { y, left, right } = runs[runs.length >> 1];
    return getPixel(closed, (left + right) / 2, y);
  };
  const textSurfaces = surfaces.filter((_, index) => textCounts[index] >= minTextCount);
  const paperLevel = getQuantile(textSurfaces.map(getLevel), 1);
  // If all text is on fills, the paper is the lighter surface around them.
  const lighterSurfaces = surfaces.filter(
    (surface) =>
      surface.area >= MIN_MARGIN_AREA * closed.data.length &&
      getLevel(surface) >= 0.97 * paperLevel,
  );
  const spans = findSpans(new Set([...textSurfaces, ...lighterSurfaces]), closed);
  const isOnPaper = isInSpans.bind(null, spans);
  // Many small surfaces, such as the filled rows of a screenshot, leave no paper to single out.
  const coveredFraction = selectByCenter(cores, isOnPaper).length / cores.length;
  return coveredFraction >= MIN_COVERED_FRACTION
    ? isOnPaper
    : (x, y) => containsPoint(getRasterBox(preview), [x, y]);
}
