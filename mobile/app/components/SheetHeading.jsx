import { memo } from "react";
import { Text, View } from "react-native";
import styles from "./SheetHeading.styles";

/** In workbook points, which `scale` converts. */
const FONT_SIZE = 10.2;

/** A row number or a column letter. */
function SheetHeading({ label, scale, left = 0, top = 0, width, height }) {
  return (
    <View style={[styles.heading, { left, top, width, height }]}>
      <Text allowFontScaling={false} style={[styles.label, { fontSize: FONT_SIZE * scale }]}>
        {label}
      </Text>
    </View>
  );
}

export default memo(SheetHeading);
