import { FULL_FRAME, isConvex } from "@quadrille/page-detection";
import * as fc from "fast-check";
import { mapToPreview, moveCorner, rotateCorners } from "./outlineGeometry";

test("a corner follows the finger", () => {
  expect(moveCorner(FULL_FRAME, 0, [0.1, 0.2])).toEqual([[0.1, 0.2], ...FULL_FRAME.slice(1)]);
});

test("a corner stops at the edge of the photo", () => {
  expect(moveCorner(FULL_FRAME, 2, [1.4, 0.8])[2]).toEqual([1, 0.8]);
});

test("a corner that is dragged across the photo stops short of the diagonal", () => {
  expect(moveCorner(FULL_FRAME, 0, [1, 1])[0]).toEqual([
    expect.closeTo(0.41),
    expect.closeTo(0.41),
  ]);
});

test("no sequence of drags makes the corners cross", () => {
  const coordinates = fc.integer({ min: -20, max: 120 }).map((value) => value / 100);
  const drags = fc.array(fc.tuple(fc.nat(3), fc.tuple(coordinates, coordinates)), {
    minLength: 10,
    maxLength: 30,
  });
  fc.assert(
    fc.property(drags, (moves) =>
      isConvex(
        moves.reduce((corners, [index, target]) => moveCorner(corners, index, target), FULL_FRAME),
      ),
    ),
    { seed: 1 },
  );
});

test.each([
  [0, "left", ([x, y]) => [x / 2, y]],
  [90, "top", ([x, y]) => [x, y / 2]],
  [180, "right", ([x, y]) => [(1 + x) / 2, y]],
  [270, "bottom", ([x, y]) => [x, (1 + y) / 2]],
  [-90, "bottom", ([x, y]) => [x, (1 + y) / 2]],
])("a rotation by %i° turns the left half into the %s half", (rotation, _, mapToExpected) => {
  const leftHalf = FULL_FRAME.map(([x, y]) => [x / 2, y]);
  expect(rotateCorners(leftHalf, rotation)).toEqual(FULL_FRAME.map(mapToExpected));
});

test("a frame that is taller than the preview loses its top and bottom", () => {
  const actual = mapToPreview(
    [[0.2, 0.125]],
    { width: 540, height: 960 },
    { width: 300, height: 400 },
  );
  expect(actual).toEqual([[expect.closeTo(0.2), expect.closeTo(0)]]);
});
