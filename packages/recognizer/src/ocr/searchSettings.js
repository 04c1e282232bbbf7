// `languageWeight` is the exponent of the language model. Higher corrects more misread words, and
// alters more names and codes. `minRelativeScore` is as in SearchSettings.
const STYLE_SETTINGS = {
  printed: { languageWeight: 0.35, minRelativeScore: 0.002 },
  handwritten: { languageWeight: 0.6, minRelativeScore: 1e-4 },
};
// A character of this probability leaves the score unchanged. Lower favours longer texts.
const NEUTRAL_PROBABILITY = 0.04;
// These bound the penalty of an unexpected character. The model knows the spelling of words far
// better than the forms of codes and punctuation.
const MIN_SPELLING_PROBABILITY = 5e-5;
const MIN_OTHER_PROBABILITY = 1e-3;

const isInsideWord = (prefix, character) => /\p{Ll}\p{L}/u.test(prefix.slice(-1) + character);

/**
 * @param {"printed" | "handwritten"} style
 * @returns {import("./beamSearch.js").SearchSettings}
 */
export function createSearchSettings(style, getLanguageProbability) {
  const { languageWeight, minRelativeScore } = STYLE_SETTINGS[style];
  const convertToPrior = (probability) => (probability / NEUTRAL_PROBABILITY) ** languageWeight;

  function getPrior(prefix, character) {
    const minProbability = isInsideWord(prefix, character)
      ? MIN_SPELLING_PROBABILITY
      : MIN_OTHER_PROBABILITY;
    return convertToPrior(getLanguageProbability(prefix, character) + minProbability);
  }

  return { getPrior, maxPrior: convertToPrior(1 + MIN_OTHER_PROBABILITY), minRelativeScore };
}
