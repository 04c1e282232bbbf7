import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export default StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.screen },
});
