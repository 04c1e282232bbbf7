import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export default StyleSheet.create({
  content: { gap: 14, paddingTop: spacing.sm },
  shortValue: { fontSize: 20, fontWeight: "600", fontVariant: ["tabular-nums"] },
  longValue: { minHeight: 110, maxHeight: 180, textAlignVertical: "top" },
});
