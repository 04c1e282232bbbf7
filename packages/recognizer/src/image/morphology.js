import { pixelMath } from "./pixelMath.js";
import { createRaster, cropRaster, getRasterBox, pasteRaster, WHITE } from "./raster.js";

const { PACK_SIZE, createPackView, getMaxima, getMinima, readPack, writePack } = pixelMath;

/** Replaces each pixel by the larger or smaller of it and the one `offset` later. */
function spreadExtremes(data, offset, isMaximum) {
  const view = createPackView(data);
  for (let index = 0, end = data.length - offset; index < end; index += PACK_SIZE) {
    const first = readPack(view, index);
    const second = readPack(view, index + offset);
    writePack(view, index, isMaximum ? getMaxima(first, second) : getMinima(first, second));
  }
}

/** Doubles the window in each pass, so the time is logarithmic in `radius`. */
function filterExtremes(raster, radius, isMaximum) {
  const padded = createRaster(raster.width + 2 * radius, raster.height + 2 * radius);
  padded.data.fill(isMaximum ? 0 : WHITE);
  pasteRaster(padded, raster, { left: radius, top: radius });
  for (let size = 1; size < 2 * radius + 1; size *= 2) {
    const offset = Math.min(size, 2 * radius + 1 - size);
    spreadExtremes(padded.data, offset, isMaximum);
    spreadExtremes(padded.data, offset * padded.width, isMaximum);
  }
  return cropRaster(padded, getRasterBox(raster));
}

/** The maximum over a square of side `2 * radius + 1`. */
export function dilateRaster(raster, radius) {
  return filterExtremes(raster, radius, true);
}

/** The minimum over a square of side `2 * radius + 1`. */
export function erodeRaster(raster, radius) {
  return filterExtremes(raster, radius, false);
}
