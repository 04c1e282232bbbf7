import { useEffect } from "react";
import { View } from "react-native";
import useLayoutSize from "../hooks/useLayoutSize";
import ButtonRow from "./ButtonRow";
import styles from "./CaptureReview.styles";
import HintPill from "./HintPill";
import PageImage from "./PageImage";

// About the time that it takes to lay down the next sheet. The tray opens the page again.
const TRANSIENT_DURATION_MS = 2500;

function getHint({ index, isBlurry, corners }) {
  const name = `Page ${index + 1}`;
  if (isBlurry) return { icon: "warning-outline", text: `${name} looks blurry. Retake it?` };
  return {
    icon: "checkmark",
    text: corners ? `${name} added` : `${name} added as the whole photo`,
  };
}

/** A captured page, over the Scanner's preview. If `isTransient`, it calls `onClose` by itself. */
export default function CaptureReview({ page, isTransient, onRetake, onAdjust, onClose }) {
  const [size, onLayout] = useLayoutSize();

  useEffect(() => {
    if (!isTransient) return undefined;
    const timer = setTimeout(onClose, TRANSIENT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isTransient, onClose]);

  return (
    <View style={styles.review}>
      <HintPill {...getHint(page)} />
      <View onLayout={onLayout} style={styles.page}>
        {size && (
          <PageImage
            page={page}
            {...size}
            accessibilityLabel={`Scan of page ${page.index + 1}`}
            style={styles.image}
          />
        )}
      </View>
      <ButtonRow
        buttons={[
          { label: "Retake", variant: "secondary", onPress: onRetake },
          { label: "Adjust corners", variant: "secondary", onPress: onAdjust },
        ]}
      />
    </View>
  );
}
