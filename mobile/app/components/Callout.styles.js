import { StyleSheet } from "react-native";
import { colors, radii, TOUCH_TARGET_SIZE } from "../theme";

export default StyleSheet.create({
  callout: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
  error: { backgroundColor: colors.errorTint },
  pressed: { opacity: 0.7 },
  texts: { flex: 1, gap: 2, paddingVertical: 11 },
  title: { fontSize: 14, fontWeight: "600" },
  message: { color: colors.textMuted, fontSize: 13, lineHeight: 18 },
});
