import { StyleSheet } from "react-native";
import { cardStyle, colors, radii, spacing, typography } from "../theme";

export default StyleSheet.create({
  card: { ...cardStyle, gap: spacing.md, marginBottom: 10, padding: spacing.md },
  page: { flexDirection: "row", alignItems: "center" },
  details: { flex: 1, gap: spacing.xs, marginLeft: 14 },
  name: { ...typography.label, fontSize: 16 },
  warning: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  warningText: { ...typography.caption, flexShrink: 1, color: colors.hintText, fontWeight: "600" },
  tools: { flexDirection: "row", gap: 6, marginTop: spacing.sm },
  tool: { borderWidth: 1, borderColor: colors.border, borderRadius: radii.md },
  order: { alignItems: "center", marginRight: -spacing.sm },
});
