import { limitLongSide } from "../utils/pageSize";
import { SOURCE_JPEG_QUALITY } from "./jpegQuality";

const MIN_SHORT_SIDE = 800;

// Larger gives a small page more pixels; decoded, this size holds 32 MB.
const MAX_LONG_SIDE = 3264;

// Android's JPEG encoder turns transparent pixels black, which would hide black text.
const MIME_TYPES_WITH_ALPHA = ["image/png", "image/webp"];

export class ImageTooSmallError extends Error {
  name = "ImageTooSmallError";
}

/** Returns the result of `images.saveJpeg` with `jpegBytes` in place of its temporary file. */
export async function encodeJpeg(source, options, { images, files }) {
  const { uri, ...sizes } = await images.saveJpeg(source, options);
  try {
    return { ...sizes, jpegBytes: await files.readCachedBytes(uri) };
  } finally {
    await files.deleteCached(uri);
  }
}

function encodeJpegOnWhite(bitmap) {
  const size = limitLongSide(bitmap, MAX_LONG_SIDE);
  return {
    ...size,
    sourceWidth: bitmap.width,
    sourceHeight: bitmap.height,
    jpegBytes: bitmap.resize(size).encodeJpeg(SOURCE_JPEG_QUALITY),
  };
}

/**
 * Returns `{jpegBytes, width, height}` of the upright, uncropped photo from which a page is cut.
 *
 * @param {string | object} photo A URI or a native image reference.
 * @param {string} [mimeType] That of the file at the URI.
 */
export async function encodeSourcePhoto(photo, mimeType, services) {
  const { bitmaps, files } = services;
  const { sourceWidth, sourceHeight, ...encoded } = MIME_TYPES_WITH_ALPHA.includes(mimeType)
    ? bitmaps.processImage(await files.readCachedBytes(photo), encodeJpegOnWhite)
    : await encodeJpeg(
        photo,
        { maxLongSide: MAX_LONG_SIDE, quality: SOURCE_JPEG_QUALITY },
        services,
      );
  const shortSide = Math.min(sourceWidth, sourceHeight);
  if (shortSide < MIN_SHORT_SIDE) {
    throw new ImageTooSmallError(`The short side is ${shortSide} px, under ${MIN_SHORT_SIDE} px.`);
  }
  return encoded;
}
