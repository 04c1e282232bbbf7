import { StyleSheet } from "react-native";
import { radii, spacing, TOUCH_TARGET_SIZE } from "../theme";

export default StyleSheet.create({
  button: {
    minHeight: 52,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  plain: { minHeight: TOUCH_TARGET_SIZE },
  plainLabel: { fontSize: 14 },
  disabled: { opacity: 0.4 },
  labelRow: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: spacing.sm },
  label: { flexShrink: 1, fontSize: 16, fontWeight: "700", textAlign: "center" },
  caption: { marginTop: 1, fontSize: 12, fontWeight: "500", textAlign: "center" },
});
