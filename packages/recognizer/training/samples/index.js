import { getRasterBox } from "../../src/image/raster.js";
import { FULL_FORMAT, LOW_FORMAT, renderView } from "../../src/ocr/lineViews.js";
import { getWords } from "../wordLists.js";
import { createCompoundText } from "./compoundText.js";
import { cropLine } from "./cropping.js";
import { degradeCrop } from "./degradation.js";
import { drawFontLine } from "./fontLine.js";
import {
  HANDWRITING_FAMILIES,
  pickFontList,
  pickPrintFamily,
  UNSUPPORTED_SCRIPTS,
} from "./fonts.js";
import { readInkImage } from "./handwritingData.js";
import {
  capitalizeWord,
  createHandwrittenText,
  createLabel,
  createPrintedText,
  isInAlphabet,
} from "./lineText.js";
import { createLookalikeText, createNarrowText, createQuotedText } from "./lookalikeText.js";
import { canDrawPenLine, drawPenLine } from "./penLine.js";
import { createNumber } from "./valueText.js";

function createPrintedLine(random, text, fontOptions) {
  const fontList = pickFontList(random, pickPrintFamily(random, fontOptions));
  return { style: "printed", text, image: drawFontLine(random, text, fontList) };
}

function createUnsupportedLine(random) {
  const script = random.pickWeightedItem(UNSUPPORTED_SCRIPTS.map((item) => [item.weight, item]));
  const words = Array.from({ length: random.getInteger(1, 4) }, () =>
    random.pickItem(getWords(script.language)),
  );
  const text = words.join(random.pickItem([" ", " ", ", "])).slice(0, 30);
  if (/[a-z]/i.test(text)) return null;
  const casedText = random.pickItem([text, text, capitalizeWord(text), text.toUpperCase()]);
  const fontList = pickFontList(random, random.pickItem(script.families), script.subset);
  return { style: "unsupported", text: null, image: drawFontLine(random, casedText, fontList) };
}

/** Page orientation is decided by confidence, so text that is upside down must have none. */
function createUpsideDownLine(random) {
  const line = createPrintedLine(random, createPrintedText(random));
  const isAsymmetric = line.text.replace(/[^3457acefhikrtvwyA-GJ-LP-RT-VY]/g, "").length >= 2;
  return isAsymmetric ? { ...line, style: "unsupported", text: null, isUpsideDown: true } : null;
}

function createScriptFontLine(random) {
  const text = createHandwrittenText(random);
  const fontList = pickFontList(random, random.pickItem(HANDWRITING_FAMILIES));
  return { style: "handwritten", text, image: drawFontLine(random, text, fontList) };
}

function createPenLine(random, { penWriters }) {
  const text = createLabel(createHandwrittenText(random));
  if (!canDrawPenLine(text, penWriters[0])) return null;
  return { style: "handwritten", text, image: drawPenLine(random, text, penWriters) };
}

async function createScannedLine(random, { lines }, index) {
  // A large prime stride visits every line once before any repeats, and mixes the writers.
  const { imagePath, text } = lines[(index * 104729) % lines.length];
  return { style: "handwritten", text, image: await readInkImage(imagePath) };
}

const LINE_FACTORIES = {
  printed: (random) => createPrintedLine(random, createPrintedText(random)),
  lookalike: (random) => createPrintedLine(random, createLookalikeText(random)),
  quoted: (random) => createPrintedLine(random, createQuotedText(random)),
  narrow: (random) => createPrintedLine(random, createNarrowText(random)),
  compound: (random) =>
    createPrintedLine(random, createCompoundText(random), { monospaceWeight: 130 }),
  underlined: (random) =>
    createPrintedLine(random, random.pickItem([createPrintedText, createNumber])(random)),
  blank: (random) => ({ ...createPrintedLine(random, createNumber(random)), text: "" }),
  unsupported: createUnsupportedLine,
  upsideDown: createUpsideDownLine,
  scriptFont: createScriptFontLine,
  pen: createPenLine,
  scanned: createScannedLine,
};

// The reader sees every line low and squeezed, and doubtful print and handwriting in full too.
const LOW_VIEW_PROBABILITIES = { printed: 0.66, unsupported: 0.66, handwritten: 0.11 };

function renderRandomView(random, raster, style) {
  const isLow = random.getBoolean(LOW_VIEW_PROBABILITIES[style]);
  const width = raster.width * (isLow ? random.getFloat(0.47, 0.78) : random.getFloat(0.8, 1.3));
  return renderView(raster, getRasterBox(raster), width, isLow ? LOW_FORMAT : FULL_FORMAT);
}

/**
 * Generates the sample with the given `index` of a `source`, which is a key of LINE_FACTORIES.
 *
 * @returns {Promise<{raster: object, text: string | null, style: string} | null>} `text` is null
 *   in an unsupported script. The result is null if the random text cannot be drawn or labelled.
 */
export async function createSample(random, source, handwriting, index) {
  const line = await LINE_FACTORIES[source](random, handwriting, index);
  if (!line || !isInAlphabet(line.text ?? "")) return null;

  const isHandwritten = line.style === "handwritten";
  const crop = cropLine(random, line.image, {
    isHandwritten,
    isUnderlined: source === "underlined",
    isBlank: source === "blank",
    hasBaseline: source !== "scanned",
  });
  if (!crop) return null;

  const photo = await degradeCrop(random, crop, isHandwritten ? 28 : 15);
  const raster = renderRandomView(random, photo, line.style);
  if (line.isUpsideDown) raster.data.reverse();
  return { raster, text: line.text && createLabel(line.text), style: line.style };
}
