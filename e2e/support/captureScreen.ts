import path from "node:path";
import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import { ROOT_DIRECTORY } from "@dev/scripts/environment";
import { saveContactSheet, type Screenshot } from "./contactSheet";
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from "./viewports";

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "screenshots");
const COLOR_SCHEMES = ["light", "dark"] as const;
const STABLE_FRAME_COUNT = 6;
/** Bounds the wait on a screen that animates continuously. */
const MAX_FRAME_COUNT = 90;

/** Waits until the fonts are loaded and the DOM has not changed for `STABLE_FRAME_COUNT` frames. */
async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(
    async ({ stableFrameCount, maxFrameCount }) => {
      await document.fonts.ready;
      let unchangedFrameCount = 0;
      const observer = new MutationObserver(() => (unchangedFrameCount = 0));
      observer.observe(document, { subtree: true, childList: true, attributes: true, characterData: true });
      for (let frameIndex = 0; frameIndex < maxFrameCount && unchangedFrameCount < stableFrameCount; frameIndex++) {
        // Playwright's clock replaces requestAnimationFrame with a timer. An empty animation ends with a real frame.
        await document.body.animate([], 1).finished;
        unchangedFrameCount++;
      }
      observer.disconnect();
    },
    { stableFrameCount: STABLE_FRAME_COUNT, maxFrameCount: MAX_FRAME_COUNT },
  );
}

async function setColorScheme(page: Page, colorScheme: (typeof COLOR_SCHEMES)[number]): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await waitForStableLayout(page);
}

async function saveScreenshots(page: Page, name: string): Promise<Screenshot[]> {
  const screenshots: Screenshot[] = [];
  for (const viewport of [PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT]) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await setColorScheme(page, colorScheme);
      const filePath = path.join(OUTPUT_DIRECTORY, name, `${colorScheme}-${viewport.width}x${viewport.height}.png`);
      screenshots.push({ viewport, png: await page.screenshot({ path: filePath, animations: "disabled" }) });
    }
  }
  await page.setViewportSize(PHONE_VIEWPORT);
  return screenshots;
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  // The default mode opens a second page per run to support cross-origin frames, and the app has none.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
}

/**
 * Saves the current screen in both color schemes and at both phone sizes under `screenshots/<name>/`, and the four
 * side by side as `screenshots/<name>.png`. A serious or critical axe violation fails the test without stopping it.
 * The page is left in the light scheme at `PHONE_VIEWPORT`.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const screenshots = await saveScreenshots(page, name);
  for (const colorScheme of COLOR_SCHEMES.toReversed()) {
    await setColorScheme(page, colorScheme);
    expect.soft(await listSeriousViolations(page), `axe violations in ${name} (${colorScheme})`).toEqual([]);
  }
  await saveContactSheet(page.context().browser()!, screenshots, path.join(OUTPUT_DIRECTORY, `${name}.png`));
}
