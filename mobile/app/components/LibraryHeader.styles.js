import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export default StyleSheet.create({
  header: { gap: 10, paddingHorizontal: spacing.screen, paddingVertical: 14 },
});
