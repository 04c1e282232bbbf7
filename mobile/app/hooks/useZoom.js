import { Gesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { clampTransform, IDENTITY_TRANSFORM, scaleTransform } from "../utils/zoomTransform";

const DOUBLE_TAP_SCALE = 2.5;

/** Pinch, pan and double tap for content that is centred in a viewport. */
export default function useZoom(contentSize, viewportSize) {
  const transform = useSharedValue(IDENTITY_TRANSFORM);

  const getScaledTransform = (factor, focus) => {
    "worklet";
    return clampTransform(
      scaleTransform(transform.get(), factor, focus, viewportSize),
      contentSize,
      viewportSize,
    );
  };

  const getMovedTransform = (offsetX, offsetY) => {
    "worklet";
    const { scale, x, y } = transform.get();
    return clampTransform({ scale, x: x + offsetX, y: y + offsetY }, contentSize, viewportSize);
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(getScaledTransform(scaleChange, { x: focalX, y: focalY }));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      transform.set(getMovedTransform(changeX, changeY));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const factor = transform.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE;
      transform.set(withTiming(getScaledTransform(factor, { x, y })));
    });
  // Centres the tapped point, so that the content can be moved without dragging.
  const singleTap = Gesture.Tap().onEnd(({ x, y }) => {
    transform.set(
      withTiming(getMovedTransform(viewportSize.width / 2 - x, viewportSize.height / 2 - y)),
    );
  });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function changeZoom(factor) {
    const center = { x: viewportSize.width / 2, y: viewportSize.height / 2 };
    transform.set(withTiming(getScaledTransform(factor, center)));
  }

  return {
    gesture: Gesture.Race(
      Gesture.Simultaneous(pinch, pan),
      Gesture.Exclusive(doubleTap, singleTap),
    ),
    zoomStyle,
    changeZoom,
    resetZoom: () => transform.set(IDENTITY_TRANSFORM),
  };
}
