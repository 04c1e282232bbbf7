// Headers of columns whose digits are no quantity. Each pattern is matched against a folded label.

function createLastWordPattern(...keywords) {
  return new RegExp(`(?:^|[^a-z])(?:${keywords.join("|")})[.: ]*$`);
}

function createWholeLabelPattern(...keywords) {
  return new RegExp(`^(?:${keywords.join("|")})[.: ]*$`);
}

const NUMERO_SIGN = "n\\.?[°ºo]?";
/** In the singular only, since "Nº de facturas" heads a count. */
const NUMBERED_NOUN = "(?:cliente?|fa[ct]?tur[ae]|commande|pedido|ordine|compte|cuenta|cont[ao])";

export const CODE_LABEL = createLastWordPattern(
  "zip|postcode|plz|postleitzahl|cep|postal",
  "code|codigo|codice|id|sku|ean|upc|isbn|barcode|iban|ref|reference|serial|ext",
  "nif|dni|cpf|cnpj|siren|siret",
  "[a-z]*nummer|[a-z]+[-. ]+nr",
  "(?:account|acct|card|customer|invoice|order|part|policy|serial|tracking) (?:no|number|#)",
  `(?:${NUMERO_SIGN}|numero)\\.? ?(?:d[aei] )?${NUMBERED_NOUN}`,
  `${NUMBERED_NOUN} ${NUMERO_SIGN}`,
);

export const PHONE_LABEL =
  /\b(?:tel|tlf|phone|telephone|telefon[eo]?|telemovel|fax|cell|celular|cellulare|handy)\b|^(?:mobile?|movil|contact?o?|contatt?o)\W*(?:no|number)?\W*$/;

/** Italian and Spanish. "Cap" is also a word, so the values below it must have five digits. */
export const POSTCODE_ABBREVIATION = /^c\.?a?\.? ?p[.:]*$/;

export const SECTION_LABEL = createWholeLabelPattern(
  "§|section|clause|chapter|abschnitt|kapitel|chapitre|seccion|sezione|secao",
  "(?:(?:firmware|software|app)[- ]?)?(?:versione?|versao)|ver|release",
);

/** "No" also heads the answers of a survey, so the numbers below it must ascend. */
export const NUMBERING_LABEL = createWholeLabelPattern("#|no|nr|pos|oz|item");

export const NOTE_LABEL = /\((?:%|n|s\.?[de]\.?)\)$|^(?:%|note|nota|share|anhang)$/;

export const RATIO_LABEL = createLastWordPattern(
  "score|goals|ratio|scale|odds|verses?|tore|punkte|endstand|halbzeit|massstab|maßstab|verhaltnis",
  "echelle|escala|scala|marcador|punteggio|placar",
);

export const DATE_LABEL = createWholeLabelPattern("date|datum|fecha|data|month|monat|mois|mese?");

export const TIME_LABEL = createWholeLabelPattern(
  "departs?|departure|arrives?|arrival|uhrzeit|abfahrt|ankunft|beginn|h?ora|orario|partenza|arrivo",
);
