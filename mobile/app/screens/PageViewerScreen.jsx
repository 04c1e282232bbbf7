import { useState } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import IconButton from "../components/IconButton";
import PageImage from "../components/PageImage";
import Screen from "../components/Screen";
import ScreenFooter from "../components/ScreenFooter";
import ScreenHeader from "../components/ScreenHeader";
import useDocument from "../hooks/useDocument";
import useLayoutSize from "../hooks/useLayoutSize";
import useZoom from "../hooks/useZoom";
import { getContainedSize, getRotatedSize } from "../utils/pageSize";
import styles from "./PageViewerScreen.styles";

const UNMEASURED_SIZE = { width: 0, height: 0 };
const BUTTON_ZOOM_FACTOR = 1.6;

export default function PageViewerScreen({ navigation, route }) {
  const { pages } = useDocument(route.params.documentId);
  const [pageIndex, setPageIndex] = useState(route.params.pageIndex);
  const [measuredSize, onLayout] = useLayoutSize();
  const viewportSize = measuredSize ?? UNMEASURED_SIZE;
  const page = pages[pageIndex];
  const imageSize = getContainedSize(getRotatedSize(page), viewportSize);
  const { gesture, zoomStyle, changeZoom, resetZoom } = useZoom(imageSize, viewportSize);

  function showPage(index) {
    resetZoom();
    setPageIndex(index);
  }

  return (
    <Screen>
      <ScreenHeader
        title={`Page ${pageIndex + 1} of ${pages.length}`}
        backIcon="close"
        backLabel="Close"
        onBack={navigation.goBack}
      />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onLayout={onLayout} style={styles.viewport}>
          <Animated.View style={zoomStyle}>
            <PageImage
              page={page}
              {...imageSize}
              allowDownscaling={false}
              alt={`Photo of page ${pageIndex + 1}`}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <ScreenFooter style={styles.controls}>
        <IconButton
          icon="chevron-back"
          label="Previous page"
          disabled={pageIndex === 0}
          onPress={() => showPage(pageIndex - 1)}
        />
        <View style={styles.zoomControls}>
          <IconButton
            icon="remove"
            label="Zoom out"
            onPress={() => changeZoom(1 / BUTTON_ZOOM_FACTOR)}
          />
          <IconButton icon="add" label="Zoom in" onPress={() => changeZoom(BUTTON_ZOOM_FACTOR)} />
        </View>
        <IconButton
          icon="chevron-forward"
          label="Next page"
          disabled={pageIndex === pages.length - 1}
          onPress={() => showPage(pageIndex + 1)}
        />
      </ScreenFooter>
    </Screen>
  );
}
