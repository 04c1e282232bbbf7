import Animated from "react-native-reanimated";
import { Path } from "react-native-svg";

export default Animated.createAnimatedComponent(Path);
