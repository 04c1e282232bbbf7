function createBlankBitmap({ width, height }) {
  return {
    width,
    height,
    warp: (corners, size) => createBlankBitmap(size),
    resize: createBlankBitmap,
    readPixels: () => ({ data: new Uint8Array(4), width: 1, height: 1, channels: 4 }),
    encodeJpeg: () => ({ width, height }),
  };
}

/** The `bitmaps` service for images that are only `{width, height}`. It never shows a page. */
export function createFakeBitmaps() {
  return { processImage: (image, callback) => callback(createBlankBitmap(image)) };
}
