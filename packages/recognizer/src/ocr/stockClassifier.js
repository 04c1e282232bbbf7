import { ALPHABET, CLASS_COUNT } from "./alphabet.js";
import { readConstant } from "./onnxGraph.js";

// Pairs of a character and a look-alike that the stock classifier knows well.
const LOOKALIKES = new Map(
  "ßB œe ŒE æa ÆE øo ØO łl ŁL ıi µu €E £E ¢c ₹7 ₩W ₽P ₺t •· ✓√ ✗X ☐□ ☑□ ☒□ ¡i ¿? «《 »》 †+ ‡+"
    .split(" ")
    .map((pair) => [...pair]),
);
// Subtracted from the bias of a class that borrows a column, so that the look-alike wins at first.
const LOOKALIKE_PENALTY = 5;

/**
 * Selects the alphabet's columns from the recognition network's own 6,625-class linear layer.
 *
 * @returns {{weights: Float32Array, biases: Float32Array}} `weights` has CLASS_COUNT columns.
 */
export function extractStockClassifier(graph, dictionaryText) {
  const stockWeights = readConstant(graph, "linear_85.w_0");
  const stockBiases = readConstant(graph, "linear_85.b_0").values;
  const [rowCount, stockClassCount] = stockWeights.dims;
  const stockAlphabet = ["", ...dictionaryText.split(/\r?\n/).slice(0, stockClassCount - 2), " "];

  const weights = new Float32Array(rowCount * CLASS_COUNT);
  const biases = new Float32Array(CLASS_COUNT);
  ALPHABET.forEach((character, classIndex) => {
    const source = LOOKALIKES.get(character) ?? character.normalize("NFKD").slice(0, 1);
    const column = stockAlphabet.indexOf(source);
    // A character without any look-alike starts from a logit of zero.
    if (column < 0) return;
    biases[classIndex] = stockBiases[column] - (source === character ? 0 : LOOKALIKE_PENALTY);
    for (let row = 0; row < rowCount; row++) {
      weights[row * CLASS_COUNT + classIndex] = stockWeights.values[row * stockClassCount + column];
    }
  });
  return { weights, biases };
}
