import { View } from "react-native";
import IconButton from "./IconButton";
import styles from "./ScannerTopBar.styles";
import ToggleChip from "./ToggleChip";

export default function ScannerTopBar({ isAuto, isTorchOn, onChangeAuto, onChangeTorch, onClose }) {
  return (
    <View style={styles.bar}>
      <IconButton icon="close" label="Close" onPress={onClose} style={styles.close} />
      <ToggleChip
        icon={isTorchOn ? "flash" : "flash-off-outline"}
        label="Torch"
        isOn={isTorchOn}
        onChange={onChangeTorch}
      />
      <ToggleChip
        icon={isAuto ? "checkmark-circle" : "ellipse-outline"}
        label="Auto"
        isOn={isAuto}
        onChange={onChangeAuto}
      />
    </View>
  );
}
