import { StyleSheet } from "react-native";
import { cardStyle, colors, radii, spacing, typography } from "../theme";

export default StyleSheet.create({
  body: { gap: spacing.md, paddingVertical: spacing.md },
  quota: {
    ...cardStyle,
    alignSelf: "center",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radii.dialog,
  },
  quotaText: { ...typography.secondary, flexShrink: 1, color: colors.text },
  // As high as two plans, so that nothing moves when the prices arrive.
  plansPlaceholder: { minHeight: 146, justifyContent: "center" },
  terms: { ...typography.caption, textAlign: "center" },
  footer: { gap: spacing.xs, paddingBottom: spacing.xs },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-evenly" },
});
