import { CLASS_COUNT, encodeText } from "../src/ocr/alphabet.js";
import { buildModel } from "../src/ocr/onnxGraph.js";
import {
  createOutputLayerGraph,
  DILATIONS,
  STEPS_PER_FRAME,
  STYLES,
} from "../src/ocr/outputLayerGraph.js";
import { FEATURE_COUNT } from "../src/ocr/recognitionGraph.js";
import { createSession, Tensor } from "../src/ocr/runtime.js";
import { createBatches, getLineRows } from "./batches.js";
import { computeCtcLoss } from "./ctcLoss.js";
import { QUANTIZATION_STEP } from "./featureQuantization.js";
import { createGradientGraph, getGradientName } from "./gradientGraph.js";
import { createAdamOptimizer, createMuonOptimizer } from "./optimizer.js";

const THREAD_COUNT = 3;
const HIDDEN_SIZE = 192;
const BATCH_FRAME_COUNT = 3000;
// The learning rate rises over this share of the steps, then falls to zero.
const WARMUP_SHARE = 0.05;
// The style is an easier task than the text, and is labelled on every frame.
const STYLE_LOSS_WEIGHT = 0.05;
const FRAME_LOGIT_COUNT = STEPS_PER_FRAME * CLASS_COUNT;
const MASK_NAMES = Array.from({ length: DILATIONS.length + 1 }, (_, index) => `mask${index}`);
// Dropout masks are random slices of one pool, as drawing each value would dominate a step.
const MASK_POOL_SIZE = 2 ** 23;

function initializeParameters(random) {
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
    ...createLayer("projection", FEATURE_COUNT, HIDDEN_SIZE, 0.5),
    ...DILATIONS.flatMap((_, index) =>
      createLayer(`block${index}`, 3 * HIDDEN_SIZE, HIDDEN_SIZE, 0.5),
    ),
    // From zero, so that training starts at the stock classifier's reading.
    ...createLayer("classes", HIDDEN_SIZE, FRAME_LOGIT_COUNT, 0),
    ...createLayer("styles", HIDDEN_SIZE, STYLES.length, 0),
  ];
}

async function createSessions(stockClassifier, statistics, parameterNames) {
  const forwardGraph = createOutputLayerGraph(stockClassifier, statistics, { isTraining: true });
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
      THREAD_COUNT,
    ),
    backward: await createSession(
      buildModel({ ...gradientGraph, outputNames: parameterNames.map(getGradientName) }),
      THREAD_COUNT,
    ),
  };
}

function createBatchInputs(batch, pickMask) {
  const input = new Float32Array(batch.frameCount * FEATURE_COUNT);
  for (const line of batch.lines) {
    const { features } = line.sample;
    const rows = getLineRows(input, line, FEATURE_COUNT);
    const mask = pickMask(rows.length);
    for (let index = 0; index < rows.length; index++) {
      rows[index] = features[index] * QUANTIZATION_STEP * mask[index];
    }
  }
  const inputs = { input: new Tensor(input, [batch.frameCount, FEATURE_COUNT]) };
  for (const name of MASK_NAMES) {
    const mask = new Float32Array(batch.frameCount * HIDDEN_SIZE);
    for (const { sample, start } of batch.lines) {
      mask.set(pickMask(sample.frameCount * HIDDEN_SIZE), start * HIDDEN_SIZE);
    }
    inputs[name] = new Tensor(mask, [batch.frameCount, HIDDEN_SIZE]);
  }
  return inputs;
}

function computeLoss({ frameCount, lines }, outputs) {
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
          STYLE_LOSS_WEIGHT * (probability - (STYLES[index % STYLES.length] === style ? 1 : 0)),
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
  peakLearningRate,
  dropoutRate,
}) {
  const parameters = initializeParameters(random);
  const parameterNames = parameters.map(({ name }) => name);
  const parameterTensors = Object.fromEntries(
    parameters.map(({ name, dims, values }) => [name, new Tensor(values, dims)]),
  );
  // Muon suits the hidden matrices, and Adam the output matrices and the biases.
  const optimizers = await Promise.all(
    parameters.map((parameter) =>
      parameter.dims[1] === HIDDEN_SIZE
        ? createMuonOptimizer(parameter)
        : createAdamOptimizer(parameter),
    ),
  );
  const { forward, backward } = await createSessions(stockClassifier, statistics, parameterNames);

  const maskPool = new Float32Array(MASK_POOL_SIZE).map(() =>
    random.getBoolean(dropoutRate) ? 0 : 1 / (1 - dropoutRate),
  );
  const pickMask = (length) =>
    maskPool.subarray(random.getInteger(0, MASK_POOL_SIZE - length)).subarray(0, length);

  const batches = Array.from({ length: epochCount }).flatMap(() =>
    createBatches(random.shuffleItems(samples), BATCH_FRAME_COUNT),
  );
  for (const [batchIndex, batch] of batches.entries()) {
    const inputs = {
      ...parameterTensors,
      ...createBatchInputs(batch, pickMask),
    };
    const outputs = await forward.run(inputs);
    const { loss, logitGradients } = computeLoss(batch, outputs);
    const gradients = await backward.run({ ...inputs, ...outputs, ...logitGradients });

    const progress = (batchIndex + 1) / batches.length;
    const learningRate =
      peakLearningRate * Math.min(progress / WARMUP_SHARE, (1 - progress) / (1 - WARMUP_SHARE));
    for (const [index, name] of parameterNames.entries()) {
      await optimizers[index](gradients[getGradientName(name)].data, learningRate);
    }
    onStep(progress, loss);
  }
  return parameters;
}
