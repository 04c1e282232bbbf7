function listSamplePositions(sourceLength, length) {
  return Float32Array.from({ length }, (_, index) =>
    Math.min(sourceLength - 1, Math.max(0, ((index + 0.5) * sourceLength) / length - 0.5)),
  );
}

/**
 * Resizes a one-channel raster by bilinear interpolation, which is adequate down to half the size.
 * A line crop is so small that a call to sharp would cost more than this loop.
 */
export function resizeRaster(source, width, height) {
  const xs = listSamplePositions(source.width, width);
  const ys = listSamplePositions(source.height, height);
  const data = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    const upperOffset = Math.floor(ys[y]) * source.width;
    const lowerOffset = Math.ceil(ys[y]) * source.width;
    const weightY = ys[y] - Math.floor(ys[y]);
    for (let x = 0; x < width; x++) {
      const left = Math.floor(xs[x]);
      const right = Math.ceil(xs[x]);
      const weightX = xs[x] - left;
      const upper =
        source.data[upperOffset + left] * (1 - weightX) +
        source.data[upperOffset + right] * weightX;
      const lower =
        source.data[lowerOffset + left] * (1 - weightX) +
        source.data[lowerOffset + right] * weightX;
      data[y * width + x] = upper + (lower - upper) * weightY + 0.5;
    }
  }
  return { data, width, height, channels: 1 };
}
