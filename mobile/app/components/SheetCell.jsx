import { DEFAULT_FONT_SIZE, formatCellAddress, getCellText } from "@quadrille/workbook";
import { memo } from "react";
import { Pressable, Text, View } from "react-native";
import { colors } from "../theme";
import styles from "./SheetCell.styles";

const LINE_HEIGHT_FACTOR = 1.3;
const BORDER_STYLES = {
  top: styles.topBorder,
  right: styles.rightBorder,
  bottom: styles.bottomBorder,
  left: styles.leftBorder,
};

/** `scale` converts workbook points to screen points, and includes the system's text scale. */
function SheetCell({ cell, cellStyle, row, column, scale, left, top, width, height, onPress }) {
  const { align, bold, borders, color, fill, indent = 0 } = cellStyle;
  const text = getCellText(cell);
  const isNumber = typeof cell.v === "number";
  const fontSize = (cellStyle.fontSize ?? DEFAULT_FONT_SIZE) * scale;
  const textStyle = {
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT_FACTOR,
    paddingLeft: indent * fontSize,
    textAlign: align ?? (isNumber ? "right" : "left"),
    // The tint replaces the fill, on which a light text colour relies.
    color: cell.lowConf ? colors.paperText : (color ?? colors.paperText),
  };
  const labelParts = [
    formatCellAddress({ row, column }),
    text || "empty",
    cell.lowConf && "needs checking",
  ];

  return (
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join(", ")}
      onPress={() => onPress(row, column)}
      style={({ pressed }) => [
        styles.cell,
        { left, top, width, height, backgroundColor: cell.lowConf ? colors.paperFlag : fill },
        pressed && styles.pressed,
      ]}
    >
      {borders && <View style={[styles.borders, ...borders.map((side) => BORDER_STYLES[side])]} />}
      {text !== "" && (
        <Text
          allowFontScaling={false}
          numberOfLines={isNumber ? 1 : undefined}
          style={[styles.text, bold && styles.bold, textStyle]}
        >
          {text}
        </Text>
      )}
      {cell.lowConf && <View style={styles.cornerMark} />}
    </Pressable>
  );
}

export default memo(SheetCell);
