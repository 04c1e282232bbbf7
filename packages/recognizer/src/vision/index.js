import { expandBox, getHeight, getWidth } from "../image/box.js";
import { encodeJpeg } from "../image/codec.js";
import { isLowConfidence } from "../ocr/confidence.js";
import { createVisionModel } from "./visionModel.js";

// For all requests of a page. One worker then finishes 20 pages within a job's 120 s.
const DEFAULT_TIMEOUT_MS = 3000;
const CONCURRENT_REQUEST_COUNT = 4;
const CROP_TEXT_HEIGHT = 64;
// In word heights. More would show the neighbouring words.
const CROP_MARGIN = 0.2;
// A reply with more characters for each word height of width cannot be a transcription.
const MAX_CHARACTER_DENSITY = 6;

function cropWord(content, { box }) {
  const height = getHeight(box);
  return encodeJpeg(
    content.cropColor(expandBox(box, CROP_MARGIN * height), CROP_TEXT_HEIGHT / height),
  );
}

/** Returns the words that replace `word`. A changed text keeps its low confidence, and its flag. */
function applyTranscription(word, text) {
  const { box } = word;
  const maxLength = MAX_CHARACTER_DENSITY * Math.max(1, getWidth(box) / getHeight(box));
  if (text === "" || text.length > maxLength || /\p{C}/u.test(text)) return [word];

  const confidence = text === word.text ? 1 : word.confidence;
  const getX = (index) => box.left + (getWidth(box) * index) / text.length;
  return [...text.matchAll(/\S+/g)].map(({ 0: part, index }) => ({
    ...word,
    text: part,
    confidence,
    alternatives: [],
    box: { ...box, left: getX(index), right: getX(index + part.length) },
  }));
}

/**
 * Returns `rereadWords(content)`, which resolves to a page's words after a vision model has read
 * those of low confidence again, the least confident first. A word whose request fails or does not
 * finish within `timeoutMs` stays as it is.
 *
 * @param {{url: string, modelName?: string, apiKey?: string, timeoutMs?: number}} options
 * @returns {(content: import("../pageContent.js").PageContent) => Promise<import("../pageContent.js").Word[]>}
 */
export function createVisionReader({ timeoutMs = DEFAULT_TIMEOUT_MS, ...modelOptions }) {
  const transcribeImage = createVisionModel(modelOptions);

  return async function rereadWords(content) {
    const signal = AbortSignal.timeout(timeoutMs);
    const queue = content.words
      .filter((word) => isLowConfidence(word) && !word.isTurned)
      .sort((first, second) => first.confidence - second.confidence);
    const replacements = new Map();
    const errors = [];

    async function drainQueue() {
      while (queue.length > 0 && !signal.aborted) {
        const word = queue.shift();
        try {
          const text = await transcribeImage(await cropWord(content, word), signal);
          replacements.set(word, applyTranscription(word, text));
        } catch (error) {
          errors.push(error);
        }
      }
    }

    await Promise.all(Array.from({ length: CONCURRENT_REQUEST_COUNT }, drainQueue));
    if (errors.length > 0) {
      process.emitWarning(
        `${errors.length} request(s) failed: ${errors[0].message}`,
        "VisionModelWarning",
      );
    }
    return content.words.flatMap((word) => replacements.get(word) ?? word);
  };
}
