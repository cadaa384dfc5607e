import type { Page } from "@playwright/test";
import { buildCronometerCsv } from "@dev/fakes/cronometerCsv";
import { captureScreen, createAccount, expect, fillCredentials, signIn, test } from "../support";
import { chooseImportFile, openDataTransfer, readImportSample } from "../support/dataTransfer";

async function captureStep(page: Page, visibleText: string, name: string) {
  await expect(page.getByText(visibleText)).toBeVisible();
  await captureScreen(page, `data-transfer-${name}`);
}

/** Once the progress ring shows 20% or more, defers the timer that starts each time slice until the next click. */
async function suspendProgress(page: Page) {
  await page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = ((callback: TimerHandler, delayMs?: number) => {
      const label = Array.from(document.querySelectorAll('[role="img"][aria-label$="%"]')).at(-1)?.ariaLabel ?? "";
      // axe needs its own zero-delay timers.
      const isAppTimer = new Error().stack?.includes("/_expo/");
      if (isAppTimer && delayMs === 0 && parseInt(label) >= 20) {
        document.addEventListener("click", () => setTimeout(callback), { capture: true, once: true });
        return 0;
      }
      return setTimeout(callback, delayMs);
    }) as typeof setTimeout;
  });
}

/** Makes storage writes of `text` throw, as on a full disk. The browser's storage holds its values in a `Map`. */
async function rejectWritesContaining(page: Page, text: string) {
  await page.evaluate(rejectedText => {
    const { set } = Map.prototype;
    // eslint-disable-next-line no-extend-native -- The page has no reference to that `Map` instance.
    Map.prototype.set = function (key, value) {
      if (typeof value === "string" && value.includes(rejectedText)) {
        throw new Error("No space left on device.");
      }
      return set.call(this, key, value);
    };
  }, text);
}

test("before the first pull", async ({ page }) => {
  await page.route("**/sync/pull*", route => route.abort());
  await page.goto("/");
  await fillCredentials(page, await createAccount());
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
  await openDataTransfer(page);
  await captureStep(page, "once your whole diary has downloaded", "first-pull");
});

test.describe("signed in", () => {
  test.beforeEach(async ({ page }) => {
    await signIn(page, await createAccount());
    await openDataTransfer(page);
  });

  test("menu and refusal", async ({ page }) => {
    await captureStep(page, "Choose a file", "menu");

    await chooseImportFile(page, "servings.csv", readImportSample("cronometer.csv").replace("151.60", "#VALUE!"));
    await captureStep(page, "isn’t a number", "refused");
  });

  test("preview and result", async ({ page }) => {
    await chooseImportFile(page, "cronometer.csv");
    await captureStep(page, "Import 4 entries", "preview");

    await page.getByRole("button", { name: "Import 4 entries" }).click();
    await captureStep(page, "4 entries imported", "imported");

    await page.getByRole("button", { name: "Close" }).click();
    await chooseImportFile(page, "cronometer.csv");
    await captureStep(page, "nothing new", "nothing-new");
  });

  test("date question and backup", async ({ page }) => {
    const text = readImportSample("myfitnesspal.csv").replaceAll(/2026-03-(\d\d)/g, "$1/03/2026");
    await chooseImportFile(page, "Nutrition-Summary-2019-01-01-to-2026-03-03 (saved again in a spreadsheet).csv", text);
    await captureStep(page, "Which date is", "date-question");

    await page.getByRole("radio", { name: "Day first" }).click();
    await captureStep(page, "Import 3 entries", "date-chosen");

    await page.getByRole("button", { name: "Cancel" }).click();
    await chooseImportFile(page, "dayplate-backup-v1.json");
    await captureStep(page, "Will be added", "backup");
  });

  test("progress", async ({ page }) => {
    await chooseImportFile(page, "servings.csv", buildCronometerCsv(5000));
    const importButton = page.getByRole("button", { name: "Import 5,000 entries" });
    await expect(importButton).toBeVisible();
    await suspendProgress(page);
    await importButton.click();
    await expect(page.getByRole("img", { name: /^[2-9]\d%$/ })).toBeVisible();
    await captureStep(page, "Importing…", "importing");

    await page.getByRole("button", { name: "Back" }).click();
    await captureStep(page, "Stop importing?", "leave");

    await page.getByRole("button", { name: "Stay here" }).click();
    await page.getByRole("button", { name: "Stop", exact: true }).click();
    await captureStep(page, "Import stopped", "stopped");
  });

  test("full storage", async ({ page }) => {
    await chooseImportFile(page, "cronometer.csv");
    await rejectWritesContaining(page, '"nameSnapshot"');
    await page.getByRole("button", { name: "Import 4 entries" }).click();
    await captureStep(page, "Your phone is out of space", "storage-full");
  });
});
