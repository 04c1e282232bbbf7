import { CLASS_COUNT, encodeText } from "../src/ocr/alphabet.js";
import { buildModel } from "../src/ocr/onnxGraph.js";
import {
  createOutputLayerGraph,
  DILATIONS,
  STEPS_PER_FRAME,
  STYLES,
} from "../src/ocr/outputLayerGraph.js";
import { createSession, Tensor } from "../src/ocr/runtime.js";
import { createBatches, getLineRows } from "./batches.js";
import { computeCtcLoss } from "./ctcLoss.js";
import { QUANTIZATION_STEP } from "./featureQuantization.js";
import { createGradientGraph, getGradientName } from "./gradientGraph.js";
import { createAdamOptimizer, createMuonOptimizer } from "./optimizer.js";

const DEFAULT_SETTINGS = {
  hiddenSize: 256,
  batchFrameCount: 3000,
  peakLearningRate: 0.004,
  warmupShare: 0.05,
  weightDecay: 0.1,
  dropoutRate: 0.1,
  // The style is an easier task than the text, and is labelled on every frame.
  styleLossWeight: 0.05,
};
const FRAME_LOGIT_COUNT = STEPS_PER_FRAME * CLASS_COUNT;
const MASK_NAMES = Array.from({ length: DILATIONS.length + 1 }, (_, index) => `mask${index}`);
// Dropout masks are random slices of one pool, as drawing each value would dominate a step.
const MASK_POOL_SIZE = 2 ** 23;

function initializeParameters(random, featureCount, hiddenSize) {
  const createLayer = (name, rowCount, columnCount, gain) => [
    {
      name: `${name}.weights`,
      dims: [rowCount, columnCount],
      values: new Float32Array(rowCount * columnCount).map(() =>
        random.getNormal(gain / Math.sqrt(rowCount)),
      ),
    },
    { name: `${name}.biases`, dims: [columnCount], values: new Float32Array(columnCount) },
  ];
  return [
    ...createLayer("projection", featureCount, hiddenSize, 0.5),
    ...DILATIONS.flatMap((_, index) =>
      createLayer(`block${index}`, 3 * hiddenSize, hiddenSize, 0.5),
    ),
    // From zero, so that training starts at the stock classifier's reading.
    ...createLayer("classes", hiddenSize, FRAME_LOGIT_COUNT, 0),
    ...createLayer("styles", hiddenSize, STYLES.length, 0),
  ];
}

async function createSessions(stockClassifier, statistics, parameterNames) {
  const forwardGraph = createOutputLayerGraph(stockClassifier, statistics, { hasMasks: true });
  const gradientGraph = createGradientGraph(forwardGraph, parameterNames, ["classes", "styles"]);
  const activationNames = forwardGraph.nodes
    .map(({ output }) => output[0])
    .filter((name) => gradientGraph.inputNames.includes(name));
  return {
    forward: await createSession(
      buildModel({
        ...forwardGraph,
        inputNames: ["input", ...MASK_NAMES, ...parameterNames],
        outputNames: ["classProbabilities", "styleProbabilities", ...activationNames],
      }),
    ),
    backward: await createSession(
      buildModel({ ...gradientGraph, outputNames: parameterNames.map(getGradientName) }),
    ),
  };
}

function createBatchInputs(batch, featureCount, hiddenSize, pickMask) {
  const input = new Float32Array(batch.frameCount * featureCount);
  for (const line of batch.lines) {
    const { features } = line.sample;
    const rows = getLineRows(input, line, featureCount);
    const mask = pickMask(rows.length);
    for (let index = 0; index < rows.length; index++) {
      rows[index] = features[index] * QUANTIZATION_STEP * mask[index];
    }
  }
  const inputs = { input: new Tensor(input, [batch.frameCount, featureCount]) };
  for (const name of MASK_NAMES) {
    const mask = new Float32Array(batch.frameCount * hiddenSize);
    for (const { sample, start } of batch.lines) {
      mask.set(pickMask(sample.frameCount * hiddenSize), start * hiddenSize);
    }
    inputs[name] = new Tensor(mask, [batch.frameCount, hiddenSize]);
  }
  return inputs;
}

