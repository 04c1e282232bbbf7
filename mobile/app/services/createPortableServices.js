import { createApi } from "./api";
import { createBitmaps } from "./bitmaps";
import { createCamera } from "./camera";
import { createImages } from "./images";
import { createNetwork } from "./network";
import { createPhotoPicker } from "./photoPicker";
import { createStorage } from "./storage";

/** Creates the services whose libraries load on every platform that Expo supports. */
export function createPortableServices({ apiUrl, files, deviceIdentity }) {
  return {
    api: createApi({ apiUrl, files, deviceIdentity }),
    bitmaps: createBitmaps(),
    camera: createCamera(),
    images: createImages(),
    network: createNetwork(),
    photoPicker: createPhotoPicker(),
    storage: createStorage(),
  };
}
