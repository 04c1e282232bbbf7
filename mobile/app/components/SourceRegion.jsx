import { useNavigation } from "@react-navigation/native";
import { PixelRatio, StyleSheet, View } from "react-native";
import Svg, { Polygon } from "react-native-svg";
import useLayoutSize from "../hooks/useLayoutSize";
import { colors } from "../theme";
import { getRotatedSize } from "../utils/pageSize";
import { frameSourceRegion } from "../utils/sourceRegion";
import IconButton from "./IconButton";
import PageImage from "./PageImage";
import styles from "./SourceRegion.styles";

function FramedPage({ page, corners, viewSize }) {
  // One image pixel for each screen pixel: the page is decoded once, and each cell only moves it.
  const pixelSize = getRotatedSize(page);
  const width = pixelSize.width / PixelRatio.get();
  const height = pixelSize.height / PixelRatio.get();
  const { transform, outline } = frameSourceRegion(corners, { width, height }, viewSize);
  const offset = { left: (viewSize.width - width) / 2, top: (viewSize.height - height) / 2 };
  return (
    <>
      <PageImage
        page={page}
        width={width}
        height={height}
        style={[styles.page, offset, { transform }]}
      />
      <Svg width={viewSize.width} height={viewSize.height} style={StyleSheet.absoluteFill}>
        <Polygon
          testID="source-outline"
          points={outline.join(" ")}
          fill={colors.accentTint}
          stroke={colors.accent}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
    </>
  );
}

/** Shows the part of `page` around `corners`, upright, with that region outlined. */
export default function SourceRegion({ page, corners, height, hasExpandButton }) {
  const navigation = useNavigation();
  const [viewSize, onLayout] = useLayoutSize();
  return (
    <View style={[styles.frame, { height }]}>
      <View
        accessible
        role="img"
        aria-label={`This cell on page ${page.index + 1}`}
        onLayout={onLayout}
        style={StyleSheet.absoluteFill}
      >
        {viewSize && <FramedPage page={page} corners={corners} viewSize={viewSize} />}
      </View>
      {hasExpandButton && (
        <View style={styles.expand}>
          <IconButton
            icon="expand-outline"
            size={20}
            label="Show the whole page"
            onPress={() =>
              navigation.navigate("PageViewer", {
                documentId: page.documentId,
                pageIndex: page.index,
              })
            }
          />
        </View>
      )}
    </View>
  );
}
