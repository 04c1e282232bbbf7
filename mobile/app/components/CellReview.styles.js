import { StyleSheet } from "react-native";
import { colors, spacing, typography } from "../theme";

export default StyleSheet.create({
  status: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.screen + spacing.xs,
  },
  address: typography.label,
  sheetName: { ...typography.secondary, flex: 1 },
  remaining: { ...typography.secondary, color: colors.hintText, fontVariant: ["tabular-nums"] },
});
