import { Image } from "expo-image";

const SIZE = { width: 36, height: 36 };

export default function Logo() {
  return <Image aria-hidden source={require("../../assets/splash-icon.png")} style={SIZE} />;
}
