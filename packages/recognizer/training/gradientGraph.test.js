import assert from "node:assert/strict";
import { test } from "node:test";

import { buildModel, createIntegerConstant, createNode } from "../src/ocr/onnxGraph.js";
import { createSession, Tensor } from "../src/ocr/runtime.js";
import { createGradientGraph, getGradientName } from "./gradientGraph.js";

// A residual block, with every operator that has a gradient rule.
const FORWARD_GRAPH = {
  nodes: [
    createNode("Gemm", ["input", "weights", "biases"], "hidden"),
    createNode("Relu", ["hidden"], "activation"),
    createNode("Mul", ["activation", "mask"], "masked"),
    createNode("Pad", ["masked", "shift"], "previous"),
    createNode("Concat", ["masked", "previous"], "window", { axis: 1 }),
    createNode("Gemm", ["window", "blockWeights"], "residual"),
    createNode("Add", ["hidden", "residual"], "output"),
  ],
  constants: [createIntegerConstant("shift", [1, 0, -1, 0])],
};
const PARAMETER_NAMES = ["weights", "biases", "blockWeights"];
const STEP_SIZE = 1e-3;

function createTensor(rowCount, columnCount, frequency) {
  const values = new Float32Array(rowCount * columnCount).map((_, index) =>
    Math.sin(frequency * (index + 1)),
  );
  return new Tensor(values, [rowCount, columnCount]);
}

test("computes the gradients that finite differences give", async () => {
  const inputs = {
    input: createTensor(4, 3, 1),
    mask: createTensor(4, 2, 2),
    weights: createTensor(3, 2, 4),
    biases: createTensor(1, 2, 5),
    blockWeights: createTensor(4, 2, 7),
  };
  const outputGradient = createTensor(4, 2, 8);
  const outputNames = FORWARD_GRAPH.nodes.map(({ output }) => output[0]);
  const forward = await createSession(
    buildModel({ ...FORWARD_GRAPH, inputNames: Object.keys(inputs), outputNames }),
  );
  const computeLoss = async () =>
    (await forward.run(inputs)).output.data.reduce(
      (sum, value, index) => sum + value * outputGradient.data[index],
      0,
    );

  const gradientGraph = createGradientGraph(FORWARD_GRAPH, PARAMETER_NAMES, ["output"]);
  const backward = await createSession(
    buildModel({ ...gradientGraph, outputNames: PARAMETER_NAMES.map(getGradientName) }),
  );
  const gradients = await backward.run({
    ...inputs,
    ...(await forward.run(inputs)),
    [getGradientName("output")]: outputGradient,
  });

  for (const name of PARAMETER_NAMES) {
    for (const [index, slope] of gradients[getGradientName(name)].data.entries()) {
      const loss = await computeLoss();
      inputs[name].data[index] += STEP_SIZE;
      const expected = ((await computeLoss()) - loss) / STEP_SIZE;
      inputs[name].data[index] -= STEP_SIZE;
      assert.ok(
        Math.abs(slope - expected) < 0.01,
        `${name}[${index}] is ${slope}, expected ${expected}`,
      );
    }
  }
});
