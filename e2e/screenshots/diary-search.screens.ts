import { captureScreen, createAccount, createDemoAccount, expect, signIn, test } from "../support";

test("diary search", async ({ page }) => {
  await signIn(page, await createDemoAccount());
  await page.getByRole("button", { name: "Search your diary" }).tap();
  await page.getByRole("textbox", { name: "Search your diary" }).fill("soup");
  await captureScreen(page, "diary-search");

  await page.getByRole("radio", { name: "Custom" }).tap();
  await page.getByRole("checkbox", { name: "Breakfast" }).tap();
  await captureScreen(page, "diary-search-no-results");

  await page.getByRole("button", { name: "Clear filters" }).tap();
  await page.getByRole("button", { name: "Red lentil soup" }).first().tap();
  await captureScreen(page, "diary-search-result");
});

test("diary search without entries", async ({ page }) => {
  await signIn(page, await createAccount());
  await page.getByRole("button", { name: "Search your diary" }).tap();
  await expect(page.getByText("Nothing to search yet")).toBeVisible();
  await captureScreen(page, "diary-search-empty");
});
