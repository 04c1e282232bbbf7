import { StyleSheet } from "react-native";
import { colors, radii } from "../theme";

export default StyleSheet.create({
  image: { borderRadius: radii.sm, backgroundColor: colors.control },
  pressed: { opacity: 0.7 },
});
