import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { clampPoint, moveCorner } from "../scanning/outlineGeometry";
import { playSelectionHaptic } from "../utils/haptics";
import styles from "./CornerHandle.styles";

const LABELS = ["Top left corner", "Top right corner", "Bottom right corner", "Bottom left corner"];

// The fraction of the photo by which one screen reader action moves a corner.
const STEP_FRACTION = 0.02;
const MOVES = {
  left: [-STEP_FRACTION, 0],
  right: [STEP_FRACTION, 0],
  up: [0, -STEP_FRACTION],
  down: [0, STEP_FRACTION],
};
const ACTIONS = Object.keys(MOVES).map((name) => ({ name, label: `Move ${name}` }));

/** Drags corner `index` of `corners` over the photo at `photoBox`. */
export default function CornerHandle({ index, corners, draggedIndex, photoBox }) {
  const { left, top, width, height } = photoBox;
  const dragOrigin = useSharedValue([0, 0]);

  const pan = Gesture.Pan()
    .withTestId(`corner-${index}`)
    .minDistance(0)
    .onBegin(() => {
      dragOrigin.set(clampPoint(corners.get()[index]));
      draggedIndex.set(index);
      scheduleOnRN(playSelectionHaptic);
    })
    .onUpdate(({ translationX, translationY }) => {
      const [x, y] = dragOrigin.get();
      corners.set(
        moveCorner(corners.get(), index, [x + translationX / width, y + translationY / height]),
      );
    })
    .onFinalize(() => draggedIndex.set(null));

  function handleAction({ nativeEvent: { actionName } }) {
    const [x, y] = corners.get()[index];
    const [deltaX, deltaY] = MOVES[actionName];
    corners.set(moveCorner(corners.get(), index, [x + deltaX, y + deltaY]));
  }

  const positionStyle = useAnimatedStyle(() => {
    const [x, y] = clampPoint(corners.get()[index]);
    return { transform: [{ translateX: left + x * width }, { translateY: top + y * height }] };
  });

  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        accessible
        aria-label={LABELS[index]}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={handleAction}
        style={[styles.handle, positionStyle]}
      >
        <View style={styles.ring} />
      </Animated.View>
    </GestureDetector>
  );
}
