import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export default StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  close: { marginRight: "auto" },
});
