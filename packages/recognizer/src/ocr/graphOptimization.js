// The published networks follow each convolution with eight elementwise nodes: a scalar Mul and Add,
// a hard swish written as Add, Clip, Mul and Div, and another scalar Mul and Add. onnxruntime must
// leave its blocked memory layout (NCHWc) for each. These rewrites compute the same function with
// nodes that it fuses into the convolution kernels, and with fewer tensors in memory.
import {
  createNode,
  findChains,
  findConsumers,
  readConstant,
  replaceChain,
  writeConstant,
} from "./onnxGraph.js";

function getVariableInput(graph, node) {
  return node.input.find((name) => !readConstant(graph, name));
}

function readScalarInput(graph, node) {
  const constant = node.input.map((name) => readConstant(graph, name)).find(Boolean);
  return constant?.values.length === 1 ? constant.values[0] : null;
}

function mapConstant(graph, name, mapValue) {
  const { dims, values } = readConstant(graph, name);
  writeConstant(graph, name, { dims, values: values.map(mapValue) });
}

function foldTrailingAffine(graph, chain) {
  const [convolution, multiplication, addition] = chain;
  const scale = readScalarInput(graph, multiplication);
  const offset = readScalarInput(graph, addition);
  if (scale === null || offset === null) return;

  const [, weightName, biasName] = convolution.input;
  mapConstant(graph, weightName, (weight) => weight * scale);
  mapConstant(graph, biasName, (bias) => bias * scale + offset);
  convolution.output = addition.output;
  replaceChain(graph, chain, [convolution]);
}

function rewriteHardSwish(graph, chain) {
  const inputName = getVariableInput(graph, chain[0]);
  const gateName = `${inputName}.gate`;
  replaceChain(graph, chain, [
    createNode("HardSigmoid", [inputName], gateName, { alpha: 1 / 6, beta: 0.5 }),
    createNode("Mul", [inputName, gateName], chain.at(-1).output[0]),
  ]);
}

function foldLeadingAffine(graph, [multiplication, addition, convolution]) {
  const scale = readScalarInput(graph, multiplication);
  const offset = readScalarInput(graph, addition);
  if (scale === null || offset === null) return;

  const inputName = getVariableInput(graph, multiplication);
  const [affineName, weightName, biasName] = convolution.input;
  const weights = readConstant(graph, weightName);
  const [, groupSize, kernelHeight, kernelWidth] = weights.dims;

  if (kernelHeight * kernelWidth === 1 && findConsumers(graph, addition).length === 1) {
    const sumWeights = (channel) =>
      weights.values
        .subarray(channel * groupSize, (channel + 1) * groupSize)
        .reduce((sum, weight) => sum + weight);
    mapConstant(graph, biasName, (bias, channel) => bias + offset * sumWeights(channel));
    mapConstant(graph, weightName, (weight) => weight * scale);
    convolution.input[0] = inputName;
    replaceChain(graph, [multiplication, addition], []);
    return;
  }

  // The offset cannot be folded across zero padding. As a 1×1 depthwise convolution, it at least
  // stays in the blocked layout.
  const channelCount =
    groupSize * Number(convolution.attribute.find(({ name }) => name === "group").i);
  const [scaleName, offsetName] = [`${affineName}.scale`, `${affineName}.offset`];
  const repeatValue = (value) => new Float32Array(channelCount).fill(value);
  writeConstant(graph, scaleName, { dims: [channelCount, 1, 1, 1], values: repeatValue(scale) });
  writeConstant(graph, offsetName, { dims: [channelCount], values: repeatValue(offset) });
  replaceChain(
    graph,
    [multiplication, addition],
    [createNode("Conv", [inputName, scaleName, offsetName], affineName, { group: channelCount })],
  );
}

/** x + x · gate as x · (1 + gate), which saves a tensor of the detector's largest size. */
function foldResidualGate(graph, [gate, multiplication, addition]) {
  const [inputName] = multiplication.input;
  if (!addition.input.includes(inputName)) return;
  const gainName = `${gate.output[0]}.gain`;
  writeConstant(graph, "one", { dims: [], values: [1] });
  replaceChain(
    graph,
    [multiplication, addition],
    [
      createNode("Add", [gate.output[0], "one"], gainName),
      createNode("Mul", [inputName, gainName], addition.output[0]),
    ],
  );
}

function foldBias(graph, chain) {
  const [convolution, addition] = chain;
  const { values } = readConstant(graph, addition.input[1]);
  writeConstant(graph, addition.input[1], { dims: [values.length], values });
  convolution.input.push(addition.input[1]);
  convolution.output = addition.output;
  replaceChain(graph, chain, [convolution]);
}

const REWRITES = [
  { opTypes: ["Conv", "Mul", "Add"], rewriteChain: foldTrailingAffine },
  { opTypes: ["Add", "Clip", "Mul", "Div"], rewriteChain: rewriteHardSwish },
  { opTypes: ["Mul", "Add", "Conv"], rewriteChain: foldLeadingAffine },
  { opTypes: ["HardSigmoid", "Mul", "Add"], rewriteChain: foldResidualGate },
  { opTypes: ["ConvTranspose", "Add"], rewriteChain: foldBias },
];

/** Rewrites a PP-OCRv4 graph in place. */
export function optimizeGraph(graph) {
  for (const { opTypes, rewriteChain } of REWRITES) {
    for (const chain of findChains(graph, opTypes)) rewriteChain(graph, chain);
  }
}
