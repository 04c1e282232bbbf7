import { StyleSheet } from "react-native";
import { cardStyle, colors, radii, spacing } from "../theme";

export default StyleSheet.create({
  container: { marginBottom: 10 },
  card: { ...cardStyle, marginHorizontal: spacing.screen, padding: spacing.md },
  pressed: { backgroundColor: colors.pressed },
  selected: { borderColor: colors.accent },
  actions: { flexDirection: "row", gap: spacing.sm, paddingRight: spacing.screen },
  action: { width: 78, borderRadius: radii.card, backgroundColor: colors.control },
  deleteAction: { backgroundColor: colors.errorTint },
});
