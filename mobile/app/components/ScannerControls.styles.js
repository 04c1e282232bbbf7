import { StyleSheet } from "react-native";
import { spacing, TOUCH_TARGET_SIZE } from "../theme";

export default StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: spacing.sm,
    paddingBottom: spacing.screen,
  },
  side: { flex: 1, alignItems: "center" },
  done: { minWidth: 84, minHeight: TOUCH_TARGET_SIZE },
});
