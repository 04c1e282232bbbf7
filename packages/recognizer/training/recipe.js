/** The number of shards, of up to 500 lines each, from each source of samples/index.js. */
export const SHARD_COUNTS = {
  printed: 110,
  lookalike: 50,
  quoted: 4,
  narrow: 40,
  compound: 16,
  underlined: 16,
  blank: 3,
  unsupported: 8,
  upsideDown: 5,
  scriptFont: 12,
  pen: 54,
  scanned: 44,
};

export const HYPERPARAMETERS = { epochCount: 8, peakLearningRate: 0.004, dropoutRate: 0.08 };
