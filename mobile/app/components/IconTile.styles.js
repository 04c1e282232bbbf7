import { StyleSheet } from "react-native";
import { colors } from "../theme";

export default StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", backgroundColor: colors.accentTint },
  error: { backgroundColor: colors.errorTint },
});
