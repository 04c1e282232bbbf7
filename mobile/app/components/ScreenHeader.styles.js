import { StyleSheet } from "react-native";
import { colors, spacing, typography } from "../theme";

export default StyleSheet.create({
  header: {
    height: 58,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  side: { minWidth: 52, flexDirection: "row", justifyContent: "center" },
  title: { ...typography.title, flex: 1, textAlign: "center" },
});
