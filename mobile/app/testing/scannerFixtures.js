import { createFakeCamera } from "@quadrille/dev-mobile/testing/fakeCamera";
import { createFakeServices } from "@quadrille/dev-mobile/testing/fakeServices";
import { createMemoryFiles } from "@quadrille/dev-mobile/testing/memoryFiles";
import { createForm, renderScene, TILTED_CORNERS } from "@quadrille/page-detection/testing";
import { AlphaType, ColorType, ImageFormat, Skia } from "@shopify/react-native-skia";
import { createBitmaps } from "../services/bitmaps";

// Scenes are small so that they render quickly. Each stands for a photo this many times larger.
const PHOTO_SCALE = 5;
const SCENE_SIZE = { width: 480, height: 640 };

/** Returns the JPEG bytes of RGBA pixels. */
export function encodePixels({ data, width, height }) {
  const format = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
  const image = Skia.Image.MakeImage(format, Skia.Data.fromBytes(new Uint8Array(data)), 4 * width);
  return image.encodeToBytes(ImageFormat.JPEG, 90);
}

/** Returns the JPEG bytes of a photo of a form, whose entries depend on `formSeed`, on a desk. */
export function createPhoto({ formSeed = 1, corners = TILTED_CORNERS, ...sceneOptions } = {}) {
  const sheets = [{ page: createForm(formSeed), corners }];
  return encodePixels(renderScene({ size: SCENE_SIZE, sheets, ...sceneOptions }));
}

export function decodePixels(bytes) {
  return createBitmaps().processImage(bytes, (bitmap) => bitmap.readPixels());
}

/** The `images` service for sources that are JPEG bytes, which it saves unchanged. */
function createPassThroughImages(files) {
  let outputCount = 0;
  return {
    async saveJpeg(bytes) {
      const { width, height } = createBitmaps().processImage(bytes, (bitmap) => bitmap);
      outputCount += 1;
      const uri = `file:///cache/ImageManipulator/${outputCount}.jpg`;
      files.cached.set(uri, bytes);
      return {
        uri,
        width,
        height,
        sourceWidth: PHOTO_SCALE * width,
        sourceHeight: PHOTO_SCALE * height,
      };
    },
  };
}

/** Fake services in which Skia and page detection are real, with a camera that is allowed. */
export function createScannerServices(cameraOptions) {
  const files = createMemoryFiles();
  return createFakeServices({
    bitmaps: createBitmaps(),
    camera: createFakeCamera({ isGranted: true, ...cameraOptions }),
    files,
    images: createPassThroughImages(files),
  });
}
