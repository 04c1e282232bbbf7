import { FlatList, Text, View } from "react-native";
import { MAX_BAR_FONT_SCALE } from "../theme";
import { formatDocumentCaption } from "../utils/formatting";
import styles from "./PageStrip.styles";
import PageThumbnail from "./PageThumbnail";
import StatusChip from "./StatusChip";

/** The top of Conversion detail: the document's status and date, and a thumbnail of each page. */
export default function PageStrip({ document }) {
  return (
    <View style={styles.strip}>
      <View style={styles.details}>
        <StatusChip status={document.status} />
        <Text maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.caption}>
          {formatDocumentCaption(document)}
        </Text>
      </View>
      <FlatList
        horizontal
        data={document.pages}
        renderItem={({ item }) => (
          <PageThumbnail page={item} width={44} height={54} contentFit="cover" />
        )}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.pages}
      />
    </View>
  );
}
