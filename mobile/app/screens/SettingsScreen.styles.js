import { StyleSheet } from "react-native";
import { typography } from "../theme";

export default StyleSheet.create({
  version: { ...typography.caption, textAlign: "center" },
});
