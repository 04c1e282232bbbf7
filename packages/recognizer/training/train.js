import { mkdir, writeFile } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";

import { encodeLanguageModel } from "../src/ocr/languageModel.js";
import { FEATURE_COUNT } from "../src/ocr/recognitionGraph.js";
import { readStockModels } from "../src/ocr/stockModels.js";
import {
  LANGUAGE_MODEL_FILE_NAME,
  TRAINED_MODEL_DIRECTORY,
  WEIGHT_FILE_NAME,
} from "../src/ocr/trainedFiles.js";
import { encodeWeights } from "../src/ocr/weightFile.js";
import { createClassifier, evaluateSamples } from "./evaluation.js";
import { openFeatureCache } from "./featureCache.js";
import { fitParameters } from "./fitParameters.js";
import { createRandom } from "./random.js";
import { HYPERPARAMETERS, SHARD_COUNTS } from "./recipe.js";
import { loadHandwritingData } from "./samples/handwritingData.js";
import { generateWordCounts } from "./wordCounts.js";

const USAGE =
  "Usage: npm run train -- HANDWRITING_DIRECTORY [--output DIRECTORY] [--cache DIRECTORY]";
const VALIDATION_SOURCES = ["printed", "narrow", "pen", "scanned"];
const STEPS_PER_REPORT = 200;

function createProgressReporter() {
  const losses = [];
  return (progress, loss) => {
    if (losses.push(loss) < STEPS_PER_REPORT) return;
    const meanLoss = losses.splice(0).reduce((sum, value) => sum + value) / STEPS_PER_REPORT;
    console.log(`${Math.round(100 * progress)}%: loss ${meanLoss.toFixed(3)}`);
  };
}

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    output: { type: "string", default: TRAINED_MODEL_DIRECTORY },
    cache: { type: "string", default: path.join(os.tmpdir(), "quadrille-training-cache") },
  },
});
if (positionals.length !== 1) {
  console.error(USAGE);
  process.exit(2);
}

const { recognitionModel, stockClassifier } = await readStockModels();
const handwriting = await loadHandwritingData(positionals[0]);
const { statistics, loadShard } = await openFeatureCache({
  cacheDirectory: options.cache,
  recognitionModel,
  handwriting,
});

const samples = [];
for (const [source, shardCount] of Object.entries(SHARD_COUNTS)) {
  for (let index = 0; index < shardCount; index++) {
    samples.push(...(await loadShard("training", source, index)));
  }
  console.log(`Loaded source ${source}: ${samples.length} lines in total`);
}
const parameters = await fitParameters({
  ...HYPERPARAMETERS,
  samples,
  statistics,
  stockClassifier,
  random: createRandom("training"),
  onStep: createProgressReporter(),
});
const weightBytes = encodeWeights([
  ...parameters,
  ...Object.entries(statistics).map(([name, values]) => ({ name, dims: [FEATURE_COUNT], values })),
]);

await mkdir(options.output, { recursive: true });
await writeFile(path.join(options.output, WEIGHT_FILE_NAME), weightBytes);
await writeFile(
  path.join(options.output, LANGUAGE_MODEL_FILE_NAME),
  encodeLanguageModel(generateWordCounts(handwriting.training.lines)),
);

const classifyFeatures = await createClassifier(weightBytes, stockClassifier);
const scores = {};
for (const source of VALIDATION_SOURCES) {
  scores[source] = await evaluateSamples(
    await loadShard("validation", source, 0),
    statistics,
    classifyFeatures,
  );
}
console.table(scores);
