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
  "nif|dni|cpf|cnpj|siren|siret|cfop|icd|wbs|vorwahl|prefijo|prefisso",
  "[a-z]*nummer|[a-z]+[-. ]+nr",
  "(?:account|acct|card|customer|invoice|order|part|policy|serial|tracking) (?:no|number|#)",
  `(?:${NUMERO_SIGN}|numero)\\.? ?(?:d[aei] )?${NUMBERED_NOUN}`,
  `${NUMBERED_NOUN} ${NUMERO_SIGN}`,
);

export const PHONE_LABEL =
  /\b(?:tel|tlf|phone|telephone|telefon[eo]?|telemovel|fax|cell|celular|cellulare|handy|whatsapp)\b|^(?:mobile?|movil|contact?o?|contatt?o)\W*(?:no|number)?\W*$/;

/** Italian and Spanish. "Cap" is also a word, so the values below it must have five digits. */
export const POSTCODE_ABBREVIATION = /^c\.?a?\.? ?p[.:]*$/;

export const SECTION_LABEL = createWholeLabelPattern(
  "§|section|clause|chapter|abschnitt|kapitel|chapitre|seccion|sezione|secao|capit[ou]lo",
  "(?:(?:firmware|software|app)[- ]?)?(?:versione?|versao)|ver|release",
);

/** "No" also heads the answers of a survey, so the numbers below it must ascend. */
export const NUMBERING_LABEL = createWholeLabelPattern("#|n\\.?[°ºo]|nr|pos|oz|item|art");

/** These also head counts and amounts, so the numbers below them must all be laid out alike. */
export const ARTICLE_LABEL = createWholeLabelPattern(
  "art|article|artikel|articulo|articolo|artigo|item|account|konto|compte|cuenta|cont[ao]|room|raum",
);

export const NOTE_LABEL = /\((?:%|n|s\.?[de]\.?)\)$|^(?:%|note|nota|share|anhang)$/;

export const RATIO_LABEL = createLastWordPattern(
  "score|goals|ratio|scale|odds|verses?|tore|punkte|endstand|halbzeit|massstab|maßstab|verhaltnis",
  "echelle|escala|scala|marcador|punteggio|placar",
  "titer|titre|tit[ou]lo|dilution|verdunnung|mischung|dilucion|diluizione|diluicao",
);

export const DATE_LABEL = createWholeLabelPattern("date|datum|fecha|data|month|monat|mois|mese?");

export const TIME_LABEL = createWholeLabelPattern(
  "departs?|departure|arrives?|arrival|uhrzeit|abfahrt|ankunft|beginn",
  "heure|horaire|arrivee|h?ora|h?orario|llegada|partenza|arrivo|chegada",
);
