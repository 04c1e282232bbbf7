import { StyleSheet } from "react-native";
import { cardStyle, colors, spacing, typography } from "../theme";

export default StyleSheet.create({
  section: { gap: 9 },
  title: { ...typography.sectionTitle, paddingHorizontal: spacing.xs },
  card: { ...cardStyle, overflow: "hidden" },
  separator: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
  footer: { ...typography.caption, paddingHorizontal: spacing.xs },
});
