/**
 * The result of rectification and OCR, and the input of layout, table and formatting analysis.
 * All coordinates are pixels of the rectified page, on which text lines and rulings are parallel to
 * the axes and text is upright. It is cropped to its content.
 *
 * @typedef {object} PageContent
 * @property {number} width
 * @property {number} height
 * @property {Raster} gray Dark ink on white: shadows and fills removed, light-on-dark text inverted.
 * @property {number} textHeight Median height of the word boxes. Thresholds are multiples of it.
 * @property {Word[]} words
 * @property {{horizontal: Ruling[], vertical: Ruling[]}} rulings
 * @property {Box[]} drawings Ink and solid shapes that are neither text nor rulings.
 * @property {(x: number, y: number) => [number, number, number]} getColor The photo's RGB at a point.
 * @property {(box: Box, scale?: number) => Raster} cropColor Renders part of the rectified photo, with
 *   3 channels and its original lighting.
 * @property {(x: number, y: number) => [number, number]} mapToSource Converts a point to fractions
 *   of the width and height of the uploaded page.
 */

/**
 * @typedef {object} Raster
 * @property {Uint8Array} data Row-major, with interleaved channels. Filters read up to a pack beyond
 *   its end, for which `createRaster` leaves room.
 * @property {number} width
 * @property {number} height
 * @property {1 | 3} channels
 */

/** @typedef {{left: number, top: number, right: number, bottom: number}} Box */

/**
 * Text without spaces that crosses no vertical ruling.
 *
 * @typedef {object} Word
 * @property {string} text Empty for ink that has no reading.
 * @property {number} confidence The lowest probability of its characters, from 0 to 1.
 * @property {Box} box Horizontally, the extent of its ink. Vertically, the extent of its line of
 *   text (about one font size), also for a dash or a point.
 * @property {number} segmentIndex Words that were read from one crop share this index.
 * @property {boolean} isHandwritten
 * @property {object[]} [alternatives] Other readings, for `decodeColumn`.
 * @property {boolean} isBold
 * @property {boolean} isDetected False for ink that the text detector missed.
 * @property {boolean} [isTurned] A whole line, with its spaces, that is turned by 90°. Its box is the
 *   extent of its ink.
 */

/**
 * @typedef {object} Ruling
 * @property {number} position The y of a horizontal ruling, or the x of a vertical one.
 * @property {number} start
 * @property {number} end
 * @property {number} thickness
 * @property {number} [darkness] The distance of its gray level from white; absent for a fill edge.
 * @property {"stroke" | "underline" | "fill_edge" | "paper"} kind A printed or drawn line (solid or
 *   dashed), a line that spans just the text above it, the edge of a filled area, or a line of lined
 *   or squared paper.
 */

export {};
