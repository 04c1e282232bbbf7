import { formatColumnName, getCellStyle } from "@quadrille/workbook";
import { useCallback, useMemo } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import Animated, {
  useAnimatedRef,
  useAnimatedStyle,
  useScrollOffset,
} from "react-native-reanimated";
import useScrollWindow from "../hooks/useScrollWindow";
import {
  createSheetLayout,
  getAreaFrame,
  listAreas,
  listIndexesBetween,
} from "../utils/sheetLayout";
import SheetCell from "./SheetCell";
import SheetFigure from "./SheetFigure";
import styles from "./SheetGrid.styles";
import SheetHeading from "./SheetHeading";

/** Scrolls a sheet both ways under its headings, and mounts only the cells near the viewport. */
export default function SheetGrid({ sheet, sheetIndex, width, height, onCellPress }) {
  const { fontScale } = useWindowDimensions();
  const layout = useMemo(
    () => createSheetLayout(sheet, width, fontScale),
    [sheet, width, fontScale],
  );
  const { columnOffsets, rowOffsets, rowNumberWidth, headerHeight, scale } = layout;
  const sheetSize = { width: columnOffsets.at(-1), height: rowOffsets.at(-1) };

  const [horizontalWindow, onHorizontalScroll] = useScrollWindow("x", width);
  const [verticalWindow, onVerticalScroll] = useScrollWindow("y", height);
  const columns = listIndexesBetween(columnOffsets, horizontalWindow);
  const rows = listIndexesBetween(rowOffsets, verticalWindow);

  // The row numbers are inside both ScrollViews, and cancel the horizontal one on the UI thread.
  const horizontalRef = useAnimatedRef();
  const scrollX = useScrollOffset(horizontalRef);
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));

  const handleCellPress = useCallback(
    (row, column) => onCellPress({ sheetIndex, row, column }),
    [onCellPress, sheetIndex],
  );

  return (
    <Animated.ScrollView
      ref={horizontalRef}
      testID="sheet-columns"
      horizontal
      bounces={false}
      indicatorStyle="black"
      scrollEventThrottle={16}
      onScroll={onHorizontalScroll}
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
          <Animated.View style={[styles.pinned, { width: rowNumberWidth }, pinnedStyle]}>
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
            {listAreas(sheet, rows, columns).map((area) => {
              const cell = sheet.rows[area.row][area.column];
              return (
                <SheetCell
                  key={`${area.row}:${area.column}`}
                  cell={cell}
                  cellStyle={getCellStyle(sheet, cell)}
                  row={area.row}
                  column={area.column}
                  scale={scale}
                  {...getAreaFrame(layout, area)}
                  onPress={handleCellPress}
                />
              );
            })}
            {sheet.figures
              .filter(({ row }) => rows.includes(row))
              .map((figure) => (
                <SheetFigure
                  key={figure.row}
                  figure={figure}
                  top={rowOffsets[figure.row]}
                  width={sheetSize.width}
                  height={rowOffsets[figure.row + 1] - rowOffsets[figure.row]}
                />
              ))}
          </View>
          <Animated.View
            aria-hidden
            style={[styles.pinned, { width: rowNumberWidth }, pinnedStyle]}
          >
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
