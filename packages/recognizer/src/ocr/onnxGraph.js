import onnxProto from "onnx-proto";

const { AttributeProto, ModelProto, TensorProto } = onnxProto.onnx;
const { FLOAT, INT, INTS, STRING } = AttributeProto.AttributeType;
const IR_VERSION = 8;
const OPSET_VERSION = 17;

/** Decodes an ONNX file, with its Constant nodes converted to initializers. */
export function decodeModel(bytes) {
  const model = ModelProto.decode(bytes);
  const { graph } = model;
  for (const node of graph.node.filter(({ opType }) => opType === "Constant")) {
    graph.initializer.push(Object.assign(node.attribute[0].t, { name: node.output[0] }));
  }
  graph.node = graph.node.filter(({ opType }) => opType !== "Constant");
  model.irVersion = IR_VERSION;
  return model;
}

export function encodeModel(model) {
  return ModelProto.encode(model).finish();
}

/** Serializes a model whose inputs and outputs are float tensors of any shape. */
export function buildModel({ inputNames, outputNames, nodes, constants = [] }) {
  return encodeModel({
    irVersion: IR_VERSION,
    opsetImport: [{ domain: "", version: OPSET_VERSION }],
    graph: {
      name: "main",
      input: inputNames.map((name) => createValueInfo([name, "FLOAT"])),
      output: outputNames.map((name) => createValueInfo([name, "FLOAT"])),
      node: nodes,
      initializer: constants,
    },
  });
}

function createValueInfo([name, typeName]) {
  return { name, type: { tensorType: { elemType: TensorProto.DataType[typeName] } } };
}

function createAttribute([name, value]) {
  if (Array.isArray(value)) return { name, type: INTS, ints: value };
  if (typeof value === "string") return { name, type: STRING, s: Buffer.from(value) };
  return Number.isInteger(value) ? { name, type: INT, i: value } : { name, type: FLOAT, f: value };
}

export function createNode(opType, inputNames, outputName, attributes = {}) {
  return {
    opType,
    input: inputNames,
    output: [outputName],
    attribute: Object.entries(attributes).map(createAttribute),
  };
}

export function createCast(inputName, outputName, typeName) {
  return createNode("Cast", [inputName], outputName, { to: TensorProto.DataType[typeName] });
}

export function createConstant(name, dims, values) {
  const rawData = new Uint8Array(new Float32Array(values).buffer);
  return { name, dims, dataType: TensorProto.DataType.FLOAT, rawData };
}

/** Returns a copy of a float initializer as `{dims, values}`, or null if `name` is not one. */
export function readConstant(graph, name) {
  const tensor = graph.initializer.find((initializer) => initializer.name === name);
  if (tensor?.dataType !== TensorProto.DataType.FLOAT) return null;
  return {
    dims: tensor.dims.map(Number),
    values: new Float32Array(new Uint8Array(tensor.rawData).buffer),
  };
}

/** Adds a float initializer, or replaces the one of that name. */
export function writeConstant(graph, name, { dims, values }) {
  graph.initializer = graph.initializer.filter((initializer) => initializer.name !== name);
  graph.initializer.push(createConstant(name, dims, values));
}

export function findConsumers(graph, node) {
  return graph.node.filter(({ input }) => input.includes(node.output[0]));
}

/** Returns the consecutive nodes from `start` on, if they have `opTypes` and each feeds the next. */
function matchChain(graph, start, opTypes) {
  const startIndex = graph.node.indexOf(start);
  const chain = graph.node.slice(startIndex, startIndex + opTypes.length);
  const isMatch = opTypes.every(
    (opType, index) =>
      chain[index]?.opType === opType &&
      (index === 0 || chain[index].input.includes(chain[index - 1].output[0])),
  );
  return startIndex >= 0 && isMatch ? chain : null;
}

export function findChains(graph, opTypes) {
  return graph.node.map((node) => matchChain(graph, node, opTypes)).filter(Boolean);
}

export function replaceChain(graph, chain, nodes) {
  graph.node.splice(graph.node.indexOf(chain[0]), chain.length, ...nodes);
}

/** @param {Record<string, string>} typeNames The ONNX data type of each input, such as "UINT8". */
export function setInputs(graph, typeNames) {
  graph.input = Object.entries(typeNames).map(createValueInfo);
}

/** As `setInputs`, for the outputs. Removes whatever they do not depend on. */
export function selectOutputs(graph, typeNames) {
  const usedNames = new Set(Object.keys(typeNames));
  const isUsed = (node) => node.output.some((name) => usedNames.has(name));
  for (const node of graph.node.toReversed()) {
    if (isUsed(node)) node.input.forEach((name) => usedNames.add(name));
  }
  graph.node = graph.node.filter(isUsed);
  graph.initializer = graph.initializer.filter(({ name }) => usedNames.has(name));
  graph.output = Object.entries(typeNames).map(createValueInfo);
}

export function createIntegerConstant(name, values) {
  return { name, dims: [values.length], dataType: TensorProto.DataType.INT64, int64Data: values };
}
