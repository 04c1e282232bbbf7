import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export default StyleSheet.create({
  callout: { marginHorizontal: spacing.screen, marginBottom: 10, paddingRight: spacing.xs },
});
