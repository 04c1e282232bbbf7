import { StyleSheet } from "react-native";
import { colors, radii, spacing, typography } from "@quadrille/mobile/app/theme";

export default StyleSheet.create({
  opener: { position: "absolute", left: 54, height: 58, justifyContent: "center" },
  openerLabel: {
    ...typography.sectionTitle,
    overflow: "hidden",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.control,
  },
  panel: { position: "absolute", inset: 0 },
  samples: { padding: 10 },
});
