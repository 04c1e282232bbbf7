import { Text, View } from "react-native";
import useStatusDetail from "../hooks/useStatusDetail";
import { formatDocumentCaption } from "../utils/formatting";
import styles from "./DocumentSummary.styles";
import PageImage from "./PageImage";
import StatusChip from "./StatusChip";

/** A document's first page, title, page count, date and status, followed by `children`. */
export default function DocumentSummary({ document, children }) {
  const statusDetail = useStatusDetail(document);
  return (
    <View style={styles.summary}>
      <PageImage
        isThumbnail
        page={document.pages[0]}
        width={54}
        height={70}
        contentFit="cover"
        style={styles.thumbnail}
      />
      <View style={styles.texts}>
        <Text numberOfLines={3} style={styles.title}>
          {document.title}
        </Text>
        <Text style={styles.caption}>{formatDocumentCaption(document)}</Text>
        <View style={styles.status}>
          <StatusChip status={document.status} />
          {statusDetail && <Text style={styles.statusDetail}>{statusDetail}</Text>}
        </View>
      </View>
      {children}
    </View>
  );
}
