import { StyleSheet } from "react-native";
import { cardStyle, colors, radii, spacing } from "../theme";

export default StyleSheet.create({
  scrim: { position: "absolute", inset: 0, backgroundColor: colors.scrim },
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
    paddingVertical: 60,
  },
  card: {
    ...cardStyle,
    width: "100%",
    maxWidth: 360,
    gap: spacing.md,
    padding: 20,
    borderRadius: radii.dialog,
  },
});
