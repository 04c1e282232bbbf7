// Draws the icon and splash images in mobile/assets. Run it with `node dev/drawAppIcons.js`.
import path from "node:path";
import sharp from "sharp";

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, "../mobile/assets");
const IMAGE_SIZE = 1024;

// The letter Q on squared paper: "#" is a paper cell, "A" the amber cell, "." an empty cell.
const MARK_ROWS = ["####.", "#..#.", "#..#.", "####.", "....A"];
const COLOR_BY_SYMBOL = { "#": "#f4f4f4", A: "#ffaa00", ".": "#1c1c1c" };

/** `markFraction` is the mark's share of the width. Android masks an adaptive icon to 0.61. */
const IMAGES = [
  { name: "icon.png", markFraction: 0.66, isOpaque: true, symbols: "#A." },
  { name: "splash-icon.png", markFraction: 0.62, isOpaque: false, symbols: "#A." },
  { name: "adaptive-icon.png", markFraction: 0.42, isOpaque: false, symbols: "#A" },
];

function createSvg({ markFraction, symbols }) {
  const viewSize = MARK_ROWS.length / markFraction;
  const origin = (MARK_ROWS.length - viewSize) / 2;
  const cells = MARK_ROWS.flatMap((row, y) =>
    [...row].map((symbol, x) =>
      symbols.includes(symbol)
        ? `<rect x="${x + 0.05}" y="${y + 0.05}" width="0.9" height="0.9" rx="0.16" fill="${COLOR_BY_SYMBOL[symbol]}"/>`
        : "",
    ),
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}"
    viewBox="${origin} ${origin} ${viewSize} ${viewSize}">${cells.join("")}</svg>`;
}

for (const image of IMAGES) {
  await sharp(Buffer.from(createSvg(image)))
    // The App Store rejects an icon with an alpha channel.
    .flatten(image.isOpaque)
    .png({ compressionLevel: 9 })
    .toFile(path.join(OUTPUT_DIRECTORY, image.name));
}
