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
import { PAGE_JPEG_QUALITY } from "./jpegQuality";
import { encodeSourcePhoto } from "./sourcePhoto";

/**
 * Returns `page` with the image in which its corners are adjusted. A converted document has lost its
 * uncropped photos, which leaves the page itself.
 */
export function getUncroppedPage(page) {
  if (!page.sourcePath) return { ...page, corners: null };
  return {
    ...page,
    imagePath: page.sourcePath,
    width: page.sourceWidth,
    height: page.sourceHeight,
  };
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
export function createPageFactory(services) {
  const { bitmaps, files, settingsStore } = services;

  async function writePageImage(sourceBytes, getCorners) {
    const maxLongSide = LONG_SIDE_BY_QUALITY[settingsStore.getState().imageQuality];
    const { jpegBytes, ...fields } = bitmaps.processImage(sourceBytes, (photo) =>
      rectifyPage(photo, getCorners(photo), maxLongSide),
    );
    const imagePath = createPagePath();
    await files.write(imagePath, jpegBytes);
    return { ...fields, imagePath };
  }

  return {
    /**
     * Stores a photo and its page, and returns the page's record. An imported photo stays whole,
     * since a wrong crop would go unseen in a thumbnail; the server then finds the page in it.
     *
     * @param {string | object} photo A URI or a native image reference, which the caller frees.
     * @param {{source: "camera" | "library", mimeType?: string}} options
     */
    async createPage(photo, { source, mimeType }) {
      const { jpegBytes, width, height } = await encodeSourcePhoto(photo, mimeType, services);
      const getCorners = source === "camera" ? findCorners : () => null;
      const sourcePath = createPagePath();
      try {
        await files.write(sourcePath, jpegBytes);
        return {
          id: randomUUID(),
          rotation: 0,
          source,
          sourcePath,
          sourceWidth: width,
          sourceHeight: height,
          ...(await writePageImage(jpegBytes, getCorners)),
        };
      } catch (error) {
        await files.delete(sourcePath);
        throw error;
      }
    },

    /** Writes a new image of `page`, cropped to `corners`, and returns the changes to its record. */
    async cropPage(page, corners) {
      const { imagePath, width, height } = getUncroppedPage(page);
      const imageFields = await writePageImage(await files.readBytes(imagePath), () => corners);
      return { sourcePath: imagePath, sourceWidth: width, sourceHeight: height, ...imageFields };
    },

    /** Returns the corners of the paper in the source image of `page`, or null. */
    async detectCorners(page) {
      const { imagePath } = getUncroppedPage(page);
      return bitmaps.processImage(await files.readBytes(imagePath), findCorners);
    },
  };
}
