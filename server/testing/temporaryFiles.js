import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** Returns the path of a file that does not exist yet, and that is deleted after test `t`. */
export function createTemporaryPath(t) {
  const directory = mkdtempSync(join(tmpdir(), "quadrille-"));
  t.after(() => rmSync(directory, { recursive: true }));
  return join(directory, "file");
}
