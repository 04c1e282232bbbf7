import sharp from "sharp";

import { LINE_HEIGHT } from "../../src/ocr/lineViews.js";

const MAX_INK_LEVEL = 105;
const MAX_CONTRAST_GAIN = 3;

// The crops are too small to gain from threads.
sharp.concurrency(1);
sharp.cache(false);

const openRaster = ({ data, width, height }) =>
  sharp(data, { raw: { width, height, channels: 1 } });

async function readRaster(pipeline) {
  const { data, info } = await pipeline
    .toColourspace("b-w")
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height, channels: 1 };
}

/** Returns the gray level for each ink coverage. */
function createToneCurve(random, isSharp) {
  const paperLevel = random.getBoolean(0.93)
    ? random.getFloat(248, 264)
    : random.getFloat(205, 250);
  const inkLevel = (paperLevel - 120) * random.getFloat() ** 3;
  // A gamma under 1 thickens strokes. A high contrast is a photocopy or a black-and-white scan.
  const gamma = Math.exp(random.getNormal(0.25));
  const contrast = isSharp && random.getBoolean(0.2) ? random.getFloat(1.5, 5) : 1;
  return Float32Array.from({ length: 256 }, (_, coverage) => {
    const ink = ((coverage / 255) ** gamma - 0.3) * contrast + 0.3;
    return paperLevel + (inkLevel - paperLevel) * Math.min(1, Math.max(0, ink));
  });
}

/** Stretches the contrast of a pale crop, as the recognizer does before it reads one. */
function darkenPaleInk(raster) {
  let inkLevel = 254;
  for (let index = 0; index < raster.data.length; index++) {
    inkLevel = Math.min(inkLevel, raster.data[index]);
  }
  if (inkLevel <= MAX_INK_LEVEL) return raster;
  const gain = Math.min(MAX_CONTRAST_GAIN, (255 - MAX_INK_LEVEL) / (255 - inkLevel));
  return { ...raster, data: raster.data.map((level) => 255 - gain * (255 - level)) };
}

/**
 * Simulates a photo or scan of a crop, and scales it to LINE_HEIGHT.
 *
 * @param {import("./inkImage.js").InkImage} crop
 * @param {number} minHeight The lowest height of the crop in the simulated photo, in pixels.
 */
export async function degradeCrop(random, crop, minHeight) {
  const height = Math.round(minHeight * (56 / minHeight) ** random.getFloat());
  const width = Math.max(4, Math.round((crop.width * height) / crop.height));
  const blurSigma = 0.3 + (height / minHeight) * 0.55 * random.getFloat() ** 2;
  const photo = await readRaster(
    openRaster(crop)
      .resize(width, height, { fit: "fill" })
      .blur({ sigma: blurSigma, precision: "float", minAmplitude: 0.02 }),
  );

  const toneCurve = createToneCurve(random, height > 28 && blurSigma < 0.9);
  const noiseAmplitude = 16 * random.getFloat() ** 3;
  photo.data = new Uint8ClampedArray(photo.data).map(
    (coverage) => toneCurve[coverage] + random.getFloat(-noiseAmplitude, noiseAmplitude),
  );
  const jpeg = await openRaster(photo)
    .toColourspace("b-w")
    .jpeg({ quality: random.getInteger(45, 95) })
    .toBuffer();

  const lineWidth = Math.ceil((crop.width * LINE_HEIGHT) / crop.height);
  const line = await readRaster(sharp(jpeg).resize(lineWidth, LINE_HEIGHT, { fit: "fill" }));
  return darkenPaleInk(line);
}
