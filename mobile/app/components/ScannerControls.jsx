import { View } from "react-native";
import Button from "./Button";
import IconButton from "./IconButton";
import styles from "./ScannerControls.styles";

/** The bottom row of the Scanner. `children` is the shutter. */
export default function ScannerControls({ hasPages, isBusy, onImport, onDone, children }) {
  return (
    <View style={styles.row}>
      <View style={styles.side}>
        <IconButton
          icon="images-outline"
          label="Import photos"
          size={28}
          disabled={isBusy}
          onPress={onImport}
        />
      </View>
      {children}
      <View style={styles.side}>
        {hasPages && <Button label="Done" disabled={isBusy} onPress={onDone} style={styles.done} />}
      </View>
    </View>
  );
}
