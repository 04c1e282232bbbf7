import { getRotatedSize, limitLongSide } from "@quadrille/mobile/app/utils/pageSize";
import { createFakeBilling } from "../fakeBilling";
import { createFakeApi } from "./fakeApi";
import { createFakeBitmaps } from "./fakeBitmaps";
import { createFakeCamera } from "./fakeCamera";
import { createMemoryFiles } from "./memoryFiles";
import { createMemoryStorage } from "./memoryStorage";

/** An image here is the object `{width, height}` in place of a file's bytes. */
function createFakeImages(files) {
  let outputCount = 0;
  return {
    async saveJpeg(sourceUri, { maxLongSide, rotation = 0 }) {
      const source = await files.readCachedBytes(sourceUri);
      if (!source.width) throw new Error(`The file "${sourceUri}" is not an image.`);
      const size = getRotatedSize({ ...limitLongSide(source, maxLongSide), rotation });
      outputCount += 1;
      const uri = `file:///cache/ImageManipulator/${outputCount}.jpg`;
      files.cached.set(uri, size);
      return { uri, ...size, sourceWidth: source.width, sourceHeight: source.height };
    },
  };
}

/** Returns its `photos`, each `{fileName, width, height}`. */
function createFakePhotoPicker(files) {
  const photoPicker = {
    photos: [],
    pickPhotos: async () =>
      photoPicker.photos.map(({ fileName = null, ...image }, index) => {
        const uri = `file:///cache/ImagePicker/${index}.jpg`;
        files.cached.set(uri, image);
        return { uri, fileName };
      }),
  };
  return photoPicker;
}

function createFakeNetwork() {
  const listeners = new Set();
  let isOnline = true;
  return {
    setOnline(newValue) {
      isOnline = newValue;
      for (const listener of listeners) listener(isOnline);
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
  };
}

/** Records the argument of each call in `shares`. */
function createFakeSharing() {
  const shares = [];
  return { shares, shareWorkbooks: async (workbooks) => shares.push(workbooks) };
}

/** In-memory replacements for every service of `App`, for Jest. */
export function createFakeServices(overrides = {}) {
  const files = overrides.files ?? createMemoryFiles();
  return {
    api: createFakeApi(),
    billing: createFakeBilling(),
    bitmaps: createFakeBitmaps(),
    camera: createFakeCamera(),
    files,
    images: createFakeImages(files),
    network: createFakeNetwork(),
    photoPicker: createFakePhotoPicker(files),
    sharing: createFakeSharing(),
    storage: createMemoryStorage(),
    ...overrides,
  };
}
