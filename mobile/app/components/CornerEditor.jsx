import { StyleSheet, View } from "react-native";
import { useAnimatedProps, useSharedValue } from "react-native-reanimated";
import Svg from "react-native-svg";
import { clampPoint, formatOutlinePath } from "../scanning/outlineGeometry";
import { colors } from "../theme";
import { getContainedSize, getRotatedSize } from "../utils/pageSize";
import AnimatedPath from "./AnimatedPath";
import styles from "./CornerEditor.styles";
import CornerHandle from "./CornerHandle";
import { HANDLE_SIZE } from "./CornerHandle.styles";
import Magnifier from "./Magnifier";
import PageImage from "./PageImage";

// Keeps each handle inside the editor, since Android sends no touches outside a parent view, and
// clear of the system's back gesture at the edge of the screen.
const PHOTO_MARGIN = HANDLE_SIZE / 2 + 4;

function centerPhoto(photoSize, bounds) {
  const size = getContainedSize(photoSize, {
    width: bounds.width - 2 * PHOTO_MARGIN,
    height: bounds.height - 2 * PHOTO_MARGIN,
  });
  return { ...size, left: (bounds.width - size.width) / 2, top: (bounds.height - size.height) / 2 };
}

/**
 * The photo of `page` with four draggable corners, in a view of `bounds`. `corners` is a shared value
 * of fractions of the rotated photo, which the handles change on the UI thread.
 */
export default function CornerEditor({ page, bounds, corners }) {
  const photoBox = centerPhoto(getRotatedSize(page), bounds);
  const { width, height } = photoBox;
  const draggedIndex = useSharedValue(null);

  const formatPath = (points) => {
    "worklet";
    return formatOutlinePath(points.map(clampPoint), { width, height });
  };
  const outlineProps = useAnimatedProps(() => ({ d: formatPath(corners.get()) }));
  const scrimProps = useAnimatedProps(() => ({
    d: `M0 0H${width}V${height}H0Z${formatPath(corners.get())}`,
  }));

  return (
    <>
      <View style={[styles.photo, photoBox]}>
        <PageImage page={page} width={width} height={height} accessibilityLabel="Your photo" />
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <AnimatedPath
            animatedProps={scrimProps}
            fill={colors.background}
            fillOpacity={0.5}
            fillRule="evenodd"
          />
          <AnimatedPath
            animatedProps={outlineProps}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
          />
        </Svg>
      </View>
      {[0, 1, 2, 3].map((index) => (
        <CornerHandle
          key={index}
          index={index}
          corners={corners}
          draggedIndex={draggedIndex}
          photoBox={photoBox}
        />
      ))}
      <Magnifier
        page={page}
        corners={corners}
        draggedIndex={draggedIndex}
        photoBox={photoBox}
        bounds={bounds}
      />
    </>
  );
}
