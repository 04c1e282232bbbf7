import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../theme";

export default StyleSheet.create({
  banner: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 14,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
  text: {
    flex: 1,
    marginLeft: spacing.sm,
    paddingVertical: spacing.sm,
    color: colors.hintText,
    fontSize: 13,
    fontWeight: "600",
  },
});
