import { existsSync } from "node:fs";
import { mkdir, readFile, rename, writeFile } from "node:fs/promises";
import path from "node:path";
import { deserialize, serialize } from "node:v8";

import { encodeModel } from "../src/ocr/onnxGraph.js";
import { createRecognitionInputs, FEATURE_COUNT } from "../src/ocr/recognitionGraph.js";
import { createSession } from "../src/ocr/runtime.js";
import { computeStatistics, quantizeFeatures } from "./featureQuantization.js";
import { createRandom } from "./random.js";
import { createSample } from "./samples/index.js";

const SHARD_SAMPLE_COUNT = 500;
const STATISTICS_SOURCES = ["printed", "pen"];

/**
 * Generates samples in seeded shards, runs the frozen network on them and keeps their features in
 * `cacheDirectory`. An entry's name holds no version: empty the directory after a change to the
 * samples or the features.
 */
export async function openFeatureCache({ cacheDirectory, recognitionModel, handwriting }) {
  const session = await createSession(encodeModel(recognitionModel));
  await mkdir(cacheDirectory, { recursive: true });

  async function loadEntry(name, computeValue) {
    const entryPath = path.join(cacheDirectory, name);
    if (!existsSync(entryPath)) {
      const temporaryPath = `${entryPath}.${process.pid}`;
      await writeFile(temporaryPath, serialize(await computeValue()));
      await rename(temporaryPath, entryPath);
    }
    return deserialize(await readFile(entryPath));
  }

  async function* generateShard(split, source, shardIndex) {
    const random = createRandom(`${split}-${source}-${shardIndex}`);
    for (let index = 0; index < SHARD_SAMPLE_COUNT; index++) {
      const sample = await createSample(
        random,
        source,
        handwriting[split],
        shardIndex * SHARD_SAMPLE_COUNT + index,
      );
      if (!sample) continue;
      const { features } = await session.run(createRecognitionInputs(sample.raster));
      yield { ...sample, features: features.data };
    }
  }

  const statistics = await loadEntry("statistics", async () => {
    const lines = [];
    for (const source of STATISTICS_SOURCES) {
      for await (const { features } of generateShard("training", source, 0)) lines.push(features);
    }
    return computeStatistics(lines, FEATURE_COUNT);
  });

  /** @param {"training" | "validation"} split */
  function loadShard(split, source, shardIndex) {
    return loadEntry(`${split}-${source}-${shardIndex}`, async () => {
      const samples = [];
      for await (const { text, style, features } of generateShard(split, source, shardIndex)) {
        const frameCount = features.length / FEATURE_COUNT;
        samples.push({ text, style, frameCount, features: quantizeFeatures(features, statistics) });
      }
      return samples;
    });
  }

  return { statistics, loadShard };
}
