import { StyleSheet } from "react-native";
import { colors, spacing, typography } from "../theme";

export default StyleSheet.create({
  row: { minHeight: 58, flexDirection: "row", alignItems: "center", gap: spacing.md, padding: 15 },
  pressed: { backgroundColor: colors.pressed },
  texts: { flex: 1, gap: 3 },
  label: typography.label,
  destructiveLabel: { color: colors.error },
  description: typography.caption,
  value: { ...typography.secondary, flexShrink: 1, textAlign: "right" },
});
