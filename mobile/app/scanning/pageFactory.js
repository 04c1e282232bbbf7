import { LONG_SIDE_BY_QUALITY } from "@quadrille/api-contract";
import { randomUUID } from "expo-crypto";
import { createPagePath } from "../stores/filePaths";

const MIN_SHORT_SIDE = 800;

export class ImageTooSmallError extends Error {
  name = "ImageTooSmallError";
}

export function createPageFactory({ files, images, settingsStore }) {
  return {
    /** Stores the photo at `uri` as a page. The caller deletes `uri`. */
    async createPage(uri, { source }) {
      const maxLongSide = LONG_SIDE_BY_QUALITY[settingsStore.getState().imageQuality];
      const { uri: jpegUri, ...sizes } = await images.saveJpeg(uri, { maxLongSide });
      const shortSide = Math.min(sizes.sourceWidth, sizes.sourceHeight);
      if (shortSide < MIN_SHORT_SIDE) {
        await files.deleteCached(jpegUri);
        throw new ImageTooSmallError(
          `The short side is ${shortSide} px, under ${MIN_SHORT_SIDE} px.`,
        );
      }
      const imagePath = createPagePath();
      await files.moveFromCache(jpegUri, imagePath);
      return {
        id: randomUUID(),
        imagePath,
        ...sizes,
        rotation: 0,
        source,
        sourcePath: null,
        corners: null,
        isBlurry: false,
      };
    },
  };
}
