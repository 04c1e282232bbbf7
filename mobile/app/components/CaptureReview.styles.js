import { StyleSheet } from "react-native";
import { colors, spacing } from "../theme";

export default StyleSheet.create({
  review: {
    position: "absolute",
    inset: 0,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    backgroundColor: colors.background,
  },
  page: { flex: 1 },
  image: { position: "absolute" },
});
