import { UNITS_PER_GRAY_LEVEL } from "./planes.js";

/**
 * @typedef {object} EdgePoint
 * @property {number} x Subpixel position; the centre of the first pixel is 0.5.
 * @property {number} y
 * @property {number} normalX The unit gradient, which points to the brighter or bluer side.
 * @property {number} normalY
 * @property {number} strength The height of the step, in gray levels.
 * @property {number} length Pixels of edge that the point stands for.
 */

/** In gray levels. Low enough for white paper on a white desk; coherence removes the noise. */
const MIN_STRENGTH = 1.5;

/** The response of the Sobel kernel to a step of one gray level. */
const SOBEL_GAIN = 4 * UNITS_PER_GRAY_LEVEL;

/** An edge must keep its direction this many pixels to both sides. Longer loses curled edges. */
const COHERENCE_DISTANCE = 3;
const MIN_COHERENCE_COSINE = 0.9;

/** Gradient energy falls by this factor within 3 px of a paper edge, but not of a shadow's. */
const MIN_FALLOFF = 2;
const FALLOFF_DISTANCE = 3;

/** An edge with print this many pixels away on both sides lies inside the page. */
const MIN_PRINT_DISTANCE = 3;
const MAX_PRINT_DISTANCE = 8;

/** A side that is darker than this, relative to the other, is a desk, and its marks are texture. */
const MAX_DESK_LUMA = 0.8;

/** Sobel gradients and their squared magnitude, which stay 0 below `MIN_STRENGTH`. */
function computeGradients(plane, width) {
  const gradientX = new Int16Array(plane.length);
  const gradientY = new Int16Array(plane.length);
  const energy = new Int32Array(plane.length);
  const minEnergy = (MIN_STRENGTH * SOBEL_GAIN) ** 2;
  for (let rowStart = width; rowStart < plane.length - width; rowStart += width) {
    // The kernel is separable, so each column's sum and difference serve three pixels.
    let leftSum = 0;
    let leftDifference = 0;
    let centerSum = 0;
    let centerDifference = 0;
    for (let index = rowStart, end = rowStart + width; index < end; index++) {
      const above = plane[index - width];
      const below = plane[index + width];
      const rightSum = above + 2 * plane[index] + below;
      const rightDifference = below - above;
      const deltaX = rightSum - leftSum;
      const deltaY = leftDifference + 2 * centerDifference + rightDifference;
      const squared = deltaX * deltaX + deltaY * deltaY;
      if (squared > minEnergy && index > rowStart + 1) {
        gradientX[index - 1] = deltaX;
        gradientY[index - 1] = deltaY;
        energy[index - 1] = squared;
      }
      leftSum = centerSum;
      leftDifference = centerDifference;
      centerSum = rightSum;
      centerDifference = rightDifference;
    }
  }
  return { gradientX, gradientY, energy };
}

/**
 * Returns the sharp, locally straight gradient peaks of a plane whose pixels are `scale` wide, except
 * those amid the print of `planes`.
 */
function findGradientPeaks(plane, width, scale, planes) {
  const { gradientX, gradientY, energy } = computeGradients(plane, width);
  const coherenceDistance = Math.ceil(COHERENCE_DISTANCE / scale);
  const minSquaredCosine = MIN_COHERENCE_COSINE ** 2;

  function hasDirection(index, normalX, normalY) {
    const projection = gradientX[index] * normalX + gradientY[index] * normalY;
    return projection > 0 && projection * projection > minSquaredCosine * energy[index];
  }

  const points = [];
  for (let index = width, end = plane.length - width; index < end; index++) {
    const peak = energy[index];
    if (peak === 0) continue;
    const deltaX = gradientX[index];
    const isVertical = 2 * deltaX * deltaX > peak;
    const stride = isVertical ? 1 : width;
    const before = energy[index - stride];
    const after = energy[index + stride];
    if (peak < before || peak <= after) continue;
    const isSoft =
      peak < MIN_FALLOFF * energy[index - FALLOFF_DISTANCE * stride] &&
      peak < MIN_FALLOFF * energy[index + FALLOFF_DISTANCE * stride];
    if (isSoft) continue;

    const magnitude = Math.sqrt(peak);
    const normalX = deltaX / magnitude;
    const normalY = gradientY[index] / magnitude;
    const tangentStride =
      Math.round(normalX * coherenceDistance) * width - Math.round(normalY * coherenceDistance);
    const isCoherent =
      hasDirection(index + tangentStride, normalX, normalY) &&
      hasDirection(index - tangentStride, normalX, normalY);
    if (!isCoherent) continue;

    const subpixelShift = (after - before) / (2 * (2 * peak - before - after));
    const column = index % width;
    const point = {
      x: scale * (column + 0.5 + (isVertical ? subpixelShift : 0)),
      y: scale * ((index - column) / width + 0.5 + (isVertical ? 0 : subpixelShift)),
      normalX,
      normalY,
      strength: magnitude / SOBEL_GAIN,
      length: scale,
    };
    if (!isAmidPrint(planes, point)) points.push(point);
  }
  return points;
}

/** JPEG stores chroma coarsely, so at full size its noise hides the direction of a faint edge. */
function halvePlane(plane, width, height) {
  const output = new Int16Array(Math.floor(width / 2) * Math.floor(height / 2));
  for (let y = 0, outputIndex = 0; y < height - 1; y += 2) {
    for (let index = y * width, end = index + width - 1; index < end; index += 2) {
      output[outputIndex++] =
        (plane[index] + plane[index + 1] + plane[index + width] + plane[index + width + 1]) >> 2;
    }
  }
  return output;
}

function isAmidPrint({ print, closedLuma, width }, { x, y, normalX, normalY }) {
  const index = Math.floor(y) * width + Math.floor(x);
  const stride = normalX * normalX > normalY * normalY ? 1 : width;
  const before = closedLuma[index - MIN_PRINT_DISTANCE * stride];
  const after = closedLuma[index + MIN_PRINT_DISTANCE * stride];
  if (before < MAX_DESK_LUMA * after || after < MAX_DESK_LUMA * before) return false;

  let hasPrintBefore = false;
  let hasPrintAfter = false;
  for (let distance = MIN_PRINT_DISTANCE; distance <= MAX_PRINT_DISTANCE; distance++) {
    if (print[index - distance * stride]) hasPrintBefore = true;
    if (print[index + distance * stride]) hasPrintAfter = true;
  }
  return hasPrintBefore && hasPrintAfter;
}

/**
 * Finds the points that may lie on the edge of a page, in luma and in chroma.
 * @param {import("./planes.js").Planes} planes
 * @returns {EdgePoint[]}
 */
export function findEdgePoints(planes) {
  const { luma, chroma, width, height } = planes;
  return findGradientPeaks(luma, width, 1, planes).concat(
    findGradientPeaks(halvePlane(chroma, width, height), Math.floor(width / 2), 2, planes),
  );
}
