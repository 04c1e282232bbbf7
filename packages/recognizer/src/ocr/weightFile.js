// The trained tensors are stored as the initializers of an ONNX file without nodes. A matrix is
// quantized to 8 bits, with a scale for each row.
import onnxProto from "onnx-proto";

import { buildModel, createConstant, decodeModel, readConstant } from "./onnxGraph.js";

const { INT8 } = onnxProto.onnx.TensorProto.DataType;
const MAX_LEVEL = 127;
const SCALES_SUFFIX = ".scales";

/** @typedef {{name: string, dims: number[], values: Float32Array}} NamedTensor */

function quantizeMatrix({ name, dims, values }) {
  const [rowCount, columnCount] = dims;
  const scales = Array.from({ length: rowCount }, (_, row) => {
    const magnitudes = values.subarray(row * columnCount, (row + 1) * columnCount).map(Math.abs);
    return Math.max(...magnitudes) / MAX_LEVEL;
  });
  const levels = Int8Array.from(values, (value, index) =>
    Math.round(value / scales[Math.floor(index / columnCount)]),
  );
  return [
    { name, dims, dataType: INT8, rawData: new Uint8Array(levels.buffer) },
    createConstant(name + SCALES_SUFFIX, [rowCount], scales),
  ];
}

function restoreMatrix(graph, { name, dims, rawData }) {
  const [rowCount, columnCount] = dims.map(Number);
  const scales = readConstant(graph, name + SCALES_SUFFIX).values;
  const values = new Float32Array(new Int8Array(rawData)).map(
    (level, index) => level * scales[Math.floor(index / columnCount)],
  );
  return { dims: [rowCount, columnCount], values };
}

/** @param {NamedTensor[]} tensors */
export function encodeWeights(tensors) {
  const constants = tensors.flatMap((tensor) =>
    tensor.dims.length === 2
      ? quantizeMatrix(tensor)
      : createConstant(tensor.name, tensor.dims, tensor.values),
  );
  return buildModel({ inputNames: [], outputNames: [], nodes: [], constants });
}

/** @returns {NamedTensor[]} */
export function decodeWeights(bytes) {
  const { graph } = decodeModel(bytes);
  return graph.initializer
    .filter(({ name }) => !name.endsWith(SCALES_SUFFIX))
    .map((tensor) => ({
      name: tensor.name,
      ...(readConstant(graph, tensor.name) ?? restoreMatrix(graph, tensor)),
    }));
}
