import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export default StyleSheet.create({
  note: { marginHorizontal: spacing.screen, marginBottom: 10 },
});
