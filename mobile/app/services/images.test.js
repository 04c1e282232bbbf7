import { ImageManipulator } from "expo-image-manipulator";
import { Platform } from "react-native";
import { createImages } from "./images";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const { saveJpeg } = createImages();

/** Makes the manipulator decode an image of `size`. `images` collects the references it renders. */
function mockManipulator(size) {
  const images = [];
  const context = {
    resize: jest.fn((newSize) => (size = newSize)),
    rotate: jest.fn(),
    release: jest.fn(),
    renderAsync: jest.fn(async () => {
      images.push({
        ...size,
        release: jest.fn(),
        saveAsync: jest.fn(async () => ({ uri: "file:///out.jpg", ...size })),
      });
      return images.at(-1);
    }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, images };
}

test("saves a HEIC photo as a JPEG of quality 0.8 with its long side at the limit", async () => {
  const { images } = mockManipulator({ width: 6048, height: 8064 });

  const result = await saveJpeg("file:///photo.heic", { maxLongSide: 1600 });

  expect(result).toEqual({
    uri: "file:///out.jpg",
    width: 1200,
    height: 1600,
    sourceWidth: 6048,
    sourceHeight: 8064,
  });
  expect(images.at(-1).saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.8 });
});

test("reduces by at most half in one step on Android, whose resize does not average", async () => {
  const { context } = mockManipulator({ width: 2448, height: 3264 });

  await saveJpeg("file:///photo.jpg", { maxLongSide: 960 });

  const expected = Platform.select({ android: [1632, 960], ios: [960] });
  expect(context.resize.mock.calls.map(([{ height }]) => height)).toEqual(expected);
});

test("does not enlarge an image", async () => {
  const { context } = mockManipulator({ width: 900, height: 1200 });

  await saveJpeg("file:///screenshot.png", { maxLongSide: 1600 });

  expect(context.resize).not.toHaveBeenCalled();
});

test("applies the rotation", async () => {
  const { context } = mockManipulator({ width: 900, height: 1200 });

  await saveJpeg("file:///page.jpg", { maxLongSide: 1600, rotation: 270 });

  expect(context.rotate).toHaveBeenCalledWith(270);
});

test("releases every bitmap", async () => {
  const { context, images } = mockManipulator({ width: 6048, height: 8064 });

  await saveJpeg("file:///photo.jpg", { maxLongSide: 1600 });

  expect([context, ...images].map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1]);
});

test("releases the context when decoding fails", async () => {
  const { context } = mockManipulator({});
  context.renderAsync.mockRejectedValue(new Error("Loading bitmap failed"));

  await expect(saveJpeg("file:///damaged.jpg", { maxLongSide: 1600 })).rejects.toThrow(
    "Loading bitmap failed",
  );

  expect(context.release).toHaveBeenCalled();
});
