import { StyleSheet } from "react-native";
import { colors, spacing, typography } from "../theme";

export default StyleSheet.create({
  title: typography.title,
  message: { ...typography.body, color: colors.textMuted },
  actions: { marginTop: spacing.sm },
});
