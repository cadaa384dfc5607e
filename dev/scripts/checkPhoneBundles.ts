import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { ROOT_DIRECTORY } from "./environment";
import { createExpoCommand } from "./expoCommand";
import { runScript } from "./runScript";

const PLATFORMS = ["ios", "android"];
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "mobile/dist");
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|e2e|bench|node_modules\/react-native-web)\/|\/__tests__\//;

/** Returns the paths of a bundle's modules from its source map. Each starts with `/`, the repository root. */
function listBundledModules(platform: string): string[] {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  return readdirSync(bundleDirectory)
    .filter(fileName => fileName.endsWith(".map"))
    .flatMap(fileName => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), "utf8")).sources);
}

void runScript(async supervisor => {
  // The Hermes compiler ships no executable for Linux on Arm.
  const bytecodeArgs = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
  const platformArgs = PLATFORMS.flatMap(platform => ["--platform", platform]);
  const args = [
    "export",
    ...platformArgs,
    ...bytecodeArgs,
    "--source-maps",
    "--output-dir",
    OUTPUT_DIRECTORY,
    "mobile",
  ];
  await supervisor.runCommand(createExpoCommand(args, { EXPO_PUBLIC_API_URL: "https://api.example.com" }));

  for (const platform of PLATFORMS) {
    const modulePaths = listBundledModules(platform);
    assert.ok(modulePaths.includes("/mobile/index.ts"), `The ${platform} bundle lacks the production entry.`);
    const developmentPaths = modulePaths.filter(modulePath => DEVELOPMENT_MODULE_PATTERN.test(modulePath));
    assert.deepEqual(developmentPaths, [], `The ${platform} bundle contains ${developmentPaths.join(", ")}.`);
    console.log(`The ${platform} bundle has ${modulePaths.length} modules and no development code.`);
  }
});
