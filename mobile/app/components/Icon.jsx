import Ionicons from "@expo/vector-icons/Ionicons";
import { colors } from "../theme";

/** A decorative Ionicon. Screen readers skip it, so its parent carries the label. */
export default function Icon({ name, size = 20, color = colors.text }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
