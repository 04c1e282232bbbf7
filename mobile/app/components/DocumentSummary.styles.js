import { StyleSheet } from "react-native";
import { colors, radii, spacing, typography } from "../theme";

export default StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  thumbnail: { borderRadius: radii.sm, backgroundColor: colors.control },
  texts: { flex: 1, gap: 2 },
  title: { ...typography.label, fontSize: 16 },
  caption: { ...typography.caption, fontSize: 13 },
  status: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: spacing.xs,
  },
  statusDetail: { ...typography.caption, flexShrink: 1, color: colors.textMuted },
});
