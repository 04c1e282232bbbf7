import {
  createForm,
  createImage,
  fillRectangle,
  PAPER,
  shiftCorners,
  TILTED_CORNERS,
} from "@quadrille/page-detection/testing";
import { FULL_FRAME } from "@quadrille/page-detection";
import { ImageFormat, Skia } from "@shopify/react-native-skia";
import { createRuntime } from "../createRuntime";
import {
  createPhoto,
  createScannerServices,
  decodePixels,
  encodePixels,
} from "../testing/scannerFixtures";
import { ImageTooSmallError } from "./sourcePhoto";

const PHOTO = createPhoto();
const LEFT_HALF = FULL_FRAME.map(([x, y]) => [x / 2, y]);

function createFactory() {
  const { pageFactory, files, settingsStore } = createRuntime(createScannerServices());
  const createPage = (photo) => pageFactory.createPage(photo, { source: "camera" });
  return { ...pageFactory, createPage, files, settingsStore };
}

/** Returns whether the pixel at a position in fractions is dark. */
function isDark({ data, width, height }, x, y) {
  return data[4 * (Math.floor(y * height) * width + Math.floor(x * width))] < 150;
}

test("rectifies a tilted page, so that its marks return to their printed positions", async () => {
  const sheet = createImage({ width: 100, height: 100 }, PAPER);
  for (const position of [20, 49, 78]) {
    fillRectangle(sheet, { x: position, y: position, width: 2, height: 2 }, [0, 0, 0]);
  }
  const { createPage, files } = createFactory();
  const page = await createPage(
    createPhoto({ sheets: [{ page: sheet, corners: TILTED_CORNERS }] }),
  );

  const pixels = decodePixels(files.stored.get(page.imagePath));
  const diagonal = Array.from({ length: 100 }, (_, index) => index);
  const actual = diagonal.filter((index) =>
    isDark(pixels, (index + 0.5) / 100, (index + 0.5) / 100),
  );
  expect(actual).toEqual([20, 21, 49, 50, 78, 79]);
});

test("keeps a scan whole, and does not crop to its table", async () => {
  const page = await createFactory().createPage(encodePixels(createForm()));
  expect(page).toMatchObject({ corners: null, width: 420, height: 594, isBlurry: false });
});

test("keeps an imported photo whole, although it shows a page's edges", async () => {
  const { pageFactory } = createRuntime(createScannerServices());
  const page = await pageFactory.createPage(PHOTO, { source: "library" });
  expect(page).toMatchObject({ corners: null, width: 480, height: 640 });
});

test.each([
  ["standard", 1600],
  ["high", 2400],
])("limits the long side at %s quality to %i px", async (imageQuality, expected) => {
  const { createPage, files, settingsStore } = createFactory();
  settingsStore.setState({ imageQuality });
  const page = await createPage(encodePixels(createImage({ width: 200, height: 2500 }, PAPER)));
  expect(decodePixels(files.stored.get(page.imagePath)).height).toBe(expected);
});

test("refuses a small photo and leaves no file", async () => {
  const { createPage, files } = createFactory();
  await expect(createPage(createPhoto({ size: { width: 150, height: 200 } }))).rejects.toThrow(
    ImageTooSmallError,
  );
  expect([...files.cached.keys(), ...files.stored.keys()]).toEqual([]);
});

test("puts white behind a transparent PNG", async () => {
  const { pageFactory, files } = createRuntime(createScannerServices());
  const uri = "file:///cache/ImagePicker/table.png";
  const image = Skia.Surface.Make(800, 800).makeImageSnapshot();
  files.cached.set(uri, image.encodeToBytes(ImageFormat.PNG));

  const page = await pageFactory.createPage(uri, { source: "library", mimeType: "image/png" });

  expect(isDark(decodePixels(files.stored.get(page.sourcePath)), 0.5, 0.5)).toBe(false);
});

test("cropping to the whole photo restores what was cropped away", async () => {
  const { createPage, cropPage } = createFactory();
  expect(await cropPage(await createPage(PHOTO), null)).toMatchObject({ width: 480, height: 640 });
});

test("cropping a page that has no photo keeps its old image as the photo", async () => {
  const { createPage, cropPage } = createFactory();
  const page = { ...(await createPage(encodePixels(createForm()))), sourcePath: null };
  expect(await cropPage(page, LEFT_HALF)).toMatchObject({ sourcePath: page.imagePath, width: 210 });
});

test("fills what lies outside the photo with white", async () => {
  const { createPage, cropPage, files } = createFactory();
  const { imagePath } = await cropPage(await createPage(PHOTO), shiftCorners(FULL_FRAME, -0.05, 0));
  expect(isDark(decodePixels(files.stored.get(imagePath)), 0.02, 0.5)).toBe(false);
});
