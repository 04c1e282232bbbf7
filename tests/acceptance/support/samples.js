import { readFileSync } from "node:fs";
import path from "node:path";
import { DEV_DIRECTORY } from "./paths.js";

const SAMPLE_DIRECTORY = path.join(DEV_DIRECTORY, "samples");

/** The printed cell texts of each sample page, as rows of strings. */
export const SAMPLE_CELLS = JSON.parse(readFileSync(path.join(SAMPLE_DIRECTORY, "cells.json")));

/** @param {"invoice" | "statement" | "timetable"} name */
export function getSamplePath(name) {
  return path.join(SAMPLE_DIRECTORY, `${name}.jpg`);
}
