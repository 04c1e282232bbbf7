import { clampTransform, IDENTITY_TRANSFORM, scaleTransform } from "./zoomTransform";

const VIEWPORT_SIZE = { width: 400, height: 800 };
const CENTER = { x: 200, y: 400 };

test("keeps the content under the focus in position", () => {
  const transform = scaleTransform(IDENTITY_TRANSFORM, 2, { x: 300, y: 300 }, VIEWPORT_SIZE);

  expect(transform).toEqual({ scale: 2, x: -100, y: 100 });
});

test("limits the scale to the range from 1 to 6", () => {
  expect(scaleTransform(IDENTITY_TRANSFORM, 0.1, CENTER, VIEWPORT_SIZE).scale).toBe(1);
  expect(scaleTransform(IDENTITY_TRANSFORM, 100, CENTER, VIEWPORT_SIZE).scale).toBe(6);
});

test("stops at the content's edge, and centres an axis that fits", () => {
  const transform = clampTransform(
    { scale: 2, x: 999, y: 999 },
    { width: 400, height: 300 },
    VIEWPORT_SIZE,
  );

  expect(transform).toEqual({ scale: 2, x: 200, y: 0 });
});
