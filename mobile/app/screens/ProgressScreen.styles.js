import { StyleSheet } from "react-native";
import { spacing, typography } from "../theme";

export default StyleSheet.create({
  summary: { gap: 6, paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
  title: typography.display,
  message: typography.secondary,
  cards: { gap: 10 },
});
