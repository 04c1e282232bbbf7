// Formulas, units, statistics and names of countries, which are common in tables and absent from
// the word lists.
import { createDigits, createPlainNumber } from "./valueText.js";

const ELEMENTS = "H C N O F Na Mg Al Si P S Cl K Ca Cr Mn Fe Co Ni Cu Zn As Br Cd Sn I Hg Tl Pb";
const FORMULAS =
  "CO₂ CO₂ H₂O N₂O NO₂ NO₃ SO₂ SO₄ CH₄ NH₃ NH₄ O₂ O₃ HCl NaCl KCl CaCl₂ CaCO₃ SiO₂ Al₂O₃ Fe₂O₃ " +
  "TiO₂ P₂O₅ K₂O Na₂O MgO CaO NaOH H₂SO₄ HCO₃ SF₆ NOx PM₁₀ pH HbA1c B₁₂";
const NUMERATORS =
  "kg g mg µg ng pg mmol µmol mEq U IU ml mL m m² m³ km kWh MJ kcal t l € $ 10⁹ 10³";
const DENOMINATORS = "l L dl dL ml mL µl kg g m² m³ cm² ha h s min d day week month year yr 100g";
const STATISTICS = "n N p P r R² t F SD SE OR df";
const ORDINAL_SUFFIXES = "ˢᵗ ⁿᵈ ʳᵈ ᵗʰ ᵗʰ ᵉʳ";
const ROMAN_NUMERALS = "I II III IV V VI VII VIII IX X XI XII";
const CAPITALS = [..."ABCDEFGHIJKLMNOPQRSTUVWXYZ"];

export const COUNTRY_NAMES = ["en", "en", "de", "fr", "es", "it", "pt"].flatMap((locale) => {
  const names = new Intl.DisplayNames(locale, { type: "region", fallback: "none" });
  return CAPITALS.flatMap((first) => CAPITALS.flatMap((second) => names.of(first + second) ?? []));
});

export function createTechnicalText(random) {
  const pickWord = (words) => random.pickItem(words.split(" "));
  const unit = `${pickWord(NUMERATORS)}/${pickWord(DENOMINATORS)}`;
  const number = createPlainNumber(random);
  const space = random.pickItem(["", " "]);
  const text = random.pickWeightedItem([
    [4, pickWord(FORMULAS)],
    [2, pickWord(ELEMENTS)],
    [3, unit],
    [2, `${number} ${unit}`],
    [2, [pickWord(STATISTICS), random.pickItem("===<"), random.pickItem([number, ""])].join(space)],
    [1, [number, random.pickItem("x×"), `10${random.pickItem("²³³⁴⁵⁶⁶⁹")}`].join(space)],
    [1, createDigits(random, random.getInteger(1, 2)) + pickWord(ORDINAL_SUFFIXES)],
    [1, pickWord(ROMAN_NUMERALS) + random.pickItem(["", "", ".", "a"])],
    [0.3, "95% CI"],
    [3, random.pickItem(COUNTRY_NAMES)],
  ]);
  return random.pickItem([text, text, text, `(${text.trim()})`, `${text.trim()})`]).trim();
}
