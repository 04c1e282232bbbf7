import { StyleSheet } from "react-native";
import { colors, typography } from "../theme";

export default StyleSheet.create({
  introduction: { ...typography.body, fontSize: 17, lineHeight: 24 },
  section: { gap: 10 },
  heading: { ...typography.title, fontSize: 16 },
  paragraph: { ...typography.body, color: colors.textMuted, lineHeight: 22 },
});
