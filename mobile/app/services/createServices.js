import { createBilling } from "./billing";
import { createPortableServices } from "./createPortableServices";
import { createDeviceIdentity } from "./deviceIdentity";
import { createFiles } from "./files";
import { createSharing } from "./sharing";

/** Creates the services that `App` needs on a phone. */
export function createServices({ apiUrl, billing = createBilling() }) {
  const files = createFiles();
  const deviceIdentity = createDeviceIdentity({ files });
  return {
    ...createPortableServices({ apiUrl, files, deviceIdentity }),
    billing,
    deviceIdentity,
    files,
    sharing: createSharing({ files }),
  };
}
