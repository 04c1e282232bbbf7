/** Builders of RecognizedPage blocks, for tests, fixtures and benchmarks. */

function createCorners(left, top, width, height) {
  return [
    [left, top],
    [left + width, top],
    [left + width, top + height],
    [left, top + height],
  ];
}

function createText(content, corners) {
  const properties = typeof content === "string" ? { text: content } : content;
  return { text: "", flag: null, style: {}, corners, ...properties };
}

/**
 * @param {Array<Array<string | object | null>>} rows A cell is its text, or some properties of a
 *   RecognizedCell, or null where a span covers it.
 * @param {Partial<import("../recognizedPage.js").TableBlock>} [properties]
 * @returns {import("../recognizedPage.js").TableBlock} With one header row, unless overridden.
 */
export function createTableBlock(rows, properties = {}) {
  const width = 1 / rows[0].length;
  const height = 1 / rows.length;
  const cells = rows.flatMap((contents, row) =>
    contents.flatMap((content, column) => {
      if (content === null) return [];
      const corners = createCorners(column * width, row * height, width, height);
      return [{ row, column, rowSpan: 1, columnSpan: 1, ...createText(content, corners) }];
    }),
  );
  return {
    type: "table",
    caption: null,
    headerRowCount: 1,
    columnWidths: rows[0].map(() => 4),
    rowHeights: rows.map(() => 1.6),
    cells,
    corners: createCorners(0, 0, 1, 1),
    ...properties,
  };
}

/**
 * @param {"heading" | "paragraph" | "fields"} type
 * @param {...(string | object)} contents Each is a text, or some properties of a RecognizedText.
 * @returns {import("../recognizedPage.js").TextBlock}
 */
export function createTextBlock(type, ...contents) {
  return {
    type,
    cells: contents.map((content) => createText(content, createCorners(0, 0, 1, 0.05))),
  };
}
