import { StyleSheet } from "react-native";
import { colors, spacing, typography } from "../theme";

export default StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 10 },
  headline: { ...typography.display, textAlign: "center" },
  benefits: { maxWidth: "100%", gap: 6 },
  benefit: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  text: { ...typography.body, flexShrink: 1, color: colors.textMuted },
});
