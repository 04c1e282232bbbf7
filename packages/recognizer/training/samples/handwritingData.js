import { readFile } from "node:fs/promises";
import path from "node:path";

import sharp from "sharp";

// One writer in this many is held out for validation.
const VALIDATION_INTERVAL = 12;

/**
 * Reads `labels.tsv` (file, writer, text) and `pen-strokes.json` (writer, character, samples,
 * strokes, points), and splits both by writer.
 */
export async function loadHandwritingData(directory) {
  const rows = (await readFile(path.join(directory, "labels.tsv"), "utf8")).trim().split("\n");
  const lines = rows.slice(1).map((row) => {
    const [file, writer, text] = row.split("\t");
    return { imagePath: path.join(directory, file), writer, text };
  });
  const lineWriters = [...new Set(lines.map(({ writer }) => writer))].sort();
  const penWriters = Object.values(
    JSON.parse(await readFile(path.join(directory, "pen-strokes.json"))),
  );

  function selectSplit(isValidation) {
    const isSelected = (_, index) => ((index + 1) % VALIDATION_INTERVAL === 0) === isValidation;
    const writers = new Set(lineWriters.filter(isSelected));
    return {
      lines: lines.filter(({ writer }) => writers.has(writer)),
      penWriters: penWriters.filter(isSelected),
    };
  }

  return { training: selectSplit(false), validation: selectSplit(true) };
}

/** @returns {Promise<import("./inkImage.js").InkImage>} */
export async function readInkImage(imagePath) {
  const { data, info } = await sharp(imagePath)
    .toColourspace("b-w")
    .raw()
    .toBuffer({ resolveWithObject: true });
  // Pencil is scaled to full coverage, since degradation fades the ink again.
  const inkLevel = data.reduce((min, level) => Math.min(min, level), 254);
  return {
    data: data.map((level) => ((255 - level) * 255) / (255 - inkLevel)),
    width: info.width,
    height: info.height,
  };
}
