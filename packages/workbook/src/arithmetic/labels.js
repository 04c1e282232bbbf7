import { foldText } from "../text.js";

/** A longer text is a description that may mention a keyword, not a label. */
const MAX_LABEL_LENGTH = 60;

/** Returns a predicate for labels that contain one of `keywords`, which are folded patterns. */
function createLabelTest(...keywords) {
  const pattern = new RegExp(`\\b(?:${keywords.join("|")})\\b`);
  return (text) => text.length <= MAX_LABEL_LENGTH && pattern.test(foldText(text));
}

const CARRY_KEYWORDS = [
  "(?:carried|brought|carry) (?:forward|fwd|over|down)|[bc]/f(?:wd)?|page total",
  "ubertrag|seitensumme|a reporter|^report$|suma y sigue|suma anterior|riporto|a riportare",
  "a transportar",
];

/** A total that a table hands on to its next page. */
export const isCarryLabel = createLabelTest(...CARRY_KEYWORDS);

/** A total after which a table can go on. */
export const isSubtotalLabel = createLabelTest("sub[- ]?total[ei]?|zwischensumme|sous[- ]total");

const hasTotalKeyword = createLabelTest(
  "(?:sub)?tota(?:l|ls|le|les|li|is|ux)|tot|sum|overall|(?:amount|balance) due|to pay",
  "gross(?: pay| amount| salary| earnings|$)",
  "[a-z]*summe|[a-z]*gesamt[a-z]*|zusammen|brutto|(?:netto|brutto|rechnungs|end)betrag|zu zahlen",
  "somme|ensemble|ttc|a payer|suma|somma|soma|a pagar|da pagare|base imponible|imponibile",
  ...CARRY_KEYWORDS,
);

/** A keyword in a parenthesized remark, as in "Phenols (as total C)", does not count. */
export function isTotalLabel(text) {
  return hasTotalKeyword(text.replace(/ \(.*\)/, ""));
}

export const isRoundedLabel = createLabelTest(
  "rounded|gerundet|arrondi|a?r?redond[a-z]+|arrotondato",
);

/** A line that describes the others, and so is no addend. */
export const isStatisticLabel = createLabelTest(
  "^(?:average|avg|mean|median|durchschnitt|mittel(?:wert)?|moy(?:enne)?|promedio)",
);

/** An amount that is printed without a sign but may be subtracted. */
export const isDeductionLabel = createLabelTest(
  "discount|less|coupon|voucher|deposit|paid|payments?|credit|deductions?|expen[a-z]+|costs?",
  "rabatt|skonto|abzuglich|anzahlung|ausgaben|remise|acompte|depenses|descuento|gastos|sconto",
  "acconto|spese|desconto|despesas",
);

export const isQuantityLabel = createLabelTest(
  "qty|quantity|units|hours|hrs|menge|anzahl|stunden|qte|quantite|heures|cant|cantidad|horas",
  "qta|quantita|ore|qtd|quantidade",
);

export const isBalanceLabel = createLabelTest(
  "balance|cumulative|running total|saldo|kontostand|bestand|solde|cumul",
);
