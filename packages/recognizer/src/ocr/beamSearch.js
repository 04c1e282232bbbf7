// CTC prefix beam search. A prefix is a node of a trie, and its score is the sum over all alignments
// of the steps so far, kept apart for those that end in a blank and in the last character.
import { compareNumbers } from "../image/statistics.js";

// Wider finds more alternatives, in proportionally more time.
const BEAM_WIDTH = 16;

/**
 * @typedef {object} SearchSettings
 * @property {(prefix: string, character: string) => number} getPrior A factor for the score of a
 *   character after `prefix`. The end of the text is scored as a space.
 * @property {number} [maxPrior] No result of `getPrior` is higher. The default is 1.
 * @property {number} minRelativeScore Prefixes under this fraction of the best score are dropped.
 */

const getScore = (entry) => entry.blankScore + entry.characterScore;

/** `nextEntry` is the prefix's entry in the beam that is being built. */
function createPrefix(parent, character, prior) {
  const text = parent ? parent.text + character : "";
  return { parent, character, text, prior, x: 0, peakScore: 0, children: [], nextEntry: null };
}

function findChild({ children }, character) {
  for (const child of children) if (child.character === character) return child;
  return null;
}

function getNextEntry(prefix, entries) {
  if (!prefix.nextEntry) {
    prefix.nextEntry = { prefix, blankScore: 0, characterScore: 0 };
    entries.push(prefix.nextEntry);
  }
  return prefix.nextEntry;
}

/** Keeps the best entries, in descending order. They come nearly sorted, so insertion is fastest. */
function insertEntry(beam, entry) {
  const score = getScore(entry);
  let index = beam.length;
  for (; index > 0 && getScore(beam[index - 1]) < score; index--) beam[index] = beam[index - 1];
  beam[index] = entry;
  if (beam.length > BEAM_WIDTH) beam.pop();
}

/** The score that an entry must exceed to stay in `beam`. */
const getCutoff = (beam) => (beam.length < BEAM_WIDTH ? 0 : getScore(beam[BEAM_WIDTH - 1]));

/** The part of an entry's score after which `character` is a new one. */
function getExtensibleScore(entry, character) {
  if (character !== entry.prefix.character) return getScore(entry);
  // A repeat is a new character only after a blank, and never for a space.
  return character === " " ? 0 : entry.blankScore;
}

/** A character's position is that of the step at which it is most probable. */
function updatePosition(prefix, extensionScore, x) {
  if (extensionScore <= prefix.peakScore) return;
  prefix.peakScore = extensionScore;
  prefix.x = x;
}

/** The next beam, without the prefixes that are not in the trie yet. */
function advanceKnownPrefixes(beam, step, scale, minRelativeScore) {
  const entries = [];
  for (const entry of beam) {
    const { prefix } = entry;
    const score = getScore(entry) * scale;
    const unchangedEntry = getNextEntry(prefix, entries);
    unchangedEntry.blankScore += score * step.blankProbability;

    for (const { character, probability } of step.candidates) {
      const extensionScore = probability * (getExtensibleScore(entry, character) * scale);
      if (character === prefix.character) {
        unchangedEntry.characterScore += probability * score - extensionScore;
      }
      const child = extensionScore >= minRelativeScore && findChild(prefix, character);
      if (!child) continue;
      getNextEntry(child, entries).characterScore += extensionScore * child.prior;
      updatePosition(child, extensionScore, step.x);
    }
  }
  const nextBeam = [];
  for (const entry of entries) {
    entry.prefix.nextEntry = null;
    insertEntry(nextBeam, entry);
  }
  return nextBeam;
}

/** Most new prefixes cannot reach the cutoff with any prior, which spares the language model. */
function addNewPrefixes(nextBeam, beam, step, scale, settings) {
  const { getPrior, maxPrior = 1, minRelativeScore } = settings;
  for (const { character, probability } of step.candidates) {
    for (const entry of beam) {
      const { prefix } = entry;
      const extensionScore = probability * (getExtensibleScore(entry, character) * scale);
      const cutoff = getCutoff(nextBeam);
      if (extensionScore < minRelativeScore || extensionScore * maxPrior <= cutoff) continue;
      if (findChild(prefix, character)) continue;
      const prior = getPrior(prefix.text, character);
      if (extensionScore * prior <= cutoff) continue;

      const child = createPrefix(prefix, character, prior);
      prefix.children.push(child);
      updatePosition(child, extensionScore, step.x);
      insertEntry(nextBeam, {
        prefix: child,
        blankScore: 0,
        characterScore: extensionScore * prior,
      });
    }
  }
}

function advanceBeam(beam, step, settings) {
  // Scores are relative to the best one, so that a long line cannot underflow.
  const scale = 1 / getScore(beam[0]);
  const nextBeam = advanceKnownPrefixes(beam, step, scale, settings.minRelativeScore);
  addNewPrefixes(nextBeam, beam, step, scale, settings);
  const minScore = settings.minRelativeScore * getScore(nextBeam[0]);
  while (getScore(nextBeam.at(-1)) < minScore) nextBeam.pop();
  return nextBeam;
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
