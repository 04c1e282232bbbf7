import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useStore } from "zustand";
import useLayoutSize from "../hooks/useLayoutSize";
import { CapturePhase } from "../scanning/scanSession";
import { getContainedSize } from "../utils/pageSize";
import Button from "./Button";
import LiveCamera from "./LiveCamera";
import LiveOutline from "./LiveOutline";
import MessageView from "./MessageView";
import ScanHint from "./ScanHint";
import styles from "./Viewfinder.styles";

// The sensor's shape, so that the preview shows what the picture holds on both platforms.
const PREVIEW_SHAPE = { width: 3, height: 4 };

/** The camera's preview with the page's outline and a hint. The camera is off unless `isActive`. */
export default function Viewfinder({ session, isActive, isPaused, isTorchOn }) {
  const [bounds, onLayout] = useLayoutSize();
  const hasCameraFailed = useStore(session, (state) => state.hasCameraFailed);
  const frame = useStore(session, (state) => state.frame);
  const isSaving = useStore(session, (state) => state.capturePhase === CapturePhase.SAVING);
  const size = bounds && getContainedSize(PREVIEW_SHAPE, bounds);

  if (hasCameraFailed) {
    return (
      <MessageView
        isError
        icon="videocam-off-outline"
        title="The camera is not responding"
        message="Close any other app that uses the camera, then try again."
      >
        <Button label="Try again" variant="secondary" onPress={session.getState().restartCamera} />
      </MessageView>
    );
  }

  return (
    <View onLayout={onLayout} style={styles.bounds}>
      <View style={[styles.preview, size]}>
        {isActive && <LiveCamera session={session} isPaused={isPaused} isTorchOn={isTorchOn} />}
        {size && frame?.page && <LiveOutline frame={frame} size={size} />}
        {isSaving && <Animated.View entering={FadeIn} style={styles.savingScrim} />}
      </View>
      <View style={styles.hint}>{isActive && !isPaused && <ScanHint session={session} />}</View>
    </View>
  );
}
