import { spawnSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";
import { build, type OnLoadResult } from "esbuild";
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from "../scripts/environment";
import { MUTATIONS, type Mutation } from "./mutations";

const BUNDLE_PATH = path.join(CACHE_DIRECTORY, "mutated-simulation.js");

/** Bundles the simulation with `mutation` applied. The source files stay unchanged. */
async function buildMutatedBundle({ file, original, replacement }: Mutation): Promise<void> {
  const mutatedPath = path.join(ROOT_DIRECTORY, "mobile/src/shared", file);
  const parts = readFileSync(mutatedPath, "utf8").split(original);
  if (parts.length !== 2) {
    throw new Error(`${file} must contain "${original}" once, but contains it ${parts.length - 1} times.`);
  }
  const loadFile = (args: { path: string }): OnLoadResult | undefined =>
    args.path === mutatedPath ? { contents: parts.join(replacement), loader: "ts" } : undefined;
  await build({
    entryPoints: [path.join(__dirname, "runSeeds.ts")],
    outfile: BUNDLE_PATH,
    bundle: true,
    platform: "node",
    packages: "external",
    plugins: [{ name: "mutation", setup: ({ onLoad }) => onLoad({ filter: /\.ts$/ }, loadFile) }],
  });
}

/** Removes each rule in turn, and exits with 1 unless an assertion then fails within the seeds of `npm test`. */
async function checkMutations(): Promise<void> {
  for (const mutation of MUTATIONS) {
    await buildMutatedBundle(mutation);
    const { stderr } = spawnSync(process.execPath, [BUNDLE_PATH, "1", "200"], { encoding: "utf8" });
    const [, seed, message] = /^Seed (\d+) failed\. AssertionError.*?: (.*)/.exec(stderr) ?? [];
    console.log(`Without "${mutation.rule}"\n  ${message ? `seed ${seed}: ${message}` : `NOT DETECTED ${stderr}`}`);
    if (!message) {
      process.exitCode = 1;
    }
  }
}

void checkMutations();
