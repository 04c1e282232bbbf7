import { StyleSheet } from "react-native";
import { cardStyle, spacing, typography } from "../theme";

export default StyleSheet.create({
  card: { ...cardStyle, gap: spacing.md, padding: spacing.md },
  advice: typography.secondary,
});
