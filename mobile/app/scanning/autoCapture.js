import { computeDistance, isSamePage } from "@quadrille/page-detection";

/** Why a frame is, or is not, worth capturing. */
export const FrameStatus = Object.freeze({
  SEARCHING: "searching",
  NO_EDGES: "noEdges",
  TOO_DARK: "tooDark",
  TOO_FAR: "tooFar",
  CUT_OFF: "cutOff",
  MOVING: "moving",
  BLURRY: "blurry",
  ALREADY_CAPTURED: "alreadyCaptured",
  READY: "ready",
});

// Longer makes sure that the user has finished aiming; shorter captures sooner.
const STEADY_DURATION_MS = 600;

// Shorter suggests the shutter to a user who is still aiming.
const SEARCH_DURATION_MS = 3000;

// Auto-exposure leaves paper this dark only when it has run out of range.
const MIN_BRIGHTNESS = 0.22;

// Lengths are fractions of the frame. This one admits a hand's tremor, but not a sweep.
const MAX_CORNER_MOVEMENT = 0.045;

// A page that spans less leaves small print too few pixels.
const MIN_PAGE_EXTENT = 0.5;

// A corner this far outside the frame loses only the page's margin.
const MAX_CORNER_OVERHANG = 0.02;

function computeExtent(corners) {
  const [xExtent, yExtent] = [0, 1].map((axis) => {
    const values = corners.map((corner) => corner[axis]);
    return Math.max(...values) - Math.min(...values);
  });
  return Math.max(xExtent, yExtent);
}

function isCutOff(corners) {
  return corners
    .flat()
    .some((value) => value < -MAX_CORNER_OVERHANG || value > 1 + MAX_CORNER_OVERHANG);
}

function hasMoved(corners, earlierCorners) {
  return corners.some(
    (corner, index) => computeDistance(corner, earlierCorners[index]) > MAX_CORNER_MOVEMENT,
  );
}

/** Decides, from a sequence of frames, when a page that is not yet captured is steady and sharp. */
export function createAutoCapture() {
  let searchStartTime = null;
  /** The corners and the time at which the page came to rest. */
  let restingPose = null;
  let wasAlreadyCaptured = false;

  function evaluateSearch(now) {
    restingPose = null;
    searchStartTime ??= now;
    return now - searchStartTime < SEARCH_DURATION_MS
      ? FrameStatus.SEARCHING
      : FrameStatus.NO_EDGES;
  }

  function evaluatePage({ corners, isBlurry, fingerprint }, capturedFingerprints, now) {
    searchStartTime = null;
    const isAlreadyCaptured = capturedFingerprints.some((other) => isSamePage(fingerprint, other));
    // A sheet that is laid on the last one has the same corners, but has only now come to rest.
    if (!restingPose || wasAlreadyCaptured || hasMoved(corners, restingPose.corners)) {
      restingPose = { corners, time: now };
    }
    wasAlreadyCaptured = isAlreadyCaptured;

    if (isAlreadyCaptured) return FrameStatus.ALREADY_CAPTURED;
    if (computeExtent(corners) < MIN_PAGE_EXTENT) return FrameStatus.TOO_FAR;
    if (isCutOff(corners)) return FrameStatus.CUT_OFF;
    if (now - restingPose.time < STEADY_DURATION_MS) return FrameStatus.MOVING;
    return isBlurry ? FrameStatus.BLURRY : FrameStatus.READY;
  }

  return {
    /**
     * @param {import("./frameAnalysis").Frame} frame The newest frame.
     * @param {object[]} capturedFingerprints Those of the pages that must not be captured again.
     * @returns {string} A FrameStatus.
     */
    evaluateFrame({ page, brightness }, capturedFingerprints) {
      const now = performance.now();
      const status = page ? evaluatePage(page, capturedFingerprints, now) : evaluateSearch(now);
      return brightness < MIN_BRIGHTNESS ? FrameStatus.TOO_DARK : status;
    },
  };
}
