import { getCellStyle } from "@quadrille/workbook";
import { memo } from "react";
import { View } from "react-native";
import { getAreaFrame, listRowAreas } from "../utils/sheetLayout";
import SheetCell from "./SheetCell";
import cellStyles from "./SheetCell.styles";
import SheetFigure from "./SheetFigure";

/** The cells that start in `row` and reach into the columns from `firstColumn` to `lastColumn`. */
function SheetRow({ sheet, layout, row, firstColumn, lastColumn, onCellPress }) {
  const figure = sheet.figures.find((candidate) => candidate.row === row);
  if (figure) {
    const area = { row, column: 0, rowSpan: 1, columnSpan: sheet.columnWidths.length };
    return <SheetFigure figure={figure} frame={getAreaFrame(layout, area)} />;
  }

  return listRowAreas(sheet, row, firstColumn, lastColumn).map((area) => {
    const { column } = area;
    const frame = getAreaFrame(layout, area);
    const isFiller = row >= sheet.rows.length;
    if (isFiller) return <View key={column} style={[cellStyles.cell, frame]} />;
    const cell = sheet.rows[row][column];
    return (
      <SheetCell
        key={column}
        cell={cell}
        cellStyle={getCellStyle(sheet, cell)}
        row={row}
        column={column}
        scale={layout.scale}
        {...frame}
        onPress={onCellPress}
      />
    );
  });
}

export default memo(SheetRow);
