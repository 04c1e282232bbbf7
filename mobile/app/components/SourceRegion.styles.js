import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../theme";

export default StyleSheet.create({
  frame: { overflow: "hidden", borderRadius: radii.card, backgroundColor: colors.card },
  expand: {
    position: "absolute",
    right: spacing.xs,
    bottom: spacing.xs,
    overflow: "hidden",
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  page: { position: "absolute" },
});
