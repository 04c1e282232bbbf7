import { StyleSheet } from "react-native";
import { spacing, typography } from "../theme";

export default StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: spacing.screen,
    paddingVertical: 10,
  },
  details: { maxWidth: "65%", gap: 6 },
  caption: { ...typography.caption, fontSize: 13 },
  list: { flex: 1 },
  pages: { flexGrow: 1, justifyContent: "flex-end", gap: spacing.sm, paddingRight: spacing.screen },
});
