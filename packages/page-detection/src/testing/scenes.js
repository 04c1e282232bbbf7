/** @import { Corners, Image } from "../index.js" */
import { FULL_FRAME, scaleCorners } from "../geometry.js";
import { computeHomography } from "../homography.js";

const WOOD = [120, 84, 52];
export const PAPER = [232, 232, 236];
const INK = [30, 30, 34];

/** An A4 page, tilted and turned a little, in a 3:4 frame. */
export const TILTED_CORNERS = projectPage({ tilt: 0.3, roll: 0.06 });

const PAGE_SIZE = { width: 420, height: 594 };
const TABLE = { left: 40, top: 110, columnWidth: 85, rowHeight: 28, columnCount: 4, rowCount: 14 };
const GLYPH = { columnCount: 3, rowCount: 5, dotSize: 2, advance: 8 };

/** Returns a seeded generator of numbers from 0 to 1. */
function createRandom(seed) {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 1_000_003) % modulus;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

/** Paints a rectangle, given in whole pixels, onto `image`. */
export function fillRectangle(image, { x, y, width, height }, color) {
  for (let row = y; row < y + height; row++) {
    for (let column = x; column < x + width; column++) {
      image.data.set(color, (row * image.width + column) * image.channels);
    }
  }
}

/** @returns {Image} Opaque RGBA. */
export function createImage({ width, height }, color) {
  const image = { data: new Uint8ClampedArray(width * height * 4), width, height, channels: 4 };
  fillRectangle(image, { x: 0, y: 0, width, height }, [...color, 255]);
  return image;
}

/** Glyphs are random dot patterns, so that no font is needed. */
function drawWord(image, x, y, glyphCount, random) {
  const { columnCount, rowCount, dotSize, advance } = GLYPH;
  for (let left = x; left < x + glyphCount * advance; left += advance) {
    for (let index = 0; index < columnCount * rowCount; index++) {
      const dot = {
        x: left + (index % columnCount) * dotSize,
        y: y + Math.floor(index / columnCount) * dotSize,
        width: dotSize,
        height: dotSize,
      };
      if (random() < 0.5) fillRectangle(image, dot, INK);
    }
  }
}

/**
 * Draws an A4 form with a title and a ruled table. Only the entries depend on `seed`.
 * @returns {Image}
 */
export function createForm(seed = 1) {
  const { left, top, columnWidth, rowHeight, columnCount, rowCount } = TABLE;
  const page = createImage(PAGE_SIZE, PAPER);
  const random = createRandom(seed);
  drawWord(page, left, top / 2, 24, createRandom(1));
  for (let y = top; y < top + rowCount * rowHeight; y += rowHeight) {
    for (let x = left; x < left + columnCount * columnWidth; x += columnWidth) {
      fillRectangle(page, { x, y, width: columnWidth + 2, height: rowHeight + 2 }, INK);
      fillRectangle(
        page,
        { x: x + 2, y: y + 2, width: columnWidth - 2, height: rowHeight - 2 },
        PAPER,
      );
      drawWord(page, x + 12, y + 10, 7, random);
    }
  }
  return page;
}

/**
 * Returns where a pinhole camera sees the corners of a page whose height is 1.
 * @param {object} view Angles are in radians, and `focalLength` is in image diagonals.
 * @returns {Corners} In a 3:4 frame.
 */
export function projectPage(view) {
  const { aspectRatio = Math.SQRT1_2, distance = 1.1, focalLength = 0.63 } = view;
  const { tilt = 0, roll = 0 } = view;
  return FULL_FRAME.map(([u, v]) => {
    const x = (u - 0.5) * aspectRatio * Math.cos(roll) - (v - 0.5) * Math.sin(roll);
    const y = (u - 0.5) * aspectRatio * Math.sin(roll) + (v - 0.5) * Math.cos(roll);
    const scale = focalLength / (distance - y * Math.sin(tilt));
    return [0.5 + (x * scale * 5) / 3, 0.5 + (y * Math.cos(tilt) * scale * 5) / 4];
  });
}

export function shiftCorners(corners, offsetX, offsetY) {
  return corners.map(([x, y]) => [x + offsetX, y + offsetY]);
}

/** Draws `page` in perspective, with 2 × 2 samples for each pixel. */
function drawPage(scene, page, corners) {
  const [a, b, c, d, e, f, g, h, i] = computeHomography(
    scaleCorners(corners, scene),
    scaleCorners(FULL_FRAME, page),
  );
  const desk = scene.data.slice();
  const blended = Float32Array.from(desk);
  for (let y = 0.25; y < scene.height; y += 0.5) {
    for (let x = 0.25; x < scene.width; x += 0.5) {
      const pageX = (a * x + b * y + c) / (g * x + h * y + i);
      const pageY = (d * x + e * y + f) / (g * x + h * y + i);
      if (pageX < 0 || pageY < 0 || pageX >= page.width || pageY >= page.height) continue;
      const source = ((pageY | 0) * page.width + (pageX | 0)) * page.channels;
      const target = ((y | 0) * scene.width + (x | 0)) * scene.channels;
      for (let channel = 0; channel < 3; channel++) {
        blended[target + channel] += (page.data[source + channel] - desk[target + channel]) / 4;
      }
    }
  }
  scene.data.set(blended);
}

function applyLight({ data, width, height }, getLight, noise, random) {
  for (let y = 0, offset = 0; y < height; y++) {
    for (let x = 0; x < width; x++, offset += 4) {
      const light = getLight(x / width, y / height);
      const error = (2 * random() - 1) * noise;
      for (let channel = 0; channel < 3; channel++) {
        data[offset + channel] = data[offset + channel] * light + error;
      }
    }
  }
}

/**
 * Renders a photo of a desk.
 * @param {object} [options]
 * @param {{page: Image, corners: Corners}[]} [options.sheets] From the bottom one to the top one.
 * @param {(x: number, y: number) => number} [options.getLight] The gain at a position in fractions.
 * @param {number} [options.noise] Amplitude in gray levels.
 * @returns {Image}
 */
export function renderScene({
  size = { width: 360, height: 480 },
  deskColor = WOOD,
  sheets = [{ page: createForm(), corners: TILTED_CORNERS }],
  getLight = () => 1,
  noise = 3,
  seed = 1,
} = {}) {
  const scene = createImage(size, deskColor);
  for (const { page, corners } of sheets) drawPage(scene, page, corners);
  applyLight(scene, getLight, noise, createRandom(seed));
  return scene;
}

/**
 * Averages each pixel with its neighbours along one axis, as a moving camera does.
 * @param {"x" | "y"} axis
 * @returns {Image}
 */
export function blurImage(image, axis, radius) {
  const { data, width, channels } = image;
  const stride = axis === "x" ? channels : width * channels;
  const blurred = data.map((value, index) => {
    let sum = 0;
    for (let step = -radius; step <= radius; step++) sum += data[index + step * stride] ?? value;
    return sum / (2 * radius + 1);
  });
  return { ...image, data: blurred };
}

/** Returns the largest difference between a coordinate of `actual` and that of `expected`. */
export function computeCornerError(actual, expected) {
  const expectedValues = expected.flat();
  return Math.max(...actual.flat().map((value, index) => Math.abs(value - expectedValues[index])));
}
