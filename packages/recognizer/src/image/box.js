// These functions are inlined into many callers. They index arrays instead of iterating or
// destructuring them, which would multiply the time that the JIT compiler takes for each caller.

/** @typedef {import("../pageContent.js").Box} Box */

export const getWidth = (box) => box.right - box.left;
export const getHeight = (box) => box.bottom - box.top;
export const getArea = (box) => getWidth(box) * getHeight(box);
export const getCenterX = (box) => (box.left + box.right) / 2;
export const getCenterY = (box) => (box.top + box.bottom) / 2;
export const getCenter = (box) => [getCenterX(box), getCenterY(box)];

/** The shared width, or the negated gap if there is none. */
export function getOverlapX(first, second) {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

/** The shared height, or the negated gap if there is none. */
export function getOverlapY(first, second) {
  return Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
}

export function getOverlapArea(first, second) {
  return Math.max(0, getOverlapX(first, second)) * Math.max(0, getOverlapY(first, second));
}

/** The larger of the horizontal and the vertical gap; negative if the boxes intersect. */
export function getDistance(first, second) {
  return -Math.min(getOverlapX(first, second), getOverlapY(first, second));
}

export function containsPoint({ left, top, right, bottom }, point) {
  return point[0] >= left && point[0] < right && point[1] >= top && point[1] < bottom;
}

/** The square that reaches `radius` from a point. */
export function createPointBox(point, radius = 0) {
  const x = point[0];
  const y = point[1];
  return { left: x - radius, top: y - radius, right: x + radius, bottom: y + radius };
}

export function expandBox({ left, top, right, bottom }, marginX, marginY = marginX) {
  return {
    left: left - marginX,
    top: top - marginY,
    right: right + marginX,
    bottom: bottom + marginY,
  };
}

export function scaleBox({ left, top, right, bottom }, scale) {
  return { left: left * scale, top: top * scale, right: right * scale, bottom: bottom * scale };
}

/** @param {Box[]} boxes At least one. */
export function uniteBoxes(boxes) {
  let { left, top, right, bottom } = boxes[0];
  for (let index = 1; index < boxes.length; index++) {
    const box = boxes[index];
    left = Math.min(left, box.left);
    top = Math.min(top, box.top);
    right = Math.max(right, box.right);
    bottom = Math.max(bottom, box.bottom);
  }
  return { left, top, right, bottom };
}

export const getBox = (item) => item.box;
export const getItemHeight = (item) => getHeight(item.box);
export const getItemWidth = (item) => getWidth(item.box);
export const getItemCenterY = (item) => getCenterY(item.box);
export const compareLeftEdges = (first, second) => first.box.left - second.box.left;
export const compareTopEdges = (first, second) => first.box.top - second.box.top;

/** The items for whose center `isInside(x, y)` holds. */
export function selectByCenter(items, isInside) {
  const selectedItems = [];
  for (const item of items) {
    if (isInside(getCenterX(item.box), getCenterY(item.box))) selectedItems.push(item);
  }
  return selectedItems;
}

/** The union of the items' boxes. */
export function getBounds(items) {
  return uniteBoxes(items.map(getBox));
}

export function getBoundingBox(points) {
  return uniteBoxes(points.map((point) => createPointBox(point)));
}

/** Clockwise from the top-left corner. */
export function getCorners({ left, top, right, bottom }) {
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
}
