// The output layer's forward pass, which inference and training share. Rows are frames.
//
//   hidden = dense(input)
//   hidden += dense(previous, current and next frame of relu(hidden))    once per dilation
//   class logits = stock classifier's logits + dense(relu(hidden))
//   style logits = dense(relu(hidden))
import { CLASS_COUNT } from "./alphabet.js";
import { createConstant, createIntegerConstant, createNode } from "./onnxGraph.js";

/** Two decoding steps per frame leave room for narrow characters in a horizontally squeezed crop. */
export const STEPS_PER_FRAME = 2;
export const STYLES = ["printed", "handwritten", "unsupported"];
/** The distance, in frames, at which each residual block sees its neighbours. */
export const DILATIONS = [1, 2, 1];
/** Standardized features are clipped at this many standard deviations. */
export const INPUT_LIMIT = 8;

// Under 1, so that the trained part can overrule a confident stock reading.
const STOCK_LOGIT_WEIGHT = 0.6;

function createStockConstant(name, values) {
  const rowCount = values.length / CLASS_COUNT;
  const columnCount = STEPS_PER_FRAME * CLASS_COUNT;
  const repeatedValues = new Float32Array(rowCount * columnCount).map(
    (_, index) =>
      STOCK_LOGIT_WEIGHT *
      values[Math.floor(index / columnCount) * CLASS_COUNT + (index % CLASS_COUNT)],
  );
  return createConstant(name, [rowCount, columnCount], repeatedValues);
}

/**
 * Returns the nodes from "input" (standardized features) to "classProbabilities" and
 * "styleProbabilities". They read each dense layer's parameters from "NAME.weights" and
 * "NAME.biases".
 *
 * With `isTraining`, activation N is multiplied by the tensor "maskN", for dropout and for the gaps
 * between lines. Otherwise the lines have one length, and "lineShape" is [lines, frames, -1].
 */
export function createOutputLayerGraph(
  stockClassifier,
  { means, deviations },
  { isTraining = false } = {},
) {
  // The stock classifier reads the leading features, in their original scale.
  const stockFeatureCount = stockClassifier.weights.length / CLASS_COUNT;
  const nodes = [];
  const constants = [
    createStockConstant("stock.weights", stockClassifier.weights),
    createStockConstant("stock.biases", stockClassifier.biases),
    createConstant("stock.means", [stockFeatureCount], means.slice(0, stockFeatureCount)),
    createConstant("stock.deviations", [stockFeatureCount], deviations.slice(0, stockFeatureCount)),
  ];

  function addNode(opType, inputNames, { name = `${opType}${nodes.length}`, ...attributes } = {}) {
    nodes.push(createNode(opType, inputNames, name, attributes));
    return name;
  }

  function addIntegers(...values) {
    constants.push(createIntegerConstant(`integers${constants.length}`, values));
    return constants.at(-1).name;
  }

  function addDense(name, input) {
    return addNode("Gemm", [input, `${name}.weights`, `${name}.biases`], { name });
  }

  function addActivation(input, index) {
    const activation = addNode("Relu", [input]);
    return isTraining ? addNode("Mul", [activation, `mask${index}`]) : activation;
  }

  function addShift(input, shift) {
    if (isTraining) return addNode("Pad", [input, addIntegers(shift, 0, -shift, 0)]);
    const lines = addNode("Reshape", [input, "lineShape"]);
    const shiftedLines = addNode("Pad", [lines, addIntegers(0, shift, 0, 0, -shift, 0)]);
    return addNode("Flatten", [shiftedLines], { axis: 2 });
  }

  let hidden = addDense("projection", "input");
  DILATIONS.forEach((dilation, index) => {
    const activation = addActivation(hidden, index);
    const neighbours = [dilation, -dilation].map((shift) => addShift(activation, shift));
    const window = addNode("Concat", [activation, ...neighbours], { axis: 1 });
    hidden = addNode("Add", [hidden, addDense(`block${index}`, window)]);
  });

  const activation = addActivation(hidden, DILATIONS.length);
  const stockInput = addNode("Slice", [
    "input",
    addIntegers(0),
    addIntegers(stockFeatureCount),
    addIntegers(1),
  ]);
  const stockFeatures = addNode("Add", [
    addNode("Mul", [stockInput, "stock.deviations"]),
    "stock.means",
  ]);
  const classLogits = addNode("Add", [
    addDense("classes", activation),
    addDense("stock", stockFeatures),
  ]);
  addNode("Softmax", [addNode("Reshape", [classLogits, addIntegers(-1, CLASS_COUNT)])], {
    name: "classProbabilities",
  });
  addNode("Softmax", [addDense("styles", activation)], { name: "styleProbabilities" });
  return { nodes, constants };
}
