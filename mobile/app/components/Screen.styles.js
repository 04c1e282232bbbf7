import { StyleSheet } from "react-native";
import { colors } from "../theme";

export default StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
});
