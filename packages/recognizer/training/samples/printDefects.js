// What printers, copiers and the removal of rulings do to printed text.
import { FONT_SIZE } from "./inkImage.js";

/** The failed elements of a thermal print head, which leave pale columns. */
function addStreaks(random, { data, width }) {
  const gains = new Float32Array(width).fill(1);
  for (let count = random.getFloat(0, width / 25); count > 0; count--) {
    const x = random.getInteger(0, width);
    gains.fill(random.getFloat(0, 0.6), x, x + random.getInteger(1, 2));
  }
  for (let index = 0; index < data.length; index++) data[index] *= gains[index % width];
}

/** A worn ribbon or faded thermal paper. */
function addFading(random, { data, width }) {
  const depth = random.getFloat(0.2, 0.42);
  const [frequencyX, frequencyY] = [random.getFloat(0.02, 0.25), random.getNormal(0.06)];
  const phase = random.getFloat(0, 2 * Math.PI);
  for (let index = 0; index < data.length; index++) {
    const angle = phase + frequencyX * (index % width) + (frequencyY * index) / width;
    data[index] *= 1 - depth * (1 + Math.sin(angle));
  }
}

/** The broken strokes and the dust of a photocopy. */
function addSpeckles(random, { data, width }) {
  function drawSpeckles(density, maxSize, coverage) {
    for (let count = density * data.length; count >= 1; count--) {
      const start = random.getInteger(0, data.length);
      const size = random.getInteger(2, maxSize);
      for (let row = 0; row < size; row++) {
        data.fill(coverage, start + row * width, start + row * width + size);
      }
    }
  }
  drawSpeckles(random.getFloat(0, 0.025), 4, 0);
  drawSpeckles(random.getFloat(0, 0.0006), 2, 255);
}

/** The erasure of an underline or a cell's border also cuts the descenders that cross it. */
function cutDescenders(random, { data, width }, baseline) {
  const start = Math.round(baseline + FONT_SIZE * random.getFloat(0.09, 0.2)) * width;
  data.fill(0, start, start + random.getInteger(2, 6) * width);
}

function addUnderline(random, { data, width }, baseline) {
  const start = Math.round(baseline + FONT_SIZE * random.getFloat(0.07, 0.2)) * width;
  data.fill(255, start, start + random.getInteger(1, 3) * width);
}

const DEFECTS = [
  { probability: 0.03, addDefect: addStreaks },
  { probability: 0.04, addDefect: addFading },
  { probability: 0.05, addDefect: addSpeckles },
  { probability: 0.05, addDefect: cutDescenders },
  { probability: 0.015, addDefect: addUnderline },
];

/** @param {import("./inkImage.js").InkImage} crop Changed in place. */
export function addPrintDefects(random, crop, baseline) {
  for (const { probability, addDefect } of DEFECTS) {
    if (random.getBoolean(probability)) addDefect(random, crop, baseline);
  }
}
