import { StyleSheet } from "react-native";
import { colors, spacing, typography } from "../theme";

export default StyleSheet.create({
  content: { alignItems: "center", justifyContent: "center", gap: 20 },
  texts: { maxWidth: 320, gap: spacing.sm },
  title: { ...typography.title, fontSize: 20, textAlign: "center" },
  message: { ...typography.body, color: colors.textSecondary, textAlign: "center" },
  actions: { width: "100%", maxWidth: 320, gap: 10 },
});
