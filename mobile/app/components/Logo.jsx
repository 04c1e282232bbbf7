import { Image } from "expo-image";

const SIZE = { width: 52, height: 52 };

export default function Logo() {
  return <Image aria-hidden source={require("../../assets/adaptive-icon.png")} style={SIZE} />;
}
