import { StyleSheet } from "react-native";
import { colors } from "../theme";

export default StyleSheet.create({
  fillerCell: {
    position: "absolute",
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.paperRule,
  },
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
