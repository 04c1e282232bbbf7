import { StyleSheet } from "react-native";
import { colors, radii, spacing, typography } from "../theme";

export default StyleSheet.create({
  field: { gap: 7 },
  label: { ...typography.sectionTitle, paddingHorizontal: spacing.xs },
  input: {
    minHeight: 46,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.control,
    borderRadius: radii.md,
    backgroundColor: colors.control,
    color: colors.text,
    fontSize: 16,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  error: { ...typography.caption, color: colors.error, paddingHorizontal: spacing.xs },
});