function computeLoss({ frameCount, lines }, outputs, styleLossWeight) {
  const classGradient = new Float32Array(frameCount * FRAME_LOGIT_COUNT);
  const styleGradient = new Float32Array(frameCount * STYLES.length);
  let totalLoss = 0;
  for (const line of lines) {
    const { text, style } = line.sample;
    if (text !== null) {
      const loss = computeCtcLoss(
        getLineRows(outputs.classProbabilities.data, line, FRAME_LOGIT_COUNT),
        CLASS_COUNT,
        encodeText(text),
        getLineRows(classGradient, line, FRAME_LOGIT_COUNT),
      );
      if (Number.isFinite(loss)) totalLoss += loss;
    }
    getLineRows(styleGradient, line, STYLES.length).set(
      getLineRows(outputs.styleProbabilities.data, line, STYLES.length).map(
        (probability, index) =>
          styleLossWeight * (probability - (STYLES[index % STYLES.length] === style ? 1 : 0)),
      ),
    );
  }
  return {
    loss: totalLoss / lines.length,
    logitGradients: {
      [getGradientName("classes")]: new Tensor(classGradient, [frameCount, FRAME_LOGIT_COUNT]),
      [getGradientName("styles")]: new Tensor(styleGradient, [frameCount, STYLES.length]),
    },
  };
}

/**
 * Trains the output layer on cached features. `onStep` receives the progress, from 0 to 1, and the
 * batch's CTC loss per line.
 *
 * @returns {Promise<{name: string, dims: number[], values: Float32Array}[]>}
 */
export async function fitParameters({
  samples,
  statistics,
  stockClassifier,
  random,
  epochCount,
  onStep,
  ...overrides
}) {
  const settings = { ...DEFAULT_SETTINGS, ...overrides };
  const { hiddenSize, dropoutRate, warmupShare } = settings;
  const featureCount = statistics.means.length;
  const parameters = initializeParameters(random, featureCount, hiddenSize);
  const parameterNames = parameters.map(({ name }) => name);
  const parameterTensors = Object.fromEntries(
    parameters.map(({ name, dims, values }) => [name, new Tensor(values, dims)]),
  );
  const optimizers = await Promise.all(
    parameters.map((parameter) =>
      parameter.dims[1] === hiddenSize
        ? createMuonOptimizer(parameter, settings.weightDecay)
        : createAdamOptimizer(parameter, settings.weightDecay),
    ),
  );
  const { forward, backward } = await createSessions(stockClassifier, statistics, parameterNames);

  const maskPool = new Float32Array(MASK_POOL_SIZE).map(() =>
    random.getBoolean(dropoutRate) ? 0 : 1 / (1 - dropoutRate),
  );
  const pickMask = (length) =>
    maskPool.subarray(random.getInteger(0, MASK_POOL_SIZE - length)).subarray(0, length);

  const batches = Array.from({ length: epochCount }).flatMap(() =>
    createBatches(random.shuffleItems(samples), settings.batchFrameCount),
  );
  for (const [batchIndex, batch] of batches.entries()) {
    const inputs = {
      ...parameterTensors,
      ...createBatchInputs(batch, featureCount, hiddenSize, pickMask),
    };
    const outputs = await forward.run(inputs);
    const { loss, logitGradients } = computeLoss(batch, outputs, settings.styleLossWeight);
    const gradients = await backward.run({ ...inputs, ...outputs, ...logitGradients });

    const progress = (batchIndex + 1) / batches.length;
    const learningRate =
      settings.peakLearningRate *
      Math.min(progress / warmupShare, (1 - progress) / (1 - warmupShare));
    for (const [index, name] of parameterNames.entries()) {
      await optimizers[index](gradients[getGradientName(name)].data, learningRate);
    }
    onStep(progress, loss);
  }
  return parameters;
}
