import { computeDistance, scaleCorners } from "@quadrille/page-detection";

/** The region takes at most this fraction of the view, so that its neighbours show too. */
const MAX_REGION_FRACTION = 0.8;
/** The view shows at least this fraction of the page's long side. A closer view only adds blur. */
const MIN_VISIBLE_PAGE_FRACTION = 0.2;
/** Moves each corner of the outline outwards, in points, so that its stroke covers no ink. */
const OUTLINE_OFFSETS = [
  [-3, -3],
  [3, -3],
  [3, 3],
  [-3, 3],
];

/**
 * Computes how to draw a page so that a region of it is upright and centred in a view.
 *
 * @param {number[][]} corners Fractions of the page, clockwise from the top-left of the text.
 * @param {{width: number, height: number}} pageSize The size at which the page is laid out.
 * @param {{width: number, height: number}} viewSize
 * @returns {{transform: object[], outline: number[][]}} The `transform` style of a page that is
 *   centred in the view, and the corners of the region in the view.
 */
export function frameSourceRegion(corners, pageSize, viewSize) {
  const points = scaleCorners(corners, pageSize);
  const [topLeft, topRight, bottomRight, bottomLeft] = points;
  const [centerX, centerY] = [0, 1].map((axis) => (topLeft[axis] + bottomRight[axis]) / 2);
  const angle = -Math.atan2(topRight[1] - topLeft[1], topRight[0] - topLeft[0]);
  const scale = Math.min(
    (MAX_REGION_FRACTION * viewSize.width) / computeDistance(topLeft, topRight),
    (MAX_REGION_FRACTION * viewSize.height) / computeDistance(topLeft, bottomLeft),
    viewSize.width / (MIN_VISIBLE_PAGE_FRACTION * Math.max(pageSize.width, pageSize.height)),
  );
  const [cosine, sine] = [scale * Math.cos(angle), scale * Math.sin(angle)];
  return {
    transform: [
      { rotate: `${angle.toFixed(5)}rad` },
      { scale },
      { translateX: pageSize.width / 2 - centerX },
      { translateY: pageSize.height / 2 - centerY },
    ],
    outline: points.map(([x, y], index) => [
      viewSize.width / 2 +
        (x - centerX) * cosine -
        (y - centerY) * sine +
        OUTLINE_OFFSETS[index][0],
      viewSize.height / 2 +
        (x - centerX) * sine +
        (y - centerY) * cosine +
        OUTLINE_OFFSETS[index][1],
    ]),
  };
}
