import { StyleSheet } from "react-native";

export default StyleSheet.create({
  previewArea: { flex: 1 },
});
