import { useEffect, useMemo } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  FadeIn,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg from "react-native-svg";
import { formatOutlinePath, mapToPreview } from "../scanning/outlineGeometry";
import { colors } from "../theme";
import AnimatedPath from "./AnimatedPath";

// Longer moves more smoothly between frames, and lags further behind the page.
const INTERPOLATION_MS = 250;

/** The outline of the page in `frame`, over a preview of `size`. It moves on the UI thread. */
export default function LiveOutline({ frame, size: { width, height } }) {
  const targetCorners = useMemo(
    () => mapToPreview(frame.page.corners, frame.size, { width, height }),
    [frame, width, height],
  );
  const coordinates = useSharedValue(targetCorners.flat());

  useEffect(() => {
    coordinates.set(withTiming(targetCorners.flat(), { duration: INTERPOLATION_MS }));
  }, [coordinates, targetCorners]);

  const pathProps = useAnimatedProps(() => {
    const values = coordinates.get();
    const corners = [0, 2, 4, 6].map((index) => [values[index], values[index + 1]]);
    return { d: formatOutlinePath(corners, { width, height }) };
  });

  return (
    <Animated.View entering={FadeIn} style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <AnimatedPath
          animatedProps={pathProps}
          fill={colors.accentTint}
          stroke={colors.accent}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </Svg>
    </Animated.View>
  );
}
