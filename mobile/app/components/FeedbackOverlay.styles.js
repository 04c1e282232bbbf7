import { StyleSheet } from "react-native";
import { cardStyle, colors, radii, spacing, typography } from "../theme";

export default StyleSheet.create({
  scrim: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.scrim,
  },
  card: {
    ...cardStyle,
    width: 270,
    gap: spacing.screen,
    padding: spacing.lg,
    borderRadius: radii.dialog,
  },
  label: { ...typography.label, textAlign: "center" },
});
