import { computeHomography, FULL_FRAME, scaleCorners } from "@quadrille/page-detection";
import {
  AlphaType,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
} from "@shopify/react-native-skia";

/**
 * @typedef {object} Bitmap Pixels in native memory. Its methods block the JavaScript thread.
 * @property {number} width
 * @property {number} height
 * @property {(corners: number[][], size: {width: number, height: number}) => Bitmap} warp Maps
 *   `corners`, in fractions, onto a rectangle of `size`. What lies outside the bitmap becomes white.
 *   Skia skips mipmaps under perspective, so reduce by more than half with `resize`.
 * @property {(size: {width: number, height: number}) => Bitmap} resize
 * @property {() => import("@quadrille/page-detection").Image} readPixels
 * @property {(quality: number) => Uint8Array} encodeJpeg `quality` is from 0 to 1.
 */

function getImageSize(image) {
  return { width: image.width(), height: image.height() };
}

function decodeImage(bytes) {
  const data = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new Error(`Skia cannot decode the image of ${bytes.length} bytes.`);
  return image;
}

function warpImage(image, corners, size) {
  // A raster surface. A GPU surface is limited in size, and unavailable in the background on iOS.
  const surface = Skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error(`Skia cannot allocate ${size.width} × ${size.height} pixels.`);
  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color("white"));
    canvas.concat(
      computeHomography(scaleCorners(corners, getImageSize(image)), scaleCorners(FULL_FRAME, size)),
    );
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear);
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

function readPixels(image) {
  const size = getImageSize(image);
  // The default is the platform's own channel order, which may be BGRA.
  const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  return { ...size, channels: 4, data: image.readPixels(0, 0, { ...size, ...format }) };
}

/** Adds `image`, and every image that is derived from it, to `ownedImages`. */
function createBitmap(image, ownedImages) {
  ownedImages.push(image);
  const warp = (corners, size) => createBitmap(warpImage(image, corners, size), ownedImages);
  return {
    ...getImageSize(image),
    warp,
    resize: (size) => warp(FULL_FRAME, size),
    readPixels: () => readPixels(image),
    encodeJpeg: (quality) => image.encodeToBytes(ImageFormat.JPEG, Math.round(quality * 100)),
  };
}

export function createBitmaps() {
  return {
    /**
     * Decodes an image file's bytes and returns the result of `callback`. Then it frees the bitmap
     * and all that were derived from it, which must not wait for garbage collection.
     *
     * @param {Uint8Array} bytes Must span its whole buffer, which is what Skia copies.
     * @param {(bitmap: Bitmap) => T} callback Synchronous.
     * @returns {T}
     * @template T
     */
    processImage(bytes, callback) {
      const ownedImages = [];
      try {
        return callback(createBitmap(decodeImage(bytes), ownedImages));
      } finally {
        for (const image of ownedImages) image.dispose();
      }
    },
  };
}
