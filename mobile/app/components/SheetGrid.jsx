import { formatColumnName } from "@quadrille/workbook";
import { useCallback, useMemo, useState } from "react";
import { Animated, ScrollView, useWindowDimensions, View } from "react-native";
import useScrollWindow from "../hooks/useScrollWindow";
import { addMergeRows, createSheetLayout, listIndexesBetween } from "../utils/sheetLayout";
import styles from "./SheetGrid.styles";
import SheetHeading from "./SheetHeading";
import SheetRow from "./SheetRow";

/** Scrolls a sheet both ways under its headings, and mounts only the cells near the viewport. */
export default function SheetGrid({ sheet, sheetIndex, width, height, onCellPress }) {
  const { fontScale } = useWindowDimensions();
  const layout = useMemo(
    () => createSheetLayout(sheet, { width, height }, fontScale),
    [sheet, width, height, fontScale],
  );
  const { columnOffsets, rowOffsets, rowNumberWidth, headerHeight, scale } = layout;
  const sheetSize = { width: columnOffsets.at(-1), height: layout.contentHeight };

  const [horizontalWindow, onHorizontalScroll] = useScrollWindow("x", width);
  const [verticalWindow, onVerticalScroll] = useScrollWindow("y", height);
  const columns = listIndexesBetween(columnOffsets, horizontalWindow);
  const rows = listIndexesBetween(rowOffsets, verticalWindow);

  // The row numbers are inside both ScrollViews, and cancel the horizontal one on the UI thread.
  const [scrollX] = useState(() => new Animated.Value(0));
  const handleHorizontalScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
        listener: onHorizontalScroll,
      }),
    [scrollX, onHorizontalScroll],
  );
  const pinnedStyle = [
    styles.pinned,
    { width: rowNumberWidth, transform: [{ translateX: scrollX }] },
  ];

  const handleCellPress = useCallback(
    (row, column) => onCellPress({ sheetIndex, row, column }),
    [onCellPress, sheetIndex],
  );

  return (
    <Animated.ScrollView
      testID="sheet-columns"
      horizontal
      bounces={false}
      indicatorStyle="black"
      scrollEventThrottle={16}
      onScroll={handleHorizontalScroll}
    >
      <View style={{ width: Math.max(width, rowNumberWidth + sheetSize.width), height }}>
        <View aria-hidden style={{ height: headerHeight }}>
          {columns.map((column) => (
            <SheetHeading
              key={column}
              label={formatColumnName(column)}
              scale={scale}
              left={rowNumberWidth + columnOffsets[column]}
              width={columnOffsets[column + 1] - columnOffsets[column]}
              height={headerHeight}
            />
          ))}
          <Animated.View style={pinnedStyle}>
            <SheetHeading label="" scale={scale} width={rowNumberWidth} height={headerHeight} />
          </Animated.View>
        </View>

        <ScrollView
          testID="sheet-rows"
          nestedScrollEnabled
          bounces={false}
          indicatorStyle="black"
          scrollEventThrottle={16}
          onScroll={onVerticalScroll}
        >
          <View style={[styles.cells, sheetSize, { marginLeft: rowNumberWidth }]}>
            {addMergeRows(sheet, rows).map((row) => (
              <SheetRow
                key={row}
                sheet={sheet}
                layout={layout}
                row={row}
                firstColumn={columns[0]}
                lastColumn={columns.at(-1)}
                onCellPress={handleCellPress}
              />
            ))}
          </View>
          <Animated.View aria-hidden style={pinnedStyle}>
            {rows.map((row) => (
              <SheetHeading
                key={row}
                label={String(row + 1)}
                scale={scale}
                top={rowOffsets[row]}
                width={rowNumberWidth}
                height={rowOffsets[row + 1] - rowOffsets[row]}
              />
            ))}
          </Animated.View>
        </ScrollView>
      </View>
    </Animated.ScrollView>
  );
}
