/** Returns the size of an image after its `rotation`, in degrees, is applied. */
export function getRotatedSize({ width, height, rotation }) {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Returns the largest size with the aspect ratio of `size` that fits in `bounds`. */
export function getContainedSize(size, bounds) {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

/** Returns `size` in whole pixels, reduced if its long side exceeds `maxLongSide`. */
export function limitLongSide({ width, height }, maxLongSide) {
  const scale = Math.min(1, maxLongSide / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
