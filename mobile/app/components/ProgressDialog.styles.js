import { StyleSheet } from "react-native";
import { spacing, typography } from "../theme";

export default StyleSheet.create({
  card: { maxWidth: 270, gap: spacing.screen, padding: spacing.lg },
  label: { ...typography.label, textAlign: "center" },
});
