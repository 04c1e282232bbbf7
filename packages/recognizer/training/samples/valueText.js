// Random numbers, dates and codes, in the spellings that tables use.
import { CURRENCY_SIGNS } from "../../src/ocr/alphabet.js";

const DIGITS = "0123456789";
const CAPITALS = "ABCDEFGHIJKLMNOPQRSTUVWXYZ";
const UNITS = "kg g mg µg km m cm mm m² m³ ml l L h min kWh °C °F ° lb oz pcs x k M bn ‰".split(
  " ",
);
// In a pattern, 9 is a digit, A a capital, X either, and a a small letter.
const CODE_PATTERNS = (
  "AA-9999,AAA-999,A999,A9,AA9 9AA,99999,9999 9999 9999,XXXXXX,XXXX-XXXX,AA99 9999 99,#99999,AA," +
  "AAA,AAAA,+99 999 999999,(999) 999-9999,0999 999999,999999999999,9.9.9,99/9999,AA99,00999,A.A.," +
  "9a,99A,A9a,9A,A99"
).split(",");
const MONTH_FORMATS = ["en", "en", "en", "de", "fr", "es", "it", "pt"].flatMap((locale) =>
  ["short", "long"].map((month) => new Intl.DateTimeFormat(locale, { month })),
);

export function createDigits(random, count) {
  let digits = "";
  while (digits.length < count) {
    // Repeated digits are oversampled, since CTC decoding tends to merge them.
    digits += digits && random.getBoolean(0.1) ? digits.at(-1) : random.pickItem(`${DIGITS}01`);
  }
  return digits;
}

export function createPlainNumber(random) {
  const [groupSeparator, decimalSeparator] = random.pickWeightedItem([
    [8, [",", "."]],
    [5, ["", "."]],
    [3, [".", ","]],
    [3, ["", ","]],
    [2, [" ", ","]],
    [0.7, ["'", "."]],
  ]);
  const integerPart = createDigits(random, random.pickItem([1, 1, 1, 2, 2, 2, 3, 3, 4, 4, 5, 6, 7]))
    .replace(/^0(?=\d)/, random.getInteger(1, 9))
    .replace(/\B(?=(\d{3})+$)/g, groupSeparator);
  const fraction = createDigits(random, random.pickItem([0, 0, 0, 1, 1, 1, 2, 2, 2, 3]));
  return fraction ? integerPart + decimalSeparator + fraction : integerPart;
}

export function createNumber(random) {
  const number = createPlainNumber(random);
  const space = random.pickItem(["", " "]);
  const currency = random.pickItem(`$$$$€€€€€££££${CURRENCY_SIGNS}`);
  const minus = random.pickItem("--−–");
  return random.pickWeightedItem([
    [30, number],
    [7, currency + random.pickItem(["", space]) + number],
    [3, number + space + currency],
    [5, `${number}${random.pickItem(["", space])}%`],
    [6, minus + number],
    [1, minus + currency + number],
    [1, `${number}-`],
    [4, `(${number})`],
    [3, random.pickItem("++<>≤≥≤≥±~≈") + space + number],
    [3, number + space + random.pickItem(UNITS)],
    [3, [number, random.pickItem("-––/±×"), createDigits(random, 2)].join(space)],
    [1, `.${createDigits(random, random.getInteger(2, 3))}`],
    [1, number + random.pickItem(["*", "**", "†", "‡", ".", "½", "¼", "¾"])],
  ]);
}

const padNumber = (number) => String(number).padStart(2, "0");

export function createDate(random) {
  const formatPart = random.getBoolean(0.75) ? padNumber : String;
  const day = formatPart(random.getInteger(1, 31));
  const month = formatPart(random.getInteger(1, 12));
  const fullYear = String(random.getInteger(1960, 2045));
  const year = random.pickItem([fullYear, fullYear.slice(2)]);
  const monthName = random.pickItem(MONTH_FORMATS).format(new Date(2000, month - 1));
  const separator = random.pickItem("//..-");
  return random.pickWeightedItem([
    [8, [day, month, year].join(separator)],
    [2, [month, day, year].join(separator)],
    [2, [fullYear, month, day].join("-")],
    [1, [day, month].join(separator)],
    [2, [day, monthName, year].join(random.pickItem("  -"))],
    [1, `${monthName} ${day}, ${fullYear}`],
    [1, `${day} ${monthName}`],
    [1, `${fullYear}–${createDigits(random, 2)}`],
    [1, fullYear],
  ]);
}

export function createTime(random) {
  const hour = random.getInteger(0, 23);
  const minute = padNumber(random.getInteger(0, 59));
  return random.pickWeightedItem([
    [6, `${padNumber(hour)}:${minute}`],
    [2, `${hour}:${minute}`],
    [1, `${padNumber(hour)}:${minute}:${padNumber(random.getInteger(0, 59))}`],
    [1, `${(hour % 12) + 1}:${minute}${random.pickItem([" AM", " PM", "am", " pm"])}`],
  ]);
}

export function createCode(random) {
  const choices = { 9: DIGITS, A: CAPITALS, a: "abcdef", X: DIGITS + DIGITS + CAPITALS };
  return random.pickItem(CODE_PATTERNS).replace(/[9AXa]/g, (key) => random.pickItem(choices[key]));
}
