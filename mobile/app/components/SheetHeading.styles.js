import { StyleSheet } from "react-native";
import { colors } from "../theme";

export default StyleSheet.create({
  heading: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.paperRule,
  },
  label: { color: colors.paperTextSecondary, fontVariant: ["tabular-nums"] },
});
