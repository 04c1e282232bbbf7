import { StyleSheet } from "react-native";
import { colors, radii } from "../theme";

export default StyleSheet.create({
  button: {
    minWidth: 72,
    minHeight: 48,
    alignItems: "center",
    justifyContent: "center",
    gap: 3,
    borderRadius: radii.md,
  },
  pressed: { backgroundColor: colors.controlPressed },
  label: { fontSize: 12, fontWeight: "600" },
});
