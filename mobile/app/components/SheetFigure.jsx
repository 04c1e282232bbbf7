import { Image } from "expo-image";
import { View } from "react-native";
import styles from "./SheetFigure.styles";

/** Covers the row of a figure with its image. */
export default function SheetFigure({ figure, frame }) {
  return (
    <View style={[styles.row, frame]}>
      <Image
        accessible
        accessibilityLabel={`Figure in row ${figure.row + 1}`}
        source={{ uri: `data:image/jpeg;base64,${figure.jpegBase64}` }}
        // A disk cache would keep a copy after the document is deleted.
        cachePolicy="memory"
        contentFit="contain"
        contentPosition="left"
        style={styles.image}
      />
    </View>
  );
}
