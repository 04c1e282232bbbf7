// CTC prefix beam search. A prefix is a node of a trie, and its score is the sum over all alignments
// of the steps so far, kept apart for those that end in a blank and in the last character.
import { compareNumbers } from "../image/statistics.js";

// Wider finds more alternatives, in proportionally more time.
const BEAM_WIDTH = 16;

/**
 * @typedef {object} SearchSettings
 * @property {(prefix: string, character: string) => number} getPrior A factor for the score of a
 *   character after `prefix`. The end of the text is scored as a space.
 * @property {number} minRelativeScore Prefixes under this fraction of the best score are dropped.
 */

const getScore = (entry) => entry.blankScore + entry.characterScore;

/** `nextEntry` is the prefix's entry in the beam that is being built. */
function createPrefix(parent, character, prior) {
  const text = parent ? parent.text + character : "";
  return { parent, character, text, prior, x: 0, peakScore: 0, children: [], nextEntry: null };
}

function extendPrefix(prefix, character, getPrior) {
  for (const child of prefix.children) if (child.character === character) return child;
  prefix.children.push(createPrefix(prefix, character, getPrior(prefix.text, character)));
  return prefix.children.at(-1);
}

function getNextEntry(prefix, nextBeam) {
  if (!prefix.nextEntry) {
    prefix.nextEntry = { prefix, blankScore: 0, characterScore: 0 };
    nextBeam.push(prefix.nextEntry);
  }
  return prefix.nextEntry;
}

/** The best entries, in descending order. They are nearly sorted already, so insertion is fastest. */
function pruneBeam(beam, minRelativeScore) {
  const prunedBeam = [];
  for (const entry of beam) {
    entry.prefix.nextEntry = null;
    const score = getScore(entry);
    let index = prunedBeam.length;
    for (; index > 0 && getScore(prunedBeam[index - 1]) < score; index--) {
      prunedBeam[index] = prunedBeam[index - 1];
    }
    prunedBeam[index] = entry;
    if (prunedBeam.length > BEAM_WIDTH) prunedBeam.pop();
  }
  const minScore = minRelativeScore * getScore(prunedBeam[0]);
  while (getScore(prunedBeam.at(-1)) < minScore) prunedBeam.pop();
  return prunedBeam;
}

function advanceBeam(beam, step, { getPrior, minRelativeScore }) {
  const nextBeam = [];
  // Scores are relative to the best one, so that a long line cannot underflow.
  const scale = 1 / getScore(beam[0]);
  for (const entry of beam) {
    const { prefix } = entry;
    const blankScore = entry.blankScore * scale;
    const score = getScore(entry) * scale;
    const unchangedEntry = getNextEntry(prefix, nextBeam);
    unchangedEntry.blankScore += score * step.blankProbability;

    for (const { character, probability } of step.candidates) {
      const isRepeat = character === prefix.character;
      // A repeat is a new character only after a blank, and never for a space.
      const repeatScore = character === " " ? 0 : blankScore;
      const extensionScore = probability * (isRepeat ? repeatScore : score);
      if (isRepeat) unchangedEntry.characterScore += probability * score - extensionScore;
      if (extensionScore < minRelativeScore) continue;

      const child = extendPrefix(prefix, character, getPrior);
      getNextEntry(child, nextBeam).characterScore += extensionScore * child.prior;
      if (extensionScore > child.peakScore) {
        child.peakScore = extensionScore;
        child.x = step.x;
      }
    }
  }
  return pruneBeam(nextBeam, minRelativeScore);
}

function listPositions(prefix) {
  const positions = [];
  for (let node = prefix; node.parent; node = node.parent) positions.push(node.x);
  return positions.sort(compareNumbers);
}

/**
 * @param {import("./steps.js").Step[]} steps
 * @param {SearchSettings} settings
 * @returns {{text: string, score: number, positions: number[]}[]} `positions` has each character's x.
 */
export function searchBeam(steps, settings) {
  // The root counts as a space, which absorbs leading ones.
  let beam = [{ prefix: createPrefix(null, " ", 1), blankScore: 1, characterScore: 0 }];
  let followsBlank = true;
  for (const step of steps) {
    const isBlank = step.candidates.length === 0;
    // A second blank scales all scores alike.
    if (!isBlank || !followsBlank) beam = advanceBeam(beam, step, settings);
    followsBlank = isBlank;
  }

  const results = [];
  for (const entry of beam) {
    const { prefix } = entry;
    const text = prefix.text.trimEnd();
    results.push({
      text,
      score: getScore(entry) * (prefix.character === " " ? 1 : settings.getPrior(text, " ")),
      positions: listPositions(prefix).slice(0, text.length),
    });
  }
  return results;
}
