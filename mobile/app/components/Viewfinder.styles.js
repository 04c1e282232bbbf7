import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../theme";

export default StyleSheet.create({
  bounds: { flex: 1, alignItems: "center", justifyContent: "center", marginHorizontal: spacing.sm },
  preview: {
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colors.card,
    outlineWidth: 1,
    outlineStyle: "solid",
    outlineColor: colors.border,
  },
  // Above the preview on a tall screen, and over it on a short one.
  hint: { position: "absolute", top: 0, width: "100%" },
  savingScrim: { position: "absolute", inset: 0, backgroundColor: colors.scrim },
});
