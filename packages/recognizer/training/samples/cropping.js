// Cuts a line out of an ink image as loosely as text detection does, with the clutter of a page.
import { BASELINE, findInkBox, FONT_SIZE, sampleInk } from "./inkImage.js";
import { addPrintDefects } from "./printDefects.js";

/** Returns the share of the crop's height that the text fills. */
function pickFillRatio(random, { isHandwritten, hasBaseline }) {
  if (!hasBaseline) return random.getFloat(0.66, 1.02);
  return isHandwritten ? random.getFloat(0.48, 0.88) : random.getFloat(0.52, 0.8);
}

function pickWindow(random, inkBox, options) {
  const inkHeight = inkBox.bottom - inkBox.top;
  let { top, bottom } = inkBox;
  // A crop follows the ink or the whole line. That of a dash or a point always follows the line.
  if (options.hasBaseline && (inkHeight < 0.55 * FONT_SIZE || random.getBoolean(0.5))) {
    top = Math.min(top, BASELINE - 0.76 * FONT_SIZE);
    bottom = Math.max(bottom, BASELINE + 0.16 * FONT_SIZE);
  }
  const height = Math.round((bottom - top) / pickFillRatio(random, options));
  const left = inkBox.left - height * random.getFloat(0.06, 0.32);
  return {
    left,
    top: top - (height - (bottom - top)) * (0.5 + random.getNormal(0.12)),
    width: Math.round(inkBox.right - left + height * random.getFloat(0.06, 0.32)),
    height,
  };
}

function createWave(random, length, amplitude) {
  const [first, second] = [random.getFloat(0.02, 0.06), random.getFloat(0.08, 0.2)];
  const phase = random.getFloat(0, 1000);
  return Float32Array.from(
    { length },
    (_, index) =>
      amplitude * (Math.sin(first * (index + phase)) + 0.5 * Math.sin(second * (index + phase))),
  );
}

function warpInk(random, image, inkBox, window, { isHandwritten, isBlank, hasBaseline }) {
  const { width, height } = window;
  const shear = isHandwritten ? 0.08 + random.getNormal(0.16) : random.getNormal(0.02);
  const slope = (random.getNormal(0.04) * height) / Math.max(width, 3 * height);
  const amplitude = random.getFloat(0, isHandwritten ? 1.6 : 0.25);
  const [columnShiftsX, columnShiftsY, rowShiftsX, rowShiftsY] = [width, width, height, height].map(
    (length) => createWave(random, length, amplitude),
  );
  // Shifted copies of the line stand in for the lines above and below.
  const linePitch =
    Math.max(inkBox.bottom - inkBox.top, hasBaseline ? FONT_SIZE : 0) * random.getFloat(1.06, 1.4);
  const copies = [-linePitch, linePitch]
    .filter(() => random.getBoolean(0.1))
    .map((offsetY) => ({ offsetX: random.getNormal(20), offsetY }));
  if (!isBlank) copies.push({ offsetX: 0, offsetY: 0 });

  const data = new Uint8Array(width * height);
  for (const { offsetX, offsetY } of copies) {
    for (let y = 0; y < height; y++) {
      const rowX = window.left + offsetX + shear * (y - height / 2) + rowShiftsX[y];
      const rowY = window.top + offsetY + y + rowShiftsY[y] - (slope * width) / 2;
      for (let x = 0; x < width; x++) {
        const ink = sampleInk(
          image,
          rowX + x + columnShiftsX[x],
          rowY + slope * x + columnShiftsY[x],
        );
        if (ink > data[y * width + x]) data[y * width + x] = ink;
      }
    }
  }
  return { data, width, height };
}

function drawRuling({ data, width, height }, box, coverage, dashLength = Infinity) {
  for (let y = Math.max(0, Math.round(box.top)); y < Math.min(height, box.bottom); y++) {
    for (let x = Math.max(0, Math.round(box.left)); x < Math.min(width, box.right); x++) {
      if (Math.floor(x / dashLength) % 2 === 1) continue;
      data[y * width + x] = Math.max(data[y * width + x], coverage);
    }
  }
}

/** An underline or a cell's border so close that the reader gets it with the text. */
function addTouchingRuling(random, crop, textBox, baseline) {
  const top = baseline + FONT_SIZE * random.getFloat(0.02, 0.24);
  const overhang = FONT_SIZE * random.getFloat(0, 0.15);
  const box = {
    left: textBox.left - overhang,
    right: textBox.right + overhang,
    top,
    bottom: top + FONT_SIZE * random.getFloat(0.04, 0.13),
  };
  drawRuling(crop, box, Math.min(255, random.getFloat(130, 400)));
}

function addRulings(random, crop, textBox, isHandwritten) {
  const { width, height } = crop;
  const thickness = random.getFloat(1, 3.5);
  const createRow = (top) => ({ left: 0, right: width, top, bottom: top + thickness });
  const createColumn = (left) => ({ left, right: left + thickness, top: 0, bottom: height });
  const borders = [
    createRow(textBox.top - thickness - random.getFloat(2, 12)),
    createRow(textBox.bottom + random.getFloat(1, 12)),
    createColumn(textBox.left - thickness - random.getFloat(3, 16)),
    createColumn(textBox.right + random.getFloat(3, 16)),
  ];
  for (const border of borders) {
    if (random.getBoolean(0.05)) drawRuling(crop, border, random.getFloat(60, 255));
  }
  if (!isHandwritten || !random.getBoolean(0.22)) return;

  // Handwriting crosses the lines of a form, or of lined or squared paper.
  const coverage = random.getFloat(20, 110);
  const baseline = textBox.bottom - random.getFloat(0, 0.25) * (textBox.bottom - textBox.top);
  if (random.getBoolean(0.2)) {
    drawRuling(crop, createRow(baseline), 50 + coverage, random.getInteger(2, 5));
    return;
  }
  // The removal of a ruling also cuts the strokes that cross it.
  if (random.getBoolean(0.3)) {
    const start = Math.round(baseline) * width;
    crop.data.fill(0, start, start + random.getInteger(2, 4) * width);
    return;
  }
  drawRuling(crop, createRow(baseline), coverage);
  if (random.getBoolean(0.5)) return;
  const pitch = height * random.getFloat(0.45, 1);
  drawRuling(crop, createRow(baseline - pitch), coverage);
  for (let x = random.getFloat(0, pitch); x < width; x += pitch) {
    drawRuling(crop, createColumn(x), coverage);
  }
}

/**
 * @param {import("./inkImage.js").InkImage} image
 * @param {{isHandwritten: boolean, isUnderlined: boolean, hasBaseline: boolean, isBlank: boolean}}
 *   options `hasBaseline` is true for an image from `drawInkImage`. With `isBlank`, only the clutter
 *   is drawn.
 * @returns {import("./inkImage.js").InkImage | null} Null if `image` has no ink.
 */
export function cropLine(random, image, options) {
  const inkBox = findInkBox(image);
  if (!inkBox) return null;
  const window = pickWindow(random, inkBox, options);
  const crop = warpInk(random, image, inkBox, window, options);
  const textBox = {
    left: inkBox.left - window.left,
    right: inkBox.right - window.left,
    top: inkBox.top - window.top,
    bottom: inkBox.bottom - window.top,
  };
  if (options.isUnderlined) addTouchingRuling(random, crop, textBox, BASELINE - window.top);
  else if (!options.isHandwritten) addPrintDefects(random, crop, BASELINE - window.top);
  addRulings(random, crop, textBox, options.isHandwritten || options.isBlank);
  return crop;
}
