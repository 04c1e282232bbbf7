import { ALPHABET, BLANK_CLASS, CLASS_COUNT } from "./alphabet.js";
import { buildModel, createConstant, createNode } from "./onnxGraph.js";
import {
  createOutputLayerGraph,
  INPUT_LIMIT,
  STEPS_PER_FRAME,
  STYLES,
} from "./outputLayerGraph.js";
import { FEATURE_COUNT, FRAME_WIDTH } from "./recognitionGraph.js";
import { createSession, Tensor } from "./runtime.js";
import { decodeWeights } from "./weightFile.js";

/**
 * The output layer's prediction at one position of a line.
 *
 * @typedef {object} Step
 * @property {number} x In pixels of the network's input.
 * @property {number} blankProbability
 * @property {{character: string, probability: number}[]} candidates
 * @property {number} handwrittenProbability
 * @property {number} unsupportedProbability That the text is in another script or upside down.
 */

// Less probable characters are dropped. Lower keeps more alternatives, and slows decoding.
const MIN_CANDIDATE_PROBABILITY = 2e-4;
const [HANDWRITTEN_INDEX, UNSUPPORTED_INDEX] = ["handwritten", "unsupported"].map((style) =>
  STYLES.indexOf(style),
);

function createStep(stepIndex, classProbabilities, styleProbabilities) {
  const classOffset = stepIndex * CLASS_COUNT;
  const styleOffset = Math.floor(stepIndex / STEPS_PER_FRAME) * STYLES.length;
  const candidates = [];
  for (let classIndex = BLANK_CLASS + 1; classIndex < CLASS_COUNT; classIndex++) {
    const probability = classProbabilities[classOffset + classIndex];
    if (probability >= MIN_CANDIDATE_PROBABILITY) {
      candidates.push({ character: ALPHABET[classIndex], probability });
    }
  }
  return {
    // A character is emitted about one step before its center.
    x: ((stepIndex + 1.5) * FRAME_WIDTH) / STEPS_PER_FRAME,
    blankProbability: classProbabilities[classOffset + BLANK_CLASS],
    candidates,
    handwrittenProbability: styleProbabilities[styleOffset + HANDWRITTEN_INDEX],
    unsupportedProbability: styleProbabilities[styleOffset + UNSUPPORTED_INDEX],
  };
}

/**
 * @param {Uint8Array} weightBytes The content of the trainer's weight file.
 * @returns {Promise<(features: Float32Array) => Promise<Step[]>>}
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

  return async function predictSteps(features) {
    const frameCount = features.length / FEATURE_COUNT;
    const outputs = await session.run({
      features: new Tensor(features, [frameCount, FEATURE_COUNT]),
    });
    return Array.from({ length: frameCount * STEPS_PER_FRAME }, (_, stepIndex) =>
      createStep(stepIndex, outputs.classProbabilities.data, outputs.styleProbabilities.data),
    );
  };
}
