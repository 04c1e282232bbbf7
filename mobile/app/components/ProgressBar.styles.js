import { StyleSheet } from "react-native";
import { colors } from "../theme";

export default StyleSheet.create({
  track: { height: 4, alignSelf: "stretch", borderRadius: 2, backgroundColor: colors.border },
  fill: { height: 4, borderRadius: 2, backgroundColor: colors.accent },
});
