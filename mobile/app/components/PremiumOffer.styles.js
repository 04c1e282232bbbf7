import { StyleSheet } from "react-native";
import { spacing, typography } from "../theme";

export default StyleSheet.create({
  body: { gap: 14, paddingVertical: spacing.md },
  // As high as two plans, so that nothing moves when the prices arrive.
  plansPlaceholder: { minHeight: 146, justifyContent: "center" },
  terms: { ...typography.caption, textAlign: "center" },
  footer: { gap: spacing.xs, paddingBottom: spacing.xs },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-evenly" },
});
