import { StyleSheet } from "react-native";
import { colors, spacing } from "../theme";

export default StyleSheet.create({
  row: {
    position: "absolute",
    left: 0,
    padding: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.paperRule,
    backgroundColor: colors.paper,
  },
  image: { flex: 1 },
});
