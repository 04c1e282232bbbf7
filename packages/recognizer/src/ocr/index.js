import onnxProto from "onnx-proto";

import { loadNetworks, readModelFile } from "./networks.js";

export const LINE_HEIGHT = 48;

/** Whether a reading, or a word or cell made of readings, should be flagged for review. */
export function isLowConfidence({ confidence, isHandwritten }) {
  return confidence < (isHandwritten ? 0.95 : 0.9);
}

async function loadStockLayer(modelDirectory) {
  const { graph } = onnxProto.onnx.ModelProto.decode(
    await readModelFile("recognitionPath", modelDirectory),
  );
  const [weights, biases] = ["linear_85.w_0", "linear_85.b_0"].map((name) => {
    const { rawData } = graph.node.find((node) => node.output[0] === name).attribute[0].t;
    return new Float32Array(Uint8Array.from(rawData).buffer);
  });
  const dictionary = String(await readModelFile("dictionaryPath", modelDirectory)).split("\n");
  return ["", ...dictionary.slice(0, biases.length - 2), " "]
    .map((text, index) => ({ text, index }))
    .filter(({ text }) => !/\p{Script=Han}/u.test(text))
    .map(({ text, index }) => ({
      text: /[\uff01-\uff5e]/.test(text) ? text.normalize("NFKC") : text,
      bias: biases[index],
      row: Float32Array.from({ length: 120 }, (_, k) => weights[k * biases.length + index]),
    }));
}

export async function createOcr({ modelDirectory, networks } = {}) {
  networks ??= await loadNetworks({ modelDirectory });
  const classes = await loadStockLayer(modelDirectory);
  return {
    async detectText(raster) {
      return {
        data: await networks.detectText(raster),
        width: raster.width,
        height: raster.height,
      };
    },
    async readLine(raster) {
      const features = await networks.extractFeatures(raster);
      const characters = [];
      let previous = 0;
      let space = null;
      const scores = new Float64Array(classes.length);
      for (let frame = 0; frame < features.length / 120; frame++) {
        let best = 0;
        let sum = 0;
        classes.forEach(({ row, bias }, index) => {
          let logit = bias;
          for (let k = 0; k < 120; k++) logit += row[k] * features[frame * 120 + k];
          sum += scores[index] = Math.exp(logit);
          if (scores[index] > scores[best]) best = index;
        });
        const x = frame * 8 + 4;
        const { text } = classes[best];
        const probability = scores[best] / sum;
        if (text.trim() === "") {
          if (scores.at(-1) / sum > 0.05) space = { text: " ", probability: 1, x };
        } else if (best === previous) {
          characters.at(-1).probability = Math.max(characters.at(-1).probability, probability);
        } else {
          if (space && characters.length > 0) characters.push(space);
          space = null;
          characters.push({ text, probability, x });
        }
        previous = best;
      }
      return {
        text: characters.map(({ text }) => text).join(""),
        confidence: Math.min(1, ...characters.map(({ probability }) => probability)),
        isHandwritten: false,
        isUnsupportedScript: false,
        characters,
      };
    },
  };
}
export { decodeColumn } from "./columnDecoding.js";
