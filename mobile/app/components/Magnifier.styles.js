import { StyleSheet } from "react-native";
import { colors } from "../theme";

export const LENS_RADIUS = 56;

export default StyleSheet.create({
  lens: {
    position: "absolute",
    left: -LENS_RADIUS,
    top: -LENS_RADIUS,
    width: 2 * LENS_RADIUS,
    height: 2 * LENS_RADIUS,
    overflow: "hidden",
    borderRadius: LENS_RADIUS,
    backgroundColor: colors.card,
    pointerEvents: "none",
  },
  photo: { position: "absolute" },
});
