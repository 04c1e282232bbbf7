import { createConstant, createIntegerConstant, createNode, selectOutputs } from "./onnxGraph.js";
import { createOutputLayerGraph, INPUT_LIMIT } from "./outputLayerGraph.js";
import { decodeWeights } from "./weightFile.js";

/**
 * @typedef {object} LineProbabilities
 * @property {Float32Array} classProbabilities CLASS_COUNT values for each step.
 * @property {Float32Array} styleProbabilities A value for each of STYLES, for each frame.
 */

/**
 * Extends a graph in place, from its "features" (lines × frames × FEATURE_COUNT) to the outputs that
 * `getProbabilities` takes.
 *
 * @param {Uint8Array} weightBytes The content of the trainer's weight file.
 */
export function appendOutputLayer(graph, weightBytes, stockClassifier) {
  const tensors = decodeWeights(weightBytes);
  const { means, deviations } = Object.fromEntries(
    tensors.map(({ name, values }) => [name, values]),
  );
  const { nodes, constants } = createOutputLayerGraph(stockClassifier, { means, deviations });
  graph.initializer.push(
    createIntegerConstant("lineAxes", [0, 1]),
    createIntegerConstant("inferredSize", [-1]),
    createConstant("minInput", [], [-INPUT_LIMIT]),
    createConstant("maxInput", [], [INPUT_LIMIT]),
    ...tensors.map(({ name, dims, values }) => createConstant(name, dims, values)),
    ...constants,
  );
  graph.node.push(
    createNode("Shape", ["features"], "featureShape"),
    createNode("Gather", ["featureShape", "lineAxes"], "lineSizes"),
    createNode("Concat", ["lineSizes", "inferredSize"], "lineShape", { axis: 0 }),
    createNode("Flatten", ["features"], "frames", { axis: 2 }),
    createNode("Sub", ["frames", "means"], "centered"),
    createNode("Div", ["centered", "deviations"], "standardized"),
    createNode("Clip", ["standardized", "minInput", "maxInput"], "input"),
    ...nodes,
  );
  selectOutputs(graph, { classProbabilities: "FLOAT", styleProbabilities: "FLOAT" });
}

/** @returns {LineProbabilities} */
export function getProbabilities({ classProbabilities, styleProbabilities }) {
  return {
    classProbabilities: classProbabilities.data,
    styleProbabilities: styleProbabilities.data,
  };
}

/** @returns {LineProbabilities} Those of one line, out of those of `lineCount` lines. */
export function selectLine({ classProbabilities, styleProbabilities }, index, lineCount) {
  const selectValues = (values) =>
    values.subarray((index * values.length) / lineCount, ((index + 1) * values.length) / lineCount);
  return {
    classProbabilities: selectValues(classProbabilities),
    styleProbabilities: selectValues(styleProbabilities),
  };
}
