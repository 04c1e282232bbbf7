import { buildModel, createConstant, createNode } from "./onnxGraph.js";
import { createOutputLayerGraph, INPUT_LIMIT } from "./outputLayerGraph.js";
import { FEATURE_COUNT } from "./recognitionGraph.js";
import { createSession, Tensor } from "./runtime.js";
import { decodeWeights } from "./weightFile.js";

/**
 * @typedef {object} LineProbabilities
 * @property {Float32Array} classProbabilities CLASS_COUNT values for each step.
 * @property {Float32Array} styleProbabilities A value for each of STYLES, for each frame.
 */

/**
 * @param {Uint8Array} weightBytes The content of the trainer's weight file.
 * @returns {Promise<(features: Float32Array) => Promise<LineProbabilities>>}
 */
export async function createOutputLayer(weightBytes, stockClassifier) {
  const tensors = decodeWeights(weightBytes);
  const { means, deviations } = Object.fromEntries(
    tensors.map(({ name, values }) => [name, values]),
  );
  const { nodes, constants } = createOutputLayerGraph(stockClassifier, { means, deviations });
  const session = await createSession(
    buildModel({
      inputNames: ["features"],
      outputNames: ["classProbabilities", "styleProbabilities"],
      nodes: [
        createNode("Sub", ["features", "means"], "centered"),
        createNode("Div", ["centered", "deviations"], "standardized"),
        createNode("Clip", ["standardized", "minInput", "maxInput"], "input"),
        ...nodes,
      ],
      constants: [
        createConstant("minInput", [], [-INPUT_LIMIT]),
        createConstant("maxInput", [], [INPUT_LIMIT]),
        ...tensors.map(({ name, dims, values }) => createConstant(name, dims, values)),
        ...constants,
      ],
    }),
  );

  return async function classifyFeatures(features) {
    const outputs = await session.run({
      features: new Tensor(features, [features.length / FEATURE_COUNT, FEATURE_COUNT]),
    });
    return {
      classProbabilities: outputs.classProbabilities.data,
      styleProbabilities: outputs.styleProbabilities.data,
    };
  };
}
