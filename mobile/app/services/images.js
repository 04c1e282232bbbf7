import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { Platform } from "react-native";
import { PAGE_JPEG_QUALITY } from "../scanning/jpegQuality";
import { limitLongSide } from "../utils/pageSize";

// Android reads 2 × 2 pixels for each one that it writes, so a larger step would skip thin strokes.
const MAX_REDUCTION_PER_STEP = Platform.OS === "android" ? 2 : Infinity;

function addResizeSteps(context, size, maxLongSide) {
  let longSide = Math.max(size.width, size.height);
  while (longSide > maxLongSide) {
    longSide = Math.max(maxLongSide, longSide / MAX_REDUCTION_PER_STEP);
    context.resize(limitLongSide(size, longSide));
  }
}

export function createImages() {
  return {
    /**
     * Decodes an image of any format that the system reads, applies its EXIF orientation, and saves
     * it in the cache as a JPEG without metadata. It is never enlarged.
     *
     * @param {string | object} source A URI or a native image reference.
     * @returns {Promise<{uri: string, width: number, height: number, sourceWidth: number, sourceHeight: number}>}
     */
    async saveJpeg(source, { maxLongSide, rotation = 0, quality = PAGE_JPEG_QUALITY }) {
      const context = ImageManipulator.manipulate(source);
      let original;
      let result;
      try {
        original = await context.renderAsync();
        addResizeSteps(context, original, maxLongSide);
        if (rotation !== 0) context.rotate(rotation);
        result = await context.renderAsync();
        const { uri, width, height } = await result.saveAsync({
          format: SaveFormat.JPEG,
          compress: quality,
        });
        return { uri, width, height, sourceWidth: original.width, sourceHeight: original.height };
      } finally {
        // A 48 MP bitmap holds 190 MB, which must not wait for garbage collection.
        original?.release();
        result?.release();
        context.release();
      }
    },
  };
}
