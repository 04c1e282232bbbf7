import { StyleSheet } from "react-native";

export default StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  button: { flexGrow: 1, minWidth: 100 },
});
