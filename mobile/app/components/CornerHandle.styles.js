import { StyleSheet } from "react-native";
import { colors, radii } from "../theme";

export const HANDLE_SIZE = 56;

export default StyleSheet.create({
  handle: {
    position: "absolute",
    left: -HANDLE_SIZE / 2,
    top: -HANDLE_SIZE / 2,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  ring: {
    width: 26,
    height: 26,
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: radii.pill,
    backgroundColor: colors.accentBorder,
    boxShadow: `0 0 4px ${colors.scrim}`,
  },
});
