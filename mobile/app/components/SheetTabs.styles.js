import { StyleSheet } from "react-native";
import { colors, spacing, TOUCH_TARGET_SIZE } from "../theme";

export default StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, backgroundColor: colors.card },
  tabs: { paddingHorizontal: spacing.xs },
  tab: {
    minWidth: 64,
    maxWidth: 200,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: "center",
    paddingHorizontal: 14,
    borderBottomWidth: 2,
    borderBottomColor: "transparent",
  },
  selectedTab: { borderBottomColor: colors.accent },
  pressed: { backgroundColor: colors.pressed },
  label: { color: colors.textMuted, fontSize: 14, fontWeight: "600", textAlign: "center" },
  selectedLabel: { color: colors.accent },
});
