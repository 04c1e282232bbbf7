import { createPortableServices } from "@quadrille/mobile/app/services/createPortableServices";
import { createBrowserCamera } from "./browserCamera";
import { createBrowserFiles } from "./browserFiles";

const DEVICE_ID_KEY = "deviceId";

function createBrowserDeviceIdentity() {
  if (!localStorage.getItem(DEVICE_ID_KEY)) {
    localStorage.setItem(DEVICE_ID_KEY, crypto.randomUUID());
  }
  return { getDeviceId: async () => localStorage.getItem(DEVICE_ID_KEY) };
}

/** Downloads each file, in place of the share sheet's Save to Files. */
function createBrowserSharing({ files }) {
  return {
    async shareWorkbooks(workbooks) {
      for (const { path, fileName } of workbooks) {
        Object.assign(document.createElement("a"), {
          href: files.getUri(path),
          download: fileName,
        }).click();
      }
    },
  };
}

export function createBrowserServices({ apiUrl, billing }) {
  const files = createBrowserFiles();
  const deviceIdentity = createBrowserDeviceIdentity();
  return {
    ...createPortableServices({ apiUrl, files, deviceIdentity }),
    billing,
    camera: createBrowserCamera(),
    deviceIdentity,
    files,
    sharing: createBrowserSharing({ files }),
  };
}
