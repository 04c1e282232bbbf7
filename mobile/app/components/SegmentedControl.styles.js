import { StyleSheet } from "react-native";
import { cardStyle, colors, radii, spacing, TOUCH_TARGET_SIZE } from "../theme";

export default StyleSheet.create({
  control: { ...cardStyle, flexDirection: "row", padding: 3 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: "center",
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: radii.md,
  },
  pressed: { backgroundColor: colors.pressed },
  selected: { borderColor: colors.accentBorder, backgroundColor: colors.accentTint },
  label: { color: colors.textMuted, fontSize: 13, fontWeight: "600", textAlign: "center" },
  selectedLabel: { color: colors.accent },
});
