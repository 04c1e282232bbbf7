import { optimizeGraph } from "./graphOptimization.js";
import { createCast, createConstant, createNode, selectOutputs, setInputs } from "./onnxGraph.js";
import { Tensor } from "./runtime.js";

// The network's input size is a multiple of this.
const STRIDE = 32;
// In the network's channel order, which is blue, green, red.
const MEAN_LEVELS = [0.485, 0.456, 0.406].map((mean) => 255 * mean);
const LEVEL_SCALES = [0.229, 0.224, 0.225].map((deviation) => 1 / (255 * deviation));
// A probability. Lower values fuse neighbouring rows, and higher ones lose lone digits.
const TEXT_THRESHOLD = 0.4;

/** Rewrites the PP-OCRv4 detection network in place, to map pixels to the "mask" of their text. */
export function adaptDetectionGraph(graph) {
  optimizeGraph(graph);
  graph.initializer.push(
    createConstant("meanLevels", [3, 1, 1], MEAN_LEVELS),
    createConstant("levelScales", [3, 1, 1], LEVEL_SCALES),
    createConstant("textThreshold", [], [TEXT_THRESHOLD]),
  );
  graph.node.unshift(
    createNode("Transpose", ["pixels"], "planes", { perm: [0, 3, 1, 2] }),
    createNode("Gather", ["planes", "channelOrder"], "orderedPlanes", { axis: 1 }),
    createNode("Pad", ["orderedPlanes", "padding"], "paddedPlanes", { mode: "edge" }),
    createCast("paddedPlanes", "levels", "FLOAT"),
    createNode("Sub", ["levels", "meanLevels"], "centeredLevels"),
    createNode("Mul", ["centeredLevels", "levelScales"], "x"),
  );
  graph.node.push(
    createNode("Greater", [graph.output[0].name, "textThreshold"], "isText"),
    createCast("isText", "paddedMask", "UINT8"),
    createNode("Neg", ["padding"], "cropping"),
    createNode("Pad", ["paddedMask", "cropping"], "mask"),
  );
  setInputs(graph, { pixels: "UINT8", channelOrder: "INT32", padding: "INT64" });
  selectOutputs(graph, { mask: "UINT8" });
}

/** @param {import("../pageContent.js").Raster} raster */
export function createDetectionInputs({ data, width, height, channels }) {
  const getPadding = (size) => Math.ceil(size / STRIDE) * STRIDE - size;
  return {
    pixels: new Tensor(data, [1, height, width, channels]),
    channelOrder: new Tensor("int32", channels === 3 ? [2, 1, 0] : [0, 0, 0]),
    padding: new Tensor("int64", [0, 0, 0, 0, 0, 0, getPadding(height), getPadding(width)]),
  };
}
