// Reverse-mode differentiation of the output layer's nodes, so that onnxruntime also runs the
// backward pass.
import { createIntegerConstant, createNode } from "../src/ocr/onnxGraph.js";

// For each operator, a function from the gradient of its output to that of its input `index`.
const GRADIENT_RULES = {
  Add: ({ gradient }) => gradient,
  Mul: ({ node, index, gradient, addNode }) => addNode("Mul", [gradient, node.input[1 - index]]),
  Relu: ({ node, gradient, addNode }) => addNode("Mul", [gradient, addNode("Sign", node.output)]),
  Pad: ({ node, gradient, addNode }) => addNode("Pad", [gradient, addNode("Neg", [node.input[1]])]),
  Concat: ({ node, index, gradient, splitColumns }) =>
    splitColumns(gradient, node.input.length)[index],
  Gemm({ node, index, gradient, addNode }) {
    const [input, weights] = node.input;
    if (index === 0) return addNode("Gemm", [gradient, weights], { transB: 1 });
    if (index === 1) return addNode("Gemm", [input, gradient], { transA: 1 });
    return addNode("ReduceSum", [gradient, "rowAxis"]);
  },
};

export const getGradientName = (name) => `${name}.gradient`;

/**
 * Returns the nodes that compute the gradient of each of `parameterNames` from the gradients of
 * `outputNames`. Both kinds of gradient are named by `getGradientName`. `inputNames` also lists
 * the parameters and forward tensors that the nodes read.
 */
export function createGradientGraph(forwardGraph, parameterNames, outputNames) {
  const nodes = [];

  function addNode(opType, inputNames, attributes) {
    nodes.push(createNode(opType, inputNames, `gradient${nodes.length}`, attributes));
    return nodes.at(-1).output[0];
  }

  function splitColumns(name, count) {
    const output = Array.from({ length: count }, (_, index) => `${name}.part${index}`);
    if (!nodes.some((node) => node.output[0] === output[0])) {
      nodes.push({ ...createNode("Split", [name], output[0], { axis: 1 }), output });
    }
    return output;
  }

  const dependentNames = new Set(parameterNames);
  for (const { input, output } of forwardGraph.nodes) {
    if (input.some((name) => dependentNames.has(name))) dependentNames.add(output[0]);
  }

  const gradients = new Map(outputNames.map((name) => [name, getGradientName(name)]));
  for (const node of forwardGraph.nodes.toReversed()) {
    const gradient = gradients.get(node.output[0]);
    if (!gradient) continue;
    node.input.forEach((name, index) => {
      if (!dependentNames.has(name)) return;
      const term = GRADIENT_RULES[node.opType]({ node, index, gradient, addNode, splitColumns });
      gradients.set(name, gradients.has(name) ? addNode("Add", [gradients.get(name), term]) : term);
    });
  }
  for (const name of parameterNames) {
    nodes.push(createNode("Identity", [gradients.get(name)], getGradientName(name)));
  }

  const constants = [...forwardGraph.constants, createIntegerConstant("rowAxis", [0])];
  const definedNames = [
    ...constants.map(({ name }) => name),
    ...nodes.flatMap(({ output }) => output),
  ];
  const readNames = new Set(nodes.flatMap(({ input }) => input));
  return {
    nodes,
    constants,
    inputNames: [...readNames].filter((name) => !definedNames.includes(name)),
  };
}
