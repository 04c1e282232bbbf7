import { StyleSheet } from "react-native";
import { colors, radii, spacing, TOUCH_TARGET_SIZE } from "../theme";

export default StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: "center" },
  chip: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
  },
  on: { borderColor: colors.accentBorder, backgroundColor: colors.accentTint },
  pressed: { backgroundColor: colors.controlPressed },
  label: { fontSize: 13, fontWeight: "600" },
});
