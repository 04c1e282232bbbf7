/**
 * Each stage continues from the weights of the one before. `shardCounts` has the number of shards,
 * of up to 500 lines each, from each source of samples/index.js.
 */
export const STAGES = [
  {
    seed: "training",
    epochCount: 5,
    peakLearningRate: 0.004,
    dropoutRate: 0.1,
    shardCounts: {
      printed: 54,
      lookalike: 27,
      quoted: 2,
      blank: 2,
      unsupported: 5,
      upsideDown: 3,
      scriptFont: 11,
      pen: 45,
      scanned: 29,
    },
  },
  {
    seed: "fine-tuning",
    epochCount: 2,
    peakLearningRate: 0.0015,
    dropoutRate: 0.05,
    shardCounts: {
      printed: 54,
      lookalike: 34,
      quoted: 2,
      squeezed: 56,
      blank: 2,
      unsupported: 5,
      upsideDown: 3,
      scriptFont: 11,
      pen: 45,
      scanned: 36,
    },
  },
];
