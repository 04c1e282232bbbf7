import { StyleSheet } from "react-native";
import { spacing, typography } from "../theme";

export default StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.screen,
  },
  label: { ...typography.secondary, textAlign: "center" },
});
