/**
 * The input of `buildWorkbook`: the content of one page as printed, before values are typed.
 * All shapes are JSON-serializable, because each page is recognized by a separate task.
 *
 * @typedef {object} RecognizedPage
 * @property {Array<TableBlock | TextBlock | FigureBlock>} blocks In reading order.
 */

/**
 * A region of the uploaded page (after EXIF orientation) as four `[x, y]` fractions of its width
 * and height. The order is top-left, top-right, bottom-right, bottom-left of the upright text, so
 * the corners also encode the rotation and the perspective of the region.
 *
 * @typedef {Array<[number, number]>} Corners
 */

/**
 * @typedef {object} CellStyle
 * @property {boolean} [bold]
 * @property {number} [fontSize] In points; body text is 11.
 * @property {string} [color] Text colour as `#rrggbb`.
 * @property {string} [fill] Background colour as `#rrggbb`.
 * @property {"left" | "center" | "right"} [align]
 * @property {number} [indent] Of left-aligned text, in steps of about one font size.
 * @property {boolean} [wrap] The printed text has more than one line.
 * @property {Array<"top" | "right" | "bottom" | "left">} [borders]
 */

/**
 * @typedef {object} RecognizedText
 * @property {string} text As printed, with wrapped lines joined by a space. May be empty.
 * @property {"low_confidence" | "unreadable" | null} flag `unreadable` is ink with no reading.
 * @property {Corners} corners
 * @property {CellStyle} style
 */

/**
 * @typedef {RecognizedText & {row: number, column: number, rowSpan: number, columnSpan: number}}
 *   RecognizedCell
 */

/**
 * @typedef {object} TableBlock
 * @property {"table"} type
 * @property {string | null} caption The caption or heading above the table. It is also a TextBlock.
 * @property {number} headerRowCount
 * @property {number[]} columnWidths Printed widths, in multiples of the table's font size.
 * @property {number[]} rowHeights Printed heights, in multiples of the table's font size.
 * @property {RecognizedCell[]} cells Cover every grid position exactly once, empty ones included.
 * @property {Corners} corners
 */

/**
 * One row of the "Text" sheet.
 *
 * @typedef {object} TextBlock
 * @property {"heading" | "paragraph" | "fields"} type
 * @property {RecognizedText[]} cells One for a heading or a paragraph. For `fields`, the items that
 *   are printed side by side, such as a label and its value.
 */

/**
 * @typedef {object} FigureBlock
 * @property {"figure"} type
 * @property {string} jpegBase64 The upright crop.
 * @property {number} width In pixels.
 * @property {number} height In pixels.
 * @property {Corners} corners
 */

export {};
