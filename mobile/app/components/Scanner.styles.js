import { StyleSheet } from "react-native";

export default StyleSheet.create({
  stage: { flex: 1 },
});
