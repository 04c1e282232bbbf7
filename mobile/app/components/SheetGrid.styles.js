import { StyleSheet } from "react-native";
import { colors } from "../theme";

export default StyleSheet.create({
  cells: { overflow: "hidden", backgroundColor: colors.paper },
  pinned: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: 0,
    overflow: "hidden",
    backgroundColor: colors.paperHeader,
  },
});
