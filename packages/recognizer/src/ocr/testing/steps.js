/**
 * Builds decoding steps, 4 px apart, from one `{character: probability}` object each. The blank
 * gets the remaining probability.
 */
export function createSteps(distributions) {
  return distributions.map((distribution, index) => ({
    x: 4 * index + 2,
    blankProbability: Object.values(distribution).reduce(
      (rest, probability) => rest - probability,
      1,
    ),
    candidates: Object.entries(distribution).map(([character, probability]) => ({
      character,
      probability,
    })),
  }));
}
