import { buildModel, createConstant, createNode } from "../src/ocr/onnxGraph.js";
import { createSession, Tensor } from "../src/ocr/runtime.js";

const FIRST_MOMENT_DECAY = 0.9;
const SECOND_MOMENT_DECAY = 0.99;
const WEIGHT_DECAY = 0.1;
const EPSILON = 1e-8;

/** AdamW for one array of parameters, which the returned function updates in place. */
export function createAdamOptimizer({ values }) {
  const firstMoments = new Float32Array(values.length);
  const secondMoments = new Float32Array(values.length);
  let stepCount = 0;

  return function applyGradient(gradient, learningRate) {
    stepCount += 1;
    const stepSize =
      (learningRate * Math.sqrt(1 - SECOND_MOMENT_DECAY ** stepCount)) /
      (1 - FIRST_MOMENT_DECAY ** stepCount);
    const retention = 1 - learningRate * WEIGHT_DECAY;
    for (let index = 0; index < values.length; index++) {
      const slope = gradient[index];
      const first = FIRST_MOMENT_DECAY * firstMoments[index] + (1 - FIRST_MOMENT_DECAY) * slope;
      const second =
        SECOND_MOMENT_DECAY * secondMoments[index] + (1 - SECOND_MOMENT_DECAY) * slope * slope;
      firstMoments[index] = first;
      secondMoments[index] = second;
      values[index] =
        values[index] * retention - (stepSize * first) / (Math.sqrt(second) + EPSILON);
    }
  };
}

// Coefficients of the quintic Newton-Schulz iteration that Muon's authors published.
const [LINEAR_FACTOR, CUBIC_FACTOR, QUINTIC_FACTOR] = [3.4445, -4.775, 2.0315];
const ITERATION_COUNT = 4;

/** Returns a model that moves every singular value of "matrix" towards 1. */
function buildOrthogonalizationModel() {
  const nodes = [
    createNode("ReduceL2", ["matrix"], "norm"),
    createNode("Add", ["norm", "epsilon"], "divisor"),
    createNode("Div", ["matrix", "divisor"], "x0"),
  ];
  for (let index = 0; index < ITERATION_COUNT; index++) {
    const [x, gram, factor] = ["x", "gram", "factor"].map((name) => name + index);
    nodes.push(
      createNode("Gemm", [x, x], gram, { transA: 1 }),
      createNode("Gemm", [gram, gram, gram], factor, { alpha: QUINTIC_FACTOR, beta: CUBIC_FACTOR }),
      createNode("Gemm", [x, factor, x], `x${index + 1}`, { beta: LINEAR_FACTOR }),
    );
  }
  const constants = [createConstant("epsilon", [], [EPSILON])];
  return buildModel({ nodes, constants, inputNames: ["matrix"], outputNames: nodes.at(-1).output });
}

/** Muon (momentum, orthogonalized) for one matrix, which the returned function updates in place. */
export async function createMuonOptimizer({ dims, values }) {
  const session = await createSession(buildOrthogonalizationModel());
  const momentum = new Float32Array(values.length);
  const direction = new Float32Array(values.length);
  // Gives an update about the size of Adam's, so that both take one learning rate.
  const scale = 0.2 * Math.sqrt(Math.max(...dims));

  return async function applyGradient(gradient, learningRate) {
    for (let index = 0; index < values.length; index++) {
      momentum[index] = FIRST_MOMENT_DECAY * momentum[index] + gradient[index];
      direction[index] = FIRST_MOMENT_DECAY * momentum[index] + gradient[index];
    }
    const [{ data: update }] = Object.values(
      await session.run({ matrix: new Tensor(direction, dims) }),
    );
    for (let index = 0; index < values.length; index++) {
      values[index] -= learningRate * (scale * update[index] + WEIGHT_DECAY * values[index]);
    }
  };
}
