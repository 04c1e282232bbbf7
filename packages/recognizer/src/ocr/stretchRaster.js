/**
 * Changes the width of a one-channel raster by linear interpolation, which is adequate down to half
 * the width. Training samples are stretched the same way.
 */
export function stretchRaster({ data: source, width: sourceWidth, height }, width) {
  const data = new Uint8Array(width * height);
  for (let x = 0; x < width; x++) {
    const position = ((x + 0.5) * sourceWidth) / width - 0.5;
    const sourceX = Math.fround(Math.min(sourceWidth - 1, Math.max(0, position)));
    const left = Math.floor(sourceX);
    const right = Math.ceil(sourceX);
    const weight = sourceX - left;
    for (let y = 0; y < height; y++) {
      const rowOffset = y * sourceWidth;
      data[y * width + x] =
        source[rowOffset + left] * (1 - weight) + source[rowOffset + right] * weight + 0.5;
    }
  }
  return { data, width, height, channels: 1 };
}
