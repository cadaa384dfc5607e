import { existsSync } from "node:fs";
import path from "node:path";
import { readEnvironment } from "@dev/scripts/environment";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Returns `CHROMIUM_PATH` if it is set, else the first Chromium on `PATH`. Returns undefined if that file is absent. */
export function findChromium(): string | undefined {
  const { CHROMIUM_PATH, PATH = "" } = readEnvironment();
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap(name => PATH.split(path.delimiter).map(directory => path.join(directory, name)));
  return candidatePaths.find(candidatePath => existsSync(candidatePath));
}
