import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../theme";

export default StyleSheet.create({
  pill: {
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    maxWidth: "92%",
    marginTop: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    borderRadius: radii.dialog,
    backgroundColor: colors.hintBackground,
  },
  text: { flexShrink: 1, color: colors.hintText, fontSize: 13, fontWeight: "600", lineHeight: 17 },
});
