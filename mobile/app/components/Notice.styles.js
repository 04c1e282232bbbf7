import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../theme";

export default StyleSheet.create({
  container: {
    position: "absolute",
    left: spacing.screen,
    right: spacing.screen,
    alignItems: "center",
    paddingTop: 10,
    pointerEvents: "none",
  },
  pill: {
    overflow: "hidden",
    paddingHorizontal: spacing.screen,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    borderRadius: radii.dialog,
    backgroundColor: colors.noticeBackground,
    color: colors.hintText,
    fontSize: 14,
    fontWeight: "600",
    textAlign: "center",
  },
});
