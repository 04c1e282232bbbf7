import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export default StyleSheet.create({
  container: { flexGrow: 0 },
  callout: { marginHorizontal: spacing.screen, marginBottom: 10, paddingRight: spacing.xs },
});
