import { StyleSheet } from "react-native";
import { cardStyle, colors, radii, spacing, typography } from "../theme";

export default StyleSheet.create({
  plans: { gap: 10 },
  plan: {
    ...cardStyle,
    minHeight: 68,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: 15,
    paddingVertical: spacing.sm,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  pressed: { backgroundColor: colors.pressed },
  texts: { flex: 1, gap: 2 },
  name: { ...typography.secondary, color: colors.textMuted },
  price: { ...typography.title, fontSize: 17 },
  badge: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.accentBorder,
  },
  badgeText: { color: colors.hintText, fontSize: 12, fontWeight: "700" },
});
