import { StyleSheet } from "react-native";
import { colors, spacing, typography } from "../theme";

export default StyleSheet.create({
  options: { gap: spacing.screen, marginBottom: 9 },
  listHeading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  pageCount: typography.sectionTitle,
  overLimit: { color: colors.error },
  hint: typography.caption,
});
