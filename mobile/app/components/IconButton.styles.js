import { StyleSheet } from "react-native";
import { colors, radii, TOUCH_TARGET_SIZE } from "../theme";

export default StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  pressed: { backgroundColor: colors.controlPressed },
  disabled: { opacity: 0.3 },
});
