import {
  buildDiaryEntry,
  buildPreferences,
  buildWaterEntry,
  captureScreen,
  createAccount,
  createDemoAccount,
  expect,
  fillCredentials,
  pushChanges,
  signIn,
  test,
} from "../support";
import { getButton, getField, swipeHorizontally } from "../support/controls";

const LONG_NAME = "Grandmother’s slow-roasted lamb shoulder with rosemary, garlic and preserved lim";

test("a filled day and its sheets", async ({ page }) => {
  await signIn(page, await createDemoAccount());
  const entryRow = getButton(page, /^Banana.*kcal/).first();
  await expect(entryRow).toBeVisible();
  await captureScreen(page, "today");

  await getButton(page, /open calendar/).click();
  await captureScreen(page, "today-calendar");
  await getButton(page, "Today").click();

  await getButton(page, "Custom").click();
  await getButton(page, "Add water").click();
  await captureScreen(page, "today-water-invalid");
  await getField(page, "Amount").fill("330");
  await getButton(page, "Add water").click();

  await swipeHorizontally(entryRow, -170);
  await captureScreen(page, "today-swiped");
  await getButton(page, "Edit").click();
  await captureScreen(page, "today-edit-entry");
  await getButton(page, "Save").click();

  await getButton(page, "Breakfast actions").click();
  await captureScreen(page, "today-meal-menu");
  await getButton(page, "Copy meal to…").click();
  await captureScreen(page, "today-copy-meal");
  await getButton(page, "Copy").click();
  await captureScreen(page, "today-toast");
});

test("an empty day, offline", async ({ page, device }) => {
  await signIn(page, await createAccount());
  await device.goOffline();
  await captureScreen(page, "today-empty-offline");
});

test("the first download", async ({ page }) => {
  await page.route("**/sync/pull*", () => undefined);
  await page.goto("/");
  await fillCredentials(page, await createAccount());
  await getButton(page, "Sign in").click();
  await expect(page.getByText("Getting your diary")).toBeVisible();
  await captureScreen(page, "today-first-download");
});

test("over goal, in imperial units, with a long name", async ({ page }) => {
  const account = await createAccount();
  await pushChanges(account, [
    buildPreferences({ unitSystem: "imperial" }),
    buildDiaryEntry({ meal: "breakfast", nameSnapshot: LONG_NAME, grams: 950, kcal: 2120, protein: 168, fat: 150 }),
    buildWaterEntry({ ml: 2366 }),
  ]);
  await signIn(page, account);
  await expect(page.getByText("120 kcal over")).toBeVisible();
  await captureScreen(page, "today-over-goal");

  await getButton(page, /^Grandmother/).click();
  await captureScreen(page, "today-edit-manual-entry");
});

test("the product editor", async ({ page }) => {
  await signIn(page, await createAccount());
  await getButton(page, "Add food").click();
  await getButton(page, "Create product").click();
  await captureScreen(page, "product-editor-empty");

  const texts = { Name: "Almond granola", Calories: "950", Protein: "14", Fat: "28", Carbs: "62" };
  for (const [name, text] of Object.entries(texts)) {
    await getField(page, name).fill(text);
  }
  await getButton(page, "Save product").click();
  await captureScreen(page, "product-editor-invalid");

  await getButton(page, "Close").click();
  await captureScreen(page, "product-editor-discard");
});
