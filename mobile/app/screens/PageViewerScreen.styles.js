import { StyleSheet } from "react-native";
import { cardStyle, radii, spacing } from "../theme";

export default StyleSheet.create({
  viewport: { flex: 1, alignItems: "center", justifyContent: "center", overflow: "hidden" },
  controls: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  zoomControls: { ...cardStyle, flexDirection: "row", gap: spacing.md, borderRadius: radii.pill },
});
