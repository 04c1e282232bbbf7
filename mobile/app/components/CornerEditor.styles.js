import { StyleSheet } from "react-native";
import { colors } from "../theme";

export default StyleSheet.create({
  photo: {
    position: "absolute",
    backgroundColor: colors.card,
    outlineWidth: 1,
    outlineStyle: "solid",
    outlineColor: colors.border,
    pointerEvents: "none",
  },
});
