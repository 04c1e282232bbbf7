import { useServices } from "../context/ServicesContext";
import useFeedback from "../hooks/useFeedback";
import Button from "./Button";
import MessageView from "./MessageView";

export default function CameraDeniedView({ onImport }) {
  const { camera } = useServices();
  const { showNotice } = useFeedback();

  function openSettings() {
    camera.openSettings().catch(() => showNotice("Open your phone’s settings to allow the camera"));
  }

  return (
    <MessageView
      icon="camera-outline"
      title="Camera access is off"
      message="Quadrille needs the camera to scan your pages. Allow it in Settings, or import photos that you already have."
    >
      <Button label="Open Settings" icon="settings-outline" onPress={openSettings} />
      <Button label="Import photos" icon="images-outline" variant="secondary" onPress={onImport} />
    </MessageView>
  );
}
