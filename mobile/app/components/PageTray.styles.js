import { StyleSheet } from "react-native";
import { colors, radii, spacing, typography } from "../theme";

export const THUMBNAIL_SIZE = { width: 42, height: 54 };

export default StyleSheet.create({
  tray: { flexGrow: 0, flexShrink: 0, height: 74 },
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingHorizontal: spacing.md,
  },
  emptyText: typography.caption,
  thumbnail: { padding: 2, borderWidth: 2, borderColor: "transparent", borderRadius: radii.md },
  selected: { borderColor: colors.accent },
  pressed: { opacity: 0.7 },
  image: { borderRadius: radii.sm, backgroundColor: colors.control },
  badge: {
    position: "absolute",
    right: spacing.xs,
    bottom: spacing.xs,
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    paddingHorizontal: 5,
    borderRadius: radii.sm,
    backgroundColor: colors.scrim,
  },
  number: { color: colors.text, fontSize: 12, fontWeight: "700", lineHeight: 17 },
});
