import { frameSourceRegion } from "./sourceRegion";

const PAGE_SIZE = { width: 1000, height: 1000 };
const VIEW_SIZE = { width: 200, height: 100 };

function frameRegion(pixelCorners) {
  return frameSourceRegion(
    pixelCorners.map(([x, y]) => [x / 1000, y / 1000]),
    PAGE_SIZE,
    VIEW_SIZE,
  );
}

function formatOutline({ outline }) {
  return outline.map((point) => point.map(Math.round)).join(" ");
}

test.each([
  [
    "upright",
    [
      [100, 200],
      [200, 200],
      [200, 220],
      [100, 220],
    ],
  ],
  [
    "sideways",
    [
      [800, 100],
      [800, 200],
      [780, 200],
      [780, 100],
    ],
  ],
  [
    "upside-down",
    [
      [900, 800],
      [800, 800],
      [800, 780],
      [900, 780],
    ],
  ],
  [
    "skewed",
    [
      [100, 100],
      [180, 160],
      [168, 176],
      [88, 116],
    ],
  ],
])("centres a region of %s text upright in the view", (_, pixelCorners) => {
  expect(formatOutline(frameRegion(pixelCorners))).toBe("47,37 153,37 153,63 47,63");
});

test("scales a wide region to fit the view", () => {
  expect(
    formatOutline(
      frameRegion([
        [100, 0],
        [900, 0],
        [900, 100],
        [100, 100],
      ]),
    ),
  ).toBe("17,37 183,37 183,63 17,63");
});
