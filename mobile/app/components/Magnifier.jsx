import { StyleSheet } from "react-native";
import Animated, {
  clamp,
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { clampPoint, formatOutlinePath } from "../scanning/outlineGeometry";
import { colors } from "../theme";
import AnimatedPath from "./AnimatedPath";
import styles, { LENS_RADIUS } from "./Magnifier.styles";
import PageImage from "./PageImage";

const ZOOM = 3;

// From the corner to the centre of the lens, in points: clear of a thumb.
const LENS_DISTANCE = 104;

/** Above the point if there is room, else beside it: the hand covers what is below. */
function positionLens(x, y, boundsWidth) {
  "worklet";
  if (y - LENS_DISTANCE >= LENS_RADIUS) {
    return [clamp(x, LENS_RADIUS, boundsWidth - LENS_RADIUS), y - LENS_DISTANCE];
  }
  return [x < boundsWidth / 2 ? x + LENS_DISTANCE : x - LENS_DISTANCE, LENS_RADIUS];
}

/** Shows the photo enlarged around the corner that is under the user's finger. */
export default function Magnifier({ page, corners, draggedIndex, photoBox, bounds }) {
  const { left, top, width, height } = photoBox;
  const zoomedSize = { width: width * ZOOM, height: height * ZOOM };
  const focus = useDerivedValue(() => clampPoint(corners.get()[draggedIndex.get() ?? 0]));

  const lensStyle = useAnimatedStyle(() => {
    const [x, y] = focus.get();
    const [translateX, translateY] = positionLens(left + x * width, top + y * height, bounds.width);
    return {
      opacity: draggedIndex.get() === null ? 0 : 1,
      transform: [{ translateX }, { translateY }],
    };
  });

  const photoStyle = useAnimatedStyle(() => {
    const [x, y] = focus.get();
    return {
      transform: [
        { translateX: LENS_RADIUS - x * zoomedSize.width },
        { translateY: LENS_RADIUS - y * zoomedSize.height },
      ],
    };
  });

  const outlineProps = useAnimatedProps(() => {
    const [focusX, focusY] = focus.get();
    const offsets = corners
      .get()
      .map(clampPoint)
      .map(([x, y]) => [x - focusX, y - focusY]);
    return { d: formatOutlinePath(offsets, zoomedSize) };
  });

  return (
    <Animated.View aria-hidden style={[styles.lens, lensStyle]}>
      <Animated.View style={[styles.photo, photoStyle]}>
        <PageImage page={page} {...zoomedSize} />
      </Animated.View>
      <Svg
        viewBox={`${-LENS_RADIUS} ${-LENS_RADIUS} ${2 * LENS_RADIUS} ${2 * LENS_RADIUS}`}
        style={StyleSheet.absoluteFill}
      >
        <AnimatedPath
          animatedProps={outlineProps}
          fill="none"
          stroke={colors.accent}
          strokeWidth={1.5}
        />
        <Circle r={LENS_RADIUS} fill="none" stroke={colors.text} strokeWidth={5} />
      </Svg>
    </Animated.View>
  );
}
