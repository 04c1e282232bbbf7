import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { GlobalFonts } from "@napi-rs/canvas";

const TRAINING_DIRECTORY = path.dirname(import.meta.dirname);
const MODULE_DIRECTORY = path.join(TRAINING_DIRECTORY, "node_modules");

export const HANDWRITING_FAMILIES = (
  "annie-use-your-telescope architects-daughter bad-script caveat cedarville-cursive damion " +
  "covered-by-your-grace dancing-script gloria-hallelujah gochi-hand handlee homemade-apple kalam " +
  "indie-flower mansalva marck-script ms-madi neucha oooh-baby parisienne patrick-hand schoolbell " +
  "playpen-sans reenie-beanie sacramento shadows-into-light swanky-and-moo-moo the-girl-next-door"
).split(" ");

/** Scripts that the layer learns to report. `subset` is Fontsource's name for the script. */
export const UNSUPPORTED_SCRIPTS = [
  {
    weight: 6,
    language: "russian",
    subset: "cyrillic",
    families: ["arimo", "tinos", "roboto", "pt-serif", "cousine", "carlito", "pt-sans", "lora"],
  },
  {
    weight: 4,
    language: "greek",
    subset: "greek",
    families: ["arimo", "tinos", "roboto", "noto-serif", "carlito", "open-sans"],
  },
  {
    weight: 2,
    language: "hebrew",
    subset: "hebrew",
    families: ["arimo", "tinos", "heebo", "frank-ruhl-libre"],
  },
  {
    weight: 2,
    language: "arabic",
    subset: "arabic",
    families: ["noto-sans-arabic", "noto-naskh-arabic"],
  },
  { weight: 1, language: "hindi", subset: "devanagari", families: ["hind", "poppins"] },
  { weight: 1, language: "bengali", subset: "bengali", families: ["noto-sans-bengali"] },
  { weight: 2, language: "thai", subset: "thai", families: ["noto-sans-thai", "sarabun"] },
  { weight: 1, language: "korean", subset: "korean", families: ["nanum-gothic"] },
  { weight: 3, language: "japanese", subset: "japanese", families: ["sawarabi-gothic"] },
];

/** Typewriters, receipt printers and terminals. */
const MONOSPACE_FAMILIES = (
  "courier-prime courier-prime cutive-mono special-elite roboto-mono inconsolata share-tech-mono " +
  "ubuntu-mono b612-mono ibm-plex-mono dotgothic16"
).split(" ");
const SYMBOL_FAMILIES = ["noto-sans-math", "noto-sans-symbols-2"];
/** Clones of Arial, Times New Roman, Calibri, Courier New and Cambria, and DejaVu. */
const OFFICE_FAMILIES = [
  "arimo",
  "arimo",
  "tinos",
  "tinos",
  "carlito",
  "cousine",
  "caladea",
  "dejavu",
];

const { dependencies } = JSON.parse(readFileSync(path.join(TRAINING_DIRECTORY, "package.json")));
const PRINT_FAMILIES = Object.keys(dependencies)
  .filter((name) => name.startsWith("@fontsource/"))
  .map((name) => path.basename(name))
  .filter((family) => ![...HANDWRITING_FAMILIES, ...SYMBOL_FAMILIES].includes(family));

const pathsByFamily = new Map();
const aliasesByPath = new Map();

function listFontPaths(family) {
  if (!pathsByFamily.has(family)) {
    const directory = path.join(
      MODULE_DIRECTORY,
      family === "dejavu" ? "dejavu-fonts-ttf/ttf" : `@fontsource/${family}/files`,
    );
    pathsByFamily.set(
      family,
      readdirSync(directory)
        .sort()
        .map((name) => path.join(directory, name)),
    );
  }
  return pathsByFamily.get(family);
}

function findFontPath(family, suffix) {
  return listFontPaths(family).find((fontPath) => fontPath.endsWith(suffix));
}

function registerFont(fontPath) {
  if (!aliasesByPath.has(fontPath)) {
    aliasesByPath.set(fontPath, `font${aliasesByPath.size}`);
    GlobalFonts.registerFromPath(fontPath, aliasesByPath.get(fontPath));
  }
  return aliasesByPath.get(fontPath);
}

function pickFacePaths(random, family, subsets) {
  if (family === "dejavu") return [random.pickItem(listFontPaths(family))];
  const face = random.pickWeightedItem([
    [62, "400-normal"],
    [23, "700-normal"],
    [9, "400-italic"],
    [3, "700-italic"],
    [3, "300-normal"],
  ]);
  return subsets.map(
    (subset) =>
      findFontPath(family, `${family}-${subset}-${face}.woff2`) ??
      findFontPath(family, `${family}-${subset}-400-normal.woff2`),
  );
}

/** The weights of the proportional families add up to 91. */
export function pickPrintFamily(random, { monospaceWeight = 9 } = {}) {
  return random.pickItem(
    random.pickWeightedItem([
      [45, OFFICE_FAMILIES],
      [46, PRINT_FAMILIES],
      [monospaceWeight, MONOSPACE_FAMILIES],
    ]),
  );
}

/** Returns a CSS font-family list: a random face of `family`, then fallbacks for symbols. */
export function pickFontList(random, family, subset = "latin-ext") {
  const fallbackPaths = random.shuffleItems([
    findFontPath(random.pickItem(["arimo", "tinos", "roboto"]), "greek-400-normal.woff2"),
    findFontPath("noto-sans-math", "latin-400-normal.woff2"),
    findFontPath("noto-sans-symbols-2", "symbols-400-normal.woff2"),
    findFontPath("dejavu", "DejaVuSans.ttf"),
  ]);
  return [...pickFacePaths(random, family, ["latin", subset]), ...fallbackPaths]
    .filter(Boolean)
    .map(registerFont)
    .join(", ");
}
