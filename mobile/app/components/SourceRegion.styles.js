import { StyleSheet } from "react-native";
import { colors, radii } from "../theme";

export default StyleSheet.create({
  frame: { overflow: "hidden", borderRadius: radii.card, backgroundColor: colors.card },
  page: { position: "absolute" },
});
