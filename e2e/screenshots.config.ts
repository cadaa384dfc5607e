import { defineConfig } from "@playwright/test";
import baseConfig from "./playwright.config";

export default defineConfig(baseConfig, {
  testMatch: "screenshots/*.screens.ts",
  timeout: 300_000,
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: "reduce" } },
});
