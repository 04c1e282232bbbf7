import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { limitLongSide } from "../utils/pageSize";

const JPEG_QUALITY = 0.8;

export function createImages() {
  return {
    /**
     * Decodes an image of any format that the system reads, applies its EXIF orientation, and saves
     * it in the cache as a JPEG without metadata. It is never enlarged.
     *
     * @param {string | object} source A URI or a native image reference.
     * @returns {Promise<{uri: string, width: number, height: number, sourceWidth: number, sourceHeight: number}>}
     */
    async saveJpeg(source, { maxLongSide, rotation = 0, quality = JPEG_QUALITY }) {
      const context = ImageManipulator.manipulate(source);
      let original;
      let result;
      try {
        original = await context.renderAsync();
        if (Math.max(original.width, original.height) > maxLongSide) {
          context.resize(limitLongSide(original, maxLongSide));
        }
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
