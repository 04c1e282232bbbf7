import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export default StyleSheet.create({
  list: { padding: spacing.screen },
});
