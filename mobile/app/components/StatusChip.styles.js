import { StyleSheet } from "react-native";
import { radii, spacing } from "../theme";

export default StyleSheet.create({
  chip: {
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingLeft: 7,
    paddingRight: 9,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  label: { fontSize: 12, lineHeight: 16, fontWeight: "600" },
});
