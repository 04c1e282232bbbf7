import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";

import { buildWorkbook, writeXlsx } from "@quadrille/workbook";

import { createRecognizer } from "../src/index.js";

const USAGE = "Usage: npm run convert -- PAGE.jpg… --output FILE.xlsx";

// npm runs scripts in the project root, and passes the caller's directory as INIT_CWD.
const resolvePath = (filePath) => path.resolve(process.env.INIT_CWD ?? "", filePath);

async function recognizeFile(recognizer, imagePath) {
  try {
    return await recognizer.recognizePage(await readFile(resolvePath(imagePath)), {
      useAllCores: true,
    });
  } catch (error) {
    throw new Error(`${imagePath}: ${error.message}`, { cause: error });
  }
}

async function main() {
  const { positionals: imagePaths, values } = parseArgs({
    allowPositionals: true,
    options: { output: { type: "string" } },
  });
  if (imagePaths.length === 0 || !values.output) throw new Error(USAGE);

  const recognizer = await createRecognizer({ modelDirectory: process.env.MODEL_DIRECTORY });
  const pages = [];
  for (const imagePath of imagePaths) pages.push(await recognizeFile(recognizer, imagePath));

  const workbook = buildWorkbook(pages);
  if (workbook.sheets.length === 0) throw new Error("no_content: no page contains text");
  await writeFile(resolvePath(values.output), await writeXlsx(workbook));
  console.log(`${values.output}: ${workbook.sheets.map((sheet) => sheet.name).join(", ")}`);
}

try {
  await main();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
