import sharp from "sharp";

import { freeBuffer } from "./arena.js";
import { copyRaster } from "./raster.js";

// The app's High quality. Larger pages cost time and memory, and read no better.
const MAX_LONG_SIDE = 2400;
const JPEG_QUALITY = 85;

// Each page is decoded once, so libvips' operation cache would only retain users' images.
sharp.cache(false);
// More threads would save a few milliseconds a page, for more CPU time and memory.
sharp.concurrency(1);

/** Moves the pixels to the arena. */
async function readRaster(pipeline) {
  const { data, info } = await pipeline.raw().toUint8Array();
  const raster = copyRaster({ data, ...info });
  freeBuffer(data.buffer);
  return raster;
}

function createPipeline({ data, width, height, channels }) {
  return sharp(data, { raw: { width, height, channels } });
}

/**
 * Decodes a page to sRGB with its EXIF orientation applied.
 *
 * @throws {Error} With `code` "invalid_image" if the bytes cannot be decoded.
 */
export async function decodeImage(bytes) {
  try {
    return await readRaster(
      sharp(bytes, { autoOrient: true })
        .resize(MAX_LONG_SIDE, MAX_LONG_SIDE, { fit: "inside", withoutEnlargement: true })
        .flatten({ background: "white" })
        .toColourspace("srgb"),
    );
  } catch (cause) {
    const error = new Error("The page is not a decodable image.", { cause });
    throw Object.assign(error, { code: "invalid_image" });
  }
}

export function resizeColorRaster(raster, width, height) {
  return readRaster(createPipeline(raster).resize(width, height, { fit: "fill", kernel: "cubic" }));
}

export function encodeJpeg(raster) {
  return createPipeline(raster).jpeg({ quality: JPEG_QUALITY }).toBuffer();
}
