import { StyleSheet } from "react-native";
import { colors } from "../theme";

const CORNER_MARK_SIZE = 9;

export default StyleSheet.create({
  cell: {
    position: "absolute",
    justifyContent: "center",
    paddingHorizontal: 5,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.paperRule,
  },
  pressed: { backgroundColor: colors.paperRule },
  text: { fontVariant: ["tabular-nums"] },
  bold: { fontWeight: "700" },

  // Printed borders lie on the four grid lines around the cell, so neighbours share one line.
  borders: {
    position: "absolute",
    top: -1,
    right: -1,
    bottom: -1,
    left: -1,
    borderColor: colors.paperTextSecondary,
  },
  topBorder: { borderTopWidth: 1 },
  rightBorder: { borderRightWidth: 1 },
  bottomBorder: { borderBottomWidth: 1 },
  leftBorder: { borderLeftWidth: 1 },

  cornerMark: {
    position: "absolute",
    top: 0,
    right: 0,
    borderTopWidth: CORNER_MARK_SIZE,
    borderTopColor: colors.accentPressed,
    borderLeftWidth: CORNER_MARK_SIZE,
    borderLeftColor: "transparent",
  },
});
