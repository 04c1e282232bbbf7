import { optimizeGraph } from "./graphOptimization.js";
import {
  createCast,
  createConstant,
  createIntegerConstant,
  createNode,
  replaceChain,
  selectOutputs,
  setInputs,
} from "./onnxGraph.js";
import { Tensor } from "./runtime.js";

/** The recognition network outputs one frame for this many columns of its input. */
export const FRAME_WIDTH = 8;
export const FEATURE_COUNT = 120 + 480 + 720;

// The 240-channel stage has a row for every 4 px. This many are sampled, whatever the height.
const STAGE_STRIDE = 4;
const SAMPLED_ROW_COUNT = 12;

function addPixelInput(graph) {
  graph.initializer.push(createConstant("middleLevel", [], [127.5]));
  graph.node.unshift(
    createCast("pixels", "levels", "FLOAT"),
    createNode("Sub", ["levels", "middleLevel"], "centeredLevels"),
    createNode("Div", ["centeredLevels", "middleLevel"], "channel"),
    createNode("Concat", ["channel", "channel", "channel"], "x", { axis: 1 }),
  );
  setInputs(graph, { pixels: "UINT8", sampledRows: "INT32" });
}

/** The published pooling fits only an input that is 48 px high. */
function poolAnyHeight(graph) {
  const pooling = graph.node.find(({ opType }) => opType === "AveragePool");
  replaceChain(
    graph,
    [pooling],
    [
      createNode("AveragePool", pooling.input, "frameRows", {
        kernel_shape: [1, 2],
        strides: [1, 2],
      }),
      createNode("ReduceMean", ["frameRows"], pooling.output[0], { axes: [2] }),
    ],
  );
}

/**
 * The features of each frame are the stock classifier's input (120), the backbone's output (480),
 * and its 240-channel stage in three horizontal bands, which keep the vertical position of points,
 * accents and superscripts.
 */
function addFeatureOutput(graph) {
  graph.initializer.push(createIntegerConstant("frameShape", [0, 0, -1]));
  graph.node.push(
    createNode("Gather", ["p2o.Add.159", "sampledRows"], "bandRows", { axis: 2 }),
    createNode("AveragePool", ["bandRows"], "bands", { kernel_shape: [4, 2], strides: [4, 2] }),
    ...["p2o.AveragePool.1", "bands"].flatMap((name) => [
      createNode("Transpose", [name], `${name}.transposed`, { perm: [0, 3, 1, 2] }),
      createNode("Reshape", [`${name}.transposed`, "frameShape"], `${name}.frames`),
    ]),
    createNode(
      "Concat",
      ["transpose_51.tmp_0", "p2o.AveragePool.1.frames", "bands.frames"],
      "features",
      { axis: 2 },
    ),
  );
  selectOutputs(graph, { features: "FLOAT" });
}

/** Converts the published model to the first operator set that has the output layer's nodes. */
export function upgradeOpset({ graph, opsetImport }) {
  opsetImport[0].version = 11;
  // Of the model's operators, only Slice differs: it takes its attributes as inputs.
  for (const node of graph.node.filter(({ opType }) => opType === "Slice")) {
    for (const name of ["starts", "ends", "axes"]) {
      const { ints } = node.attribute.find((attribute) => attribute.name === name);
      graph.initializer.push(createIntegerConstant(`${node.name}.${name}`, ints));
      node.input.push(`${node.name}.${name}`);
    }
    node.attribute = [];
  }
}

/** Rewrites the PP-OCRv4 recognition network in place, to map a line's pixels to "features". */
export function adaptRecognitionGraph(graph) {
  optimizeGraph(graph);
  addPixelInput(graph);
  poolAnyHeight(graph);
  addFeatureOutput(graph);
}

/** @param {import("../pageContent.js").Raster} view From `renderView` or `stackViews`. */
export function createRecognitionInputs({ data, width, height }) {
  const viewCount = data.length / (width * height);
  const rowStep = height / STAGE_STRIDE / SAMPLED_ROW_COUNT;
  const sampledRows = new Int32Array(SAMPLED_ROW_COUNT).map((_, index) => (index + 0.5) * rowStep);
  return {
    pixels: new Tensor(data, [viewCount, 1, height, width]),
    sampledRows: new Tensor(sampledRows),
  };
}
