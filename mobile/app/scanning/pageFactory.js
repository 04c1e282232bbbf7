import { LONG_SIDE_BY_QUALITY } from "@quadrille/api-contract";
import {
  computePageSize,
  DETECTION_LONG_SIDE,
  detectPageCorners,
  FULL_FRAME,
  isBlurry,
  REFINEMENT_LONG_SIDE,
  refinePageCorners,
  SHARPNESS_LONG_SIDE,
} from "@quadrille/page-detection";
import { randomUUID } from "expo-crypto";
import { createPagePath } from "../stores/filePaths";
import { limitLongSide } from "../utils/pageSize";

const MIN_SHORT_SIDE = 800;
const PAGE_JPEG_QUALITY = 0.8;

// The uncropped photo. Larger gives a small page more pixels; decoded, this size holds 32 MB.
const SOURCE_OPTIONS = { maxLongSide: 3264, quality: 0.92 };

export class ImageTooSmallError extends Error {
  name = "ImageTooSmallError";
}

/**
 * Returns the image in which the corners of `page` are adjusted. A converted document has lost its
 * uncropped photos, which leaves the page itself.
 */
export function getSourceImage(page) {
  return page.sourcePath
    ? {
        path: page.sourcePath,
        width: page.sourceWidth,
        height: page.sourceHeight,
        corners: page.corners,
      }
    : { path: page.imagePath, width: page.width, height: page.height, corners: null };
}

function findCorners(photo) {
  const reduced = photo.resize(limitLongSide(photo, REFINEMENT_LONG_SIDE));
  const detection = detectPageCorners(
    reduced.resize(limitLongSide(reduced, DETECTION_LONG_SIDE)).readPixels(),
  );
  return detection && refinePageCorners(reduced.readPixels(), detection.corners);
}

function rectifyPage(photo, corners, maxLongSide) {
  const outline = corners ?? FULL_FRAME;
  const size = computePageSize(outline, photo, maxLongSide);
  const page = photo.warp(outline, size);
  return {
    ...size,
    corners,
    isBlurry: isBlurry(page.resize(limitLongSide(page, SHARPNESS_LONG_SIDE)).readPixels()),
    jpegBytes: page.encodeJpeg(PAGE_JPEG_QUALITY),
  };
}

/** Turns photos into stored pages. Corners of null stand for the whole photo. */
export function createPageFactory({ bitmaps, files, images, settingsStore }) {
  async function writePageImage(sourcePath, getCorners) {
    const maxLongSide = LONG_SIDE_BY_QUALITY[settingsStore.getState().imageQuality];
    const { jpegBytes, ...fields } = bitmaps.processImage(
      await files.readBytes(sourcePath),
      (photo) => rectifyPage(photo, getCorners(photo), maxLongSide),
    );
    const imagePath = createPagePath();
    await files.write(imagePath, jpegBytes);
    return { ...fields, imagePath };
  }

  async function writeSourceImage(photo) {
    const { uri, width, height, sourceWidth, sourceHeight } = await images.saveJpeg(
      photo,
      SOURCE_OPTIONS,
    );
    try {
      const shortSide = Math.min(sourceWidth, sourceHeight);
      if (shortSide < MIN_SHORT_SIDE) {
        throw new ImageTooSmallError(
          `The short side is ${shortSide} px, under ${MIN_SHORT_SIDE} px.`,
        );
      }
      const sourcePath = createPagePath();
      await files.moveFromCache(uri, sourcePath);
      return { sourcePath, sourceWidth: width, sourceHeight: height };
    } finally {
      await files.deleteCached(uri);
    }
  }

  return {
    /**
     * Stores a photo, and the page that is found in it, and returns the page's record.
     *
     * @param {string | object} photo A URI or a native image reference, which the caller frees.
     */
    async createPage(photo, { source }) {
      const sourceFields = await writeSourceImage(photo);
      try {
        const imageFields = await writePageImage(sourceFields.sourcePath, findCorners);
        return { id: randomUUID(), rotation: 0, source, ...sourceFields, ...imageFields };
      } catch (error) {
        await files.delete(sourceFields.sourcePath);
        throw error;
      }
    },

    /** Writes a new image of `page`, cropped to `corners`, and returns the changes to its record. */
    async cropPage(page, corners) {
      const { path, width, height } = getSourceImage(page);
      const imageFields = await writePageImage(path, () => corners);
      return { sourcePath: path, sourceWidth: width, sourceHeight: height, ...imageFields };
    },

    /** Returns the corners that `createPage` finds in the source image of `page`. */
    async detectCorners(page) {
      return bitmaps.processImage(await files.readBytes(getSourceImage(page).path), findCorners);
    },
  };
}
