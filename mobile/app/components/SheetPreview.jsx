import { useState } from "react";
import { View } from "react-native";
import useLayoutSize from "../hooks/useLayoutSize";
import SheetGrid from "./SheetGrid";
import styles from "./SheetPreview.styles";
import SheetTabs from "./SheetTabs";

/** Fills its parent with one sheet. `onCellPress` receives `{sheetIndex, row, column}`. */
export default function SheetPreview({ workbook, onCellPress }) {
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [size, onLayout] = useLayoutSize();
  const { sheets } = workbook;
  const sheetIndex = Math.min(selectedIndex, sheets.length - 1);

  return (
    <View style={styles.preview}>
      <View testID="sheet-viewport" onLayout={onLayout} style={styles.viewport}>
        {size && (
          <SheetGrid
            key={sheetIndex}
            sheet={sheets[sheetIndex]}
            sheetIndex={sheetIndex}
            width={size.width}
            height={size.height}
            onCellPress={onCellPress}
          />
        )}
      </View>
      {sheets.length > 1 && (
        <SheetTabs sheets={sheets} selectedIndex={sheetIndex} onSelect={setSelectedIndex} />
      )}
    </View>
  );
}
