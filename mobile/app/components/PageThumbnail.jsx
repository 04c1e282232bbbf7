import { useNavigation } from "@react-navigation/native";
import { Pressable } from "react-native";
import PageImage from "./PageImage";
import styles from "./PageThumbnail.styles";

/** A small page image that opens the Page viewer. */
export default function PageThumbnail({ page, delayLongPress, onLongPress, ...imageProps }) {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      aria-label={`View page ${page.index + 1}`}
      onPress={() =>
        navigation.navigate("PageViewer", { documentId: page.documentId, pageIndex: page.index })
      }
      delayLongPress={delayLongPress}
      onLongPress={onLongPress}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <PageImage isThumbnail page={page} style={styles.image} {...imageProps} />
    </Pressable>
  );
}
