import { StyleSheet } from "react-native";
import { colors, spacing, typography } from "../theme";

export default StyleSheet.create({
  row: { minHeight: 58, flexDirection: "row", alignItems: "center", gap: spacing.md, padding: 15 },
  pressed: { backgroundColor: colors.pressed },
  texts: { flex: 1, gap: 3 },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  label: { ...typography.label, flexShrink: 1 },
  destructiveLabel: { color: colors.error },
  description: typography.caption,
  value: { ...typography.secondary, flexShrink: 1 },
});
