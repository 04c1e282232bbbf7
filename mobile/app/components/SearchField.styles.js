import { StyleSheet } from "react-native";
import { cardStyle, colors, radii, TOUCH_TARGET_SIZE } from "../theme";

export default StyleSheet.create({
  field: { ...cardStyle, flexDirection: "row", alignItems: "center", paddingLeft: 14 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 10,
    borderRadius: radii.card,
    color: colors.text,
    fontSize: 16,
  },
});
