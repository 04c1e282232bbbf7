// Composes handwritten lines from pen trajectories of single characters. Lengths are in capital
// heights, with y downward from the baseline.
import { drawInkImage, FONT_SIZE } from "./inkImage.js";

const CAPITAL_HEIGHT = 0.75 * FONT_SIZE;

// Characters and accents that the trajectories lack, as strokes of "x,y" points.
const DRAWN_STROKES = {
  "/": ["0,10 2,5 4,0"],
  "+": ["0,5 10,5", "5,0 5,10"],
  "=": ["0,0 10,0", "0,5 10,5"],
  "✓": ["0,6 2,10 5,5 10,0"],
  "£": ["7,1 5,0 3,1 2,4 3,7 0,10 4,9 8,10", "0,5 6,5"],
  "\u0300": ["0,0 4,5"],
  "\u0301": ["0,5 4,0"],
  "\u0302": ["0,5 4,0 8,5"],
  "\u0303": ["0,4 3,0 6,4 9,0"],
  "\u0308": ["0,0 0,2", "5,1 5,3"],
};

function getBounds(strokes) {
  const points = strokes.flat();
  const [xs, ys] = [0, 1].map((axis) => points.map((point) => point[axis]));
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  return { left, top, width: Math.max(...xs) - left, height: Math.max(...ys) - top };
}

const mapPoints = (strokes, mapPoint) => strokes.map((stroke) => stroke.map(mapPoint));

/** The trajectories have no baseline, so each character gets a `[top, bottom, maxWidth]`. */
function getExtent(character, xHeight) {
  const extents = [
    ["acemnorsuvwxz", [-xHeight, 0, 1.1]],
    ["gpqy", [-xHeight, 0.4, 1]],
    ["it", [-xHeight - 0.3, 0, 0.8]],
    ["j", [-xHeight - 0.25, 0.4, 0.8]],
    ["f()/", [-1.05, 0.15, 0.9]],
    [".", [-0.07, 0, 0.07]],
    [",", [-0.1, 0.22, 0.2]],
    [":", [-0.6, -0.05, 0.2]],
    [";", [-0.55, 0.2, 0.3]],
    ["-", [-0.5, -0.38, 0.45]],
    ["'\"", [-1.05, -0.75, 0.3]],
    ["+=<>", [-0.75, -0.15, 0.6]],
    ["ºª", [-1, -0.5, 0.5]],
  ];
  return extents.find(([characters]) => characters.includes(character))?.[1] ?? [-1, 0, 1.3];
}

function pickStrokes(random, character, glyphs) {
  if (glyphs[character]) return random.pickItem(glyphs[character]);
  return DRAWN_STROKES[character].map((stroke) =>
    stroke
      .split(" ")
      .map((point) => point.split(",").map((value) => Number(value) + random.getNormal(0.4))),
  );
}

/** Rotates, stretches and bends a glyph, since each writer has only two samples of it. */
function distortStrokes(random, strokes) {
  const { left, top, width, height } = getBounds(strokes);
  const size = Math.max(width, height, 1);
  const [stretch, shearX, shearY, bendX, bendY] = [0.1, 0.07, 0.06, 0.04, 0.05].map(
    random.getNormal,
  );
  return mapPoints(strokes, (point) => {
    const [x, y] = [(point[0] - left) / size, (point[1] - top) / size];
    const bend = Math.sin(Math.PI * y);
    return [x * (1 + stretch) + shearX * y + bendX * bend, y + shearY * x + bendY * bend];
  });
}

function fitStrokes(strokes, x, [top, bottom, maxWidth]) {
  const bounds = getBounds(strokes);
  const scale = 1 / Math.max(bounds.height / (bottom - top), bounds.width / maxWidth, 1e-6);
  return mapPoints(strokes, (point) => [
    x + (point[0] - bounds.left) * scale,
    (top + bottom) / 2 + (point[1] - bounds.top - bounds.height / 2) * scale,
  ]);
}

function layOutGlyph(random, character, x, glyphs, style) {
  const [base, accent] = character.normalize("NFD");
  const scale = 1 + random.getNormal(/[.,-]/.test(base) ? 0.25 : 1.5 * style.jitter);
  const shift = random.getNormal(style.jitter);
  const [top, bottom, maxWidth] = getExtent(base, style.xHeight).map((value) => value * scale);
  const shape = distortStrokes(random, pickStrokes(random, base, glyphs));
  const strokes = fitStrokes(shape, x, [top + shift, bottom + shift, maxWidth]);
  if (!accent) return strokes;
  const accentX = x + getBounds(strokes).width / 2 - 0.1;
  const accentY = base === "i" ? top + 0.2 : top - 0.12;
  return [
    ...strokes,
    ...fitStrokes(pickStrokes(random, accent, glyphs), accentX, [accentY - 0.2, accentY, 0.35]),
  ];
}

export function canDrawPenLine(text, glyphs) {
  return [...text.normalize("NFD")].every(
    (character) => character === " " || character in glyphs || character in DRAWN_STROKES,
  );
}

/**
 * @param {Record<string, number[][][][]>[]} writers Each writer's samples by character.
 * @returns {import("./inkImage.js").InkImage}
 */
export function drawPenLine(random, text, writers) {
  const lineWriters = random.getBoolean(0.6) ? [random.pickItem(writers)] : writers;
  const style = {
    xHeight: random.getFloat(0.5, 0.72),
    jitter: random.getFloat(0.01, 0.06),
    gap: random.getFloat(0.02, 0.26),
    isJoined: random.getBoolean(0.2),
  };

  const strokes = [];
  let x = 0;
  let exitPoint = null;
  for (const character of text) {
    if (character === " ") {
      x += random.getFloat(0.35, 0.8) + style.gap;
      exitPoint = null;
      continue;
    }
    const glyph = layOutGlyph(random, character, x, random.pickItem(lineWriters), style);
    const isJoined = style.isJoined && /\p{Ll}/u.test(character);
    if (isJoined && exitPoint) strokes.push([exitPoint, glyph[0][0]]);
    exitPoint = isJoined ? glyph[0].at(-1) : null;
    strokes.push(...glyph);
    x += getBounds(glyph).width + Math.max(0, style.gap + random.getNormal(style.jitter));
  }

  const lineWidth = CAPITAL_HEIGHT * random.getFloat(0.045, 0.13);
  return drawInkImage(x * CAPITAL_HEIGHT, (context) => {
    Object.assign(context, { lineCap: "round", lineJoin: "round" });
    for (const stroke of mapPoints(strokes, (point) =>
      point.map((value) => value * CAPITAL_HEIGHT),
    )) {
      context.lineWidth = lineWidth * random.getFloat(0.9, 1.1);
      context.beginPath();
      // The offset gives a stroke of a single point a length, without which it is not drawn.
      context.moveTo(stroke[0][0] - 0.5, stroke[0][1]);
      for (const point of stroke) context.lineTo(...point);
      context.stroke();
    }
  });
}
