import { LONG_SIDE_BY_QUALITY } from "@quadrille/api-contract";
import { Asset } from "expo-asset";

const SAMPLE_MODULES = {
  Invoice: require("../samples/invoice.jpg"),
  Statement: require("../samples/statement.jpg"),
  Timetable: require("../samples/timetable.jpg"),
};

export const SAMPLE_NAMES = Object.keys(SAMPLE_MODULES);

/** Returns the sample as the photo picker would: a temporary copy, which the import deletes. */
export async function copySamplePage(name, images) {
  const [asset] = await Asset.loadAsync(SAMPLE_MODULES[name]);
  const { uri } = await images.saveJpeg(asset.localUri, {
    maxLongSide: LONG_SIDE_BY_QUALITY.high,
    quality: 1,
  });
  return { uri, fileName: name };
}
