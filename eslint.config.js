import js from "@eslint/js";
import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const EXPO_FILES = ["mobile/**/*.{js,jsx}", "dev/mobile/**/*.{js,jsx}", "bench/phone/**/*.jsx"];
const PORTABLE_PACKAGE_FILES = ["packages/{api-contract,page-detection,workbook}/src/**"];
const APP_FILES = ["mobile/app/**", "mobile/index.js"];
const TEST_FILES = ["**/*.test.{js,jsx}", "**/testing/**"];

const NODE_IMPORTS = { regex: "^node:", message: "Hermes has no Node modules." };
const DEV_IMPORTS = {
  regex: "^@quadrille/dev|^(\\.\\./)+dev/",
  message: "Only tests and benchmarks import dev/.",
};

function createWorkspacePattern(...names) {
  return {
    regex: `^(@quadrille/|(\\.\\./){2,}(packages/)?)(${names.join("|")})($|/(src|app)/)`,
    message: "Imports point one way: dev, then mobile and server, then packages.",
  };
}

function createImportRule(files, patterns, ignores = []) {
  return {
    files,
    ignores: [...TEST_FILES, ...ignores],
    rules: { "no-restricted-imports": ["error", { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

const APP_IMPORTS = [NODE_IMPORTS, createWorkspacePattern("server", "recognizer")];
const SERVICE_LIBRARY_IMPORTS = {
  group: [
    "@react-native-async-storage/async-storage",
    "@react-native-community/netinfo",
    "axios",
    "expo-file-system",
    "expo-iap",
    "expo-image-manipulator",
    "expo-image-picker",
    "expo-secure-store",
    "react-native-share",
  ],
  message: "Only app/services/ imports this library.",
};

const HERMES_MESSAGE = "Hermes does not support this.";
const HERMES_RULES = {
  "no-restricted-globals": [
    "error",
    ...["Buffer", "crypto", "document", "WebAssembly"].map((name) => ({
      name,
      message: HERMES_MESSAGE,
    })),
  ],
  "no-restricted-properties": [
    "error",
    ...[
      { property: "toSorted" },
      { property: "throwIfAborted" },
      { object: "Object", property: "groupBy" },
      { object: "Map", property: "groupBy" },
      { object: "Array", property: "fromAsync" },
      { object: "Uint8Array", property: "fromBase64" },
      { object: "Intl", allowProperties: ["Collator", "DateTimeFormat", "NumberFormat"] },
    ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
  ],
  "no-restricted-syntax": [
    "error",
    ...[
      "MetaProperty[meta.name='import']",
      "AwaitExpression:not(:function AwaitExpression)",
      // Iterator helpers, such as map.values().filter(…).
      "MemberExpression[property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|toArray)$/]" +
        "[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0]",
    ].map((selector) => ({ selector, message: HERMES_MESSAGE })),
  ],
};

export default defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "mobile/android/", "mobile/ios/", "dev/mobile/public/"]),
  js.configs.recommended,
  { rules: { eqeqeq: "error", "no-var": "error", "prefer-const": "error" } },
  {
    ignores: [...APP_FILES, ...PORTABLE_PACKAGE_FILES],
    languageOptions: { globals: globals.node },
  },
  { files: PORTABLE_PACKAGE_FILES, languageOptions: { globals: globals["shared-node-browser"] } },
  { files: EXPO_FILES, extends: [expoConfig] },
  { files: TEST_FILES, languageOptions: { globals: globals.node } },
  {
    files: ["mobile/**/*.test.{js,jsx}", "mobile/**/testing/**", "bench/phone/**"],
    languageOptions: { globals: globals.jest },
  },

  createImportRule(["server/**"], [createWorkspacePattern("mobile")]),
  createImportRule(["packages/recognizer/**"], [createWorkspacePattern("mobile", "server")]),
  createImportRule(PORTABLE_PACKAGE_FILES, [
    NODE_IMPORTS,
    createWorkspacePattern("mobile", "server", "recognizer"),
  ]),
  createImportRule(["mobile/app/services/**"], APP_IMPORTS),
  createImportRule(
    APP_FILES,
    [...APP_IMPORTS, SERVICE_LIBRARY_IMPORTS],
    ["mobile/app/services/**"],
  ),
  { files: [...APP_FILES, ...PORTABLE_PACKAGE_FILES], ignores: TEST_FILES, rules: HERMES_RULES },
]);
