import { createPhoto, createScannerServices } from "../testing/scannerFixtures";
import { analyzePicture } from "./frameAnalysis";

const PICTURE = { source: createPhoto({ sheets: [] }), previewRotation: 270 };

test("turns the picture into the orientation of the preview", async () => {
  const services = createScannerServices();
  const saveJpeg = jest.spyOn(services.images, "saveJpeg");
  await analyzePicture(PICTURE, services);
  expect(saveJpeg.mock.lastCall[1]).toEqual({ maxLongSide: 960, rotation: 270 });
});

test("deletes the frame's file when it cannot be decoded", async () => {
  const services = createScannerServices();
  jest.spyOn(services.files, "readCachedBytes").mockResolvedValue(new Uint8Array(3));
  await expect(analyzePicture(PICTURE, services)).rejects.toThrow("cannot decode");
  expect(services.files.cached.size).toBe(0);
});
