// CTC prefix beam search. A prefix is a node of a trie, and its score is the sum over all alignments
// of the steps so far, kept apart for those that end in a blank and in the last character.

// Wider finds more alternatives, in proportionally more time.
const BEAM_WIDTH = 16;

/**
 * @typedef {object} SearchSettings
 * @property {(prefix: string, character: string) => number} getPrior A factor for the score of a
 *   character after `prefix`. The end of the text is scored as a space.
 * @property {number} minRelativeScore Prefixes under this fraction of the best score are dropped.
 */

function createPrefix(parent, character, prior) {
  const text = parent ? parent.text + character : "";
  return { parent, character, text, prior, x: 0, peakScore: 0, children: new Map() };
}

function extendPrefix(prefix, character, getPrior) {
  if (!prefix.children.has(character)) {
    prefix.children.set(
      character,
      createPrefix(prefix, character, getPrior(prefix.text, character)),
    );
  }
  return prefix.children.get(character);
}

const getScore = ({ blankScore, characterScore }) => blankScore + characterScore;

function advanceBeam(beam, step, { getPrior, minRelativeScore }) {
  const entries = new Map();
  function getEntry(prefix) {
    if (!entries.has(prefix)) entries.set(prefix, { prefix, blankScore: 0, characterScore: 0 });
    return entries.get(prefix);
  }

  // Scores are relative to the best one, so that a long line cannot underflow.
  const scale = 1 / getScore(beam[0]);
  for (const entry of beam) {
    const { prefix } = entry;
    const blankScore = entry.blankScore * scale;
    const score = getScore(entry) * scale;
    const unchangedEntry = getEntry(prefix);
    unchangedEntry.blankScore += score * step.blankProbability;

    for (const { character, probability } of step.candidates) {
      const isRepeat = character === prefix.character;
      // A repeat is a new character only after a blank, and never for a space.
      const repeatScore = character === " " ? 0 : blankScore;
      const extensionScore = probability * (isRepeat ? repeatScore : score);
      if (isRepeat) unchangedEntry.characterScore += probability * score - extensionScore;
      if (extensionScore < minRelativeScore) continue;

      const child = extendPrefix(prefix, character, getPrior);
      getEntry(child).characterScore += extensionScore * child.prior;
      if (extensionScore > child.peakScore) {
        child.peakScore = extensionScore;
        child.x = step.x;
      }
    }
  }
  return [...entries.values()]
    .sort((first, second) => getScore(second) - getScore(first))
    .filter(
      (entry, rank, [best]) =>
        rank < BEAM_WIDTH && getScore(entry) >= minRelativeScore * getScore(best),
    );
}

function listPositions(prefix) {
  const positions = [];
  for (let node = prefix; node.parent; node = node.parent) positions.push(node.x);
  return positions.sort((first, second) => first - second);
}

/**
 * @param {import("./steps.js").Step[]} steps
 * @param {SearchSettings} settings
 * @returns {{text: string, score: number, positions: number[]}[]} `positions` has each character's x.
 */
export function searchBeam(steps, settings) {
  // The root counts as a space, which absorbs leading ones.
  let beam = [{ prefix: createPrefix(null, " ", 1), blankScore: 1, characterScore: 0 }];
  for (const step of steps) beam = advanceBeam(beam, step, settings);

  return beam.map((entry) => {
    const { prefix } = entry;
    const text = prefix.text.trimEnd();
    return {
      text,
      score: getScore(entry) * (prefix.character === " " ? 1 : settings.getPrior(text, " ")),
      positions: listPositions(prefix).slice(0, text.length),
    };
  });
}
