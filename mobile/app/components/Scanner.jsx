import { PREMIUM_PAGE_LIMIT } from "@quadrille/api-contract";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import useDraftPages from "../hooks/useDraftPages";
import useFeedback from "../hooks/useFeedback";
import usePageLimitNotice from "../hooks/usePageLimitNotice";
import useScanSession from "../hooks/useScanSession";
import { CapturePhase } from "../scanning/scanSession";
import CaptureButton from "./CaptureButton";
import CaptureReview from "./CaptureReview";
import PageTray from "./PageTray";
import styles from "./Scanner.styles";
import ScannerControls from "./ScannerControls";
import ScannerTopBar from "./ScannerTopBar";
import Viewfinder from "./Viewfinder";

/** The Scanner's content once the camera is allowed. The camera is off unless `isActive`. */
export default function Scanner({ isActive, onImport, onDone }) {
  const navigation = useNavigation();
  const { showNotice } = useFeedback();
  const session = useScanSession();
  const { setAuto, requestCapture, openReview, closeReview, retakePage } = session.getState();
  const isAuto = useStore(session, (state) => state.isAuto);
  const review = useStore(session, (state) => state.review);
  const isCapturing = useStore(session, (state) => state.capturePhase !== CapturePhase.IDLE);
  const hasCameraFailed = useStore(session, (state) => state.hasCameraFailed);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const pages = useDraftPages();
  usePageLimitNotice(pages.length);

  const isFull = pages.length >= PREMIUM_PAGE_LIMIT;
  const reviewedPage =
    pages.find(({ id }) => id === review?.pageId) ?? (isFull ? pages.at(-1) : null);

  function changeAuto(isOn) {
    setAuto(isOn);
    showNotice(isOn ? "Auto-capture is on" : "Auto-capture is off");
  }

  function adjustCorners() {
    // Keeps the page on screen for the return.
    openReview(reviewedPage.id);
    navigation.navigate("AdjustCorners", { pageId: reviewedPage.id });
  }

  return (
    <>
      <ScannerTopBar
        isAuto={isAuto}
        isTorchOn={isTorchOn}
        onChangeAuto={changeAuto}
        onChangeTorch={setIsTorchOn}
        onClose={navigation.goBack}
      />
      <View style={styles.previewArea}>
        <Viewfinder
          session={session}
          isActive={isActive}
          isPaused={reviewedPage !== null}
          isTorchOn={isTorchOn}
        />
        {reviewedPage && (
          <CaptureReview
            page={reviewedPage}
            isTransient={review?.isTransient}
            onRetake={() => retakePage(reviewedPage)}
            onAdjust={adjustCorners}
            onClose={closeReview}
          />
        )}
      </View>
      <PageTray pages={pages} selectedPageId={reviewedPage?.id} onSelect={openReview} />
      <ScannerControls
        hasPages={pages.length > 0}
        isBusy={isCapturing}
        onImport={onImport}
        onDone={onDone}
      >
        {reviewedPage ? (
          <CaptureButton
            label="Scan next page"
            icon="add"
            disabled={isFull}
            onPress={closeReview}
          />
        ) : (
          <CaptureButton
            label="Shutter"
            isBusy={isCapturing}
            disabled={hasCameraFailed}
            onPress={requestCapture}
          />
        )}
      </ScannerControls>
    </>
  );
}
