import { StyleSheet } from "react-native";
import { colors } from "../theme";

export default StyleSheet.create({
  preview: { flex: 1 },
  viewport: { flex: 1, overflow: "hidden", backgroundColor: colors.paperHeader },
});
