import { defineConfig } from "@playwright/test";
import { findChromium } from "./support/chromium";
import { TIME_ZONE } from "./support/time";
import { PHONE_VIEWPORT } from "./support/viewports";

export default defineConfig({
  testMatch: "*.spec.ts",
  outputDir: "../test-results",
  globalSetup: "./support/globalSetup.ts",
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on a retry is listed as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: findChromium(), args: ["--disable-gpu", "--disable-quic"] },
    actionTimeout: 15_000,
    viewport: PHONE_VIEWPORT,
    isMobile: true,
    hasTouch: true,
    locale: "en-US",
    timezoneId: TIME_ZONE,
    screenshot: "only-on-failure",
  },
});
