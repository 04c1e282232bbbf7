import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import CameraDeniedView from "../components/CameraDeniedView";
import Scanner from "../components/Scanner";
import Screen from "../components/Screen";
import ScreenHeader from "../components/ScreenHeader";
import useCameraPermission from "../hooks/useCameraPermission";
import useImportPhotos from "../hooks/useImportPhotos";
import useIsForeground from "../hooks/useIsForeground";

export default function ScannerScreen({ navigation }) {
  const isGranted = useCameraPermission();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const importPhotos = useImportPhotos();
  // The iOS picker covers the screen without taking its focus.
  const [isImporting, setIsImporting] = useState(false);

  const openBatchReview = () => navigation.popTo("BatchReview");

  async function handleImport() {
    setIsImporting(true);
    if ((await importPhotos()) > 0) openBatchReview();
    else setIsImporting(false);
  }

  if (!isGranted) {
    return (
      <Screen>
        <ScreenHeader title="Scan" onBack={navigation.goBack} backIcon="close" backLabel="Close" />
        {isGranted === false && <CameraDeniedView onImport={handleImport} />}
      </Screen>
    );
  }

  return (
    <Screen>
      <Scanner
        isActive={isFocused && isForeground && !isImporting}
        onImport={handleImport}
        onDone={openBatchReview}
      />
    </Screen>
  );
}
