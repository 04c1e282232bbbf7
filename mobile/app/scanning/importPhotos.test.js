import { createFakeServices } from "@quadrille/dev-mobile/testing/fakeServices";
import { createRuntime } from "../createRuntime";
import { importPhotos } from "./importPhotos";

let runtime;
let photos;

beforeEach(async () => {
  runtime = createRuntime(createFakeServices());
  runtime.photoPicker.photos = new Array(3).fill({ width: 6048, height: 8064 });
  photos = await runtime.photoPicker.pickPhotos();
});

test("stores each page before it decodes the next photo", async () => {
  const { createPage } = runtime.pageFactory;
  const storedPageCounts = [];
  jest.spyOn(runtime.pageFactory, "createPage").mockImplementation((...parameters) => {
    storedPageCounts.push(runtime.draftStore.getState().getPages().length);
    return createPage(...parameters);
  });

  await importPhotos(photos, { ...runtime, onProgress: jest.fn() });

  expect(storedPageCounts).toEqual([0, 1, 2]);
});

test("deletes the picker's copies", async () => {
  await importPhotos(photos, { ...runtime, onProgress: jest.fn() });

  expect(runtime.files.cached.size).toBe(0);
});
