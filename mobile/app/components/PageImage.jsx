import { Image } from "expo-image";
import { View } from "react-native";
import { useServices } from "../context/ServicesContext";
import { getRotatedSize } from "../utils/pageSize";
import styles from "./PageImage.styles";

/** Draws `page` with its rotation, as it is uploaded, in a box of `width` × `height` points. */
export default function PageImage({
  page,
  width,
  height,
  contentFit = "contain",
  isThumbnail = false,
  style,
  ...imageProps
}) {
  const { files } = useServices();
  const imageSize = getRotatedSize({ width, height, rotation: page.rotation });
  return (
    <View style={[styles.box, { width, height }, style]}>
      <Image
        source={{ uri: files.getUri(page.imagePath) }}
        recyclingKey={page.imagePath}
        // A disk cache would keep a copy of a deleted page.
        cachePolicy="memory"
        // Otherwise iOS decodes and caches the whole page, up to 17 MB, before it reduces it.
        enforceEarlyResizing={isThumbnail}
        contentFit={contentFit}
        style={[imageSize, { transform: [{ rotate: `${page.rotation}deg` }] }]}
        {...imageProps}
      />
    </View>
  );
}
