import { StyleSheet } from "react-native";

export default StyleSheet.create({
  footer: { gap: 6, paddingTop: 6 },
  tools: { flexDirection: "row" },
  tool: { flex: 1 },
});
