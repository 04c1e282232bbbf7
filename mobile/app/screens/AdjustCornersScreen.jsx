import { FULL_FRAME } from "@quadrille/page-detection";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { Text, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import Button from "../components/Button";
import ButtonRow from "../components/ButtonRow";
import CornerEditor from "../components/CornerEditor";
import Screen from "../components/Screen";
import ScreenFooter from "../components/ScreenFooter";
import ScreenHeader from "../components/ScreenHeader";
import { useServices } from "../context/ServicesContext";
import useFeedback from "../hooks/useFeedback";
import useLayoutSize from "../hooks/useLayoutSize";
import { isWholePhoto, rotateCorners } from "../scanning/outlineGeometry";
import { getUncroppedPage } from "../scanning/pageFactory";
import { MAX_BAR_FONT_SCALE } from "../theme";
import styles from "./AdjustCornersScreen.styles";

export default function AdjustCornersScreen({ navigation, route }) {
  const { draftStore, pageFactory } = useServices();
  const { getPages, updatePage } = draftStore.getState();
  const { showNotice, showSaveError } = useFeedback();
  const [page] = useState(() => getPages().find(({ id }) => id === route.params.pageId));
  const uncroppedPage = getUncroppedPage(page);
  // The editor shows the photo rotated, while stored corners refer to its file.
  const mapToEditor = (storedCorners) => rotateCorners(storedCorners ?? FULL_FRAME, page.rotation);
  const corners = useSharedValue(mapToEditor(uncroppedPage.corners));
  const [bounds, onLayout] = useLayoutSize();

  const { mutate: detectCorners, isPending: isDetecting } = useMutation({
    mutationFn: () => pageFactory.detectCorners(page),
    onSuccess: (detectedCorners) => corners.set(mapToEditor(detectedCorners)),
    onError: () => showNotice("The photo could not be read"),
  });

  useEffect(() => {
    // An imported photo is stored whole, so its corners are proposed here.
    if (page.source === "library" && page.corners === null) detectCorners();
  }, [page, detectCorners]);

  function resetCorners() {
    detectCorners(undefined, {
      onSuccess(detectedCorners) {
        if (!detectedCorners) showNotice("No page edges found");
      },
    });
  }

  const save = useMutation({
    async mutationFn() {
      const newCorners = isWholePhoto(corners.get())
        ? null
        : rotateCorners(corners.get(), -page.rotation);
      await updatePage(page.id, await pageFactory.cropPage(page, newCorners));
    },
    onError: showSaveError,
  });

  const isBusy = isDetecting || save.isPending;

  return (
    <Screen>
      <ScreenHeader
        title="Adjust corners"
        onBack={navigation.goBack}
        backIcon="close"
        backLabel="Cancel"
      />
      <Text maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.instruction}>
        Drag each circle to a corner of the page.
      </Text>
      <View testID="corner-editor" onLayout={onLayout} style={styles.editor}>
        {bounds && <CornerEditor page={uncroppedPage} bounds={bounds} corners={corners} />}
      </View>
      <ScreenFooter>
        <ButtonRow
          buttons={[
            { label: "Reset", variant: "secondary", disabled: isBusy, onPress: resetCorners },
            {
              label: "Whole photo",
              variant: "secondary",
              disabled: isBusy,
              onPress: () => corners.set(FULL_FRAME),
            },
          ]}
        />
        <Button
          label="Save"
          isBusy={save.isPending}
          disabled={isDetecting}
          // This callback, unlike the mutation's own, is skipped if the user has left meanwhile.
          onPress={() => save.mutate(undefined, { onSuccess: () => navigation.goBack() })}
        />
      </ScreenFooter>
    </Screen>
  );
}
