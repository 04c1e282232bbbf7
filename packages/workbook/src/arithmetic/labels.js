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

/** A line of an income statement. It is a total only if its numbers show that. */
export const isResultLabel = createLabelTest(
  "profit|loss|net (?:income|assets|cash)|operating income|ebit(?:da)?",
  "[a-z]*ergebnis|[a-z]*uberschuss|gewinn|resultat|resultado|risultato|beneficio|utile|lucro",
);

const isStatisticLabel = createLabelTest(
  "^(?:average|avg|mean|median|durchschnitt|mittel(?:wert)?|moy(?:enne)?|promedio)",
);

const TAX = "(?:vat|tax|gst|mwst|ust|tva|iva)";
const isIncludedLabel = createLabelTest(
  "^(?:of which|thereof|davon|darunter|dont|di cui|de l[ao]s cuales|d[ao]s quais)",
  `^(?:in[ck]l[a-z]*|enth[a-z]*)[^a-z]+${TAX}`,
  `^${TAX}[^a-z]+(?:inclu[a-z]+|enthalten)`,
);

/** A line that describes the others or is a part of one, and so is no addend. */
export function isMemoLabel(text) {
  return isStatisticLabel(text) || isIncludedLabel(text);
}

/** An amount that is printed without a sign but may be subtracted. */
export const isDeductionLabel = createLabelTest(
  "discount|less|coupon|voucher|deposit|paid|payments?|credit|deductions?|expen[a-z]+|costs?",
  "rabatt|skonto|abzuglich|anzahlung|ausgaben|remise|acompte|depenses|descuento|gastos|sconto",
  "acconto|spese|desconto|despesas|withholding|irpf|retencion|retencao|ritenuta|retenue",
);

export const isQuantityLabel = createLabelTest(
  "qty|quantity|units|hours|hrs|menge|anzahl|stunden|qte|quantite|heures|cant|cantidad|horas",
  "q\\.?ta|quantita|ore|qtde?|quantidade|pcs|stk|stuck|anz|uds|unidades",
);

export const isBalanceLabel = createLabelTest(
  "balance|cumulative|running total|saldo|kontostand|bestand|solde|cumul",
);
