import { StyleSheet } from "react-native";

export default StyleSheet.create({
  screens: { flex: 1 },
  overlay: { position: "absolute", inset: 0, pointerEvents: "box-none" },
  dialogs: { flex: 1, pointerEvents: "box-none" },
});
