import { StyleSheet } from "react-native";
import { spacing, typography } from "../theme";

export default StyleSheet.create({
  instruction: {
    ...typography.secondary,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    textAlign: "center",
  },
  editor: { flex: 1 },
});
