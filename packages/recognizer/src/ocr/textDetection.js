import { freeBuffer } from "../image/arena.js";
import { createRaster } from "../image/raster.js";

/** @typedef {import("../pageContent.js").Raster} Raster */

// In pixels. The network's runtime keeps about 150 bytes for each pixel of its largest input.
const MAX_INPUT_AREA = 700_000;
// In rows: the context that a half gets beyond the cut. A multiple of the network's stride.
const OVERLAP = 96;

function selectRows({ data, width, channels }, top, bottom) {
  const rows = data.subarray(top * width * channels, bottom * width * channels);
  return { data: rows, width, height: bottom - top, channels };
}

/**
 * Runs the detection network on a raster, or on each half of a large one.
 *
 * @param {import("./networks.js").Networks["detectText"]} detectText
 * @param {Raster} raster
 * @returns {Promise<Raster>}
 */
export async function createTextMask(detectText, raster) {
  const { width, height } = raster;
  const mask = createRaster(width, height);
  if (width * height <= MAX_INPUT_AREA || height < 4 * OVERLAP) {
    const output = await detectText(raster);
    mask.data.set(output);
    freeBuffer(output.buffer);
    return mask;
  }
  const cutY = OVERLAP * Math.round(height / 2 / OVERLAP);
  mask.data.set(await detectText(selectRows(raster, 0, cutY + OVERLAP)));
  const lowerHalf = await detectText(selectRows(raster, cutY - OVERLAP, height));
  mask.data.set(lowerHalf.subarray(OVERLAP * width), cutY * width);
  return mask;
}
