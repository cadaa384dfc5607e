import { createAccount, expect, signIn, test } from "./support";
import { getButton, getField, openTab } from "./support/controls";

const getHealthToggle = page => page.getByRole("switch", { name: "Send to Apple Health" });

test.beforeEach(async ({ page }) => {
  await signIn(page, await createAccount());
  await openTab(page, "Settings");
});

test("acceptance 11: with permission, 300 ml of water becomes a health sample", async ({ page }) => {
  await getHealthToggle(page).click();
  await expect(page.getByText("Allowed · up to date")).toBeVisible();

  await openTab(page, "Today");
  await getButton(page, "Custom").click();
  await getField(page, "Amount").fill("300");
  await getButton(page, "Add water").click();

  await expect
    .poll(() => page.evaluate(() => globalThis.dayplateHealth.listSamples()))
    .toMatchObject([{ metric: "ml", value: 300 }]);
});

test("acceptance 11: a denial turns the toggle off with a message", async ({ page }) => {
  await page.evaluate(() => globalThis.dayplateHealth.configure({ promptResult: [] }));

  await getHealthToggle(page).click();

  await expect(page.getByText("Dayplate isn’t allowed to write to Apple Health")).toBeVisible();
  await expect(getButton(page, "Open settings")).toBeVisible();
  await expect(getHealthToggle(page)).not.toBeChecked();
});
