import { StyleSheet } from "react-native";
import { colors } from "../theme";

export default StyleSheet.create({
  button: {
    width: 80,
    height: 80,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 4,
    borderColor: colors.accent,
    borderRadius: 30,
    backgroundColor: colors.background,
    boxShadow: `0 0 20px 4px ${colors.accentBorder}`,
  },
  pressed: { backgroundColor: colors.accentBorder, transform: [{ scale: 0.94 }] },
  disabled: { opacity: 0.3 },
});
