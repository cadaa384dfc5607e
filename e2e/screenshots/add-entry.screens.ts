import type { Page } from "@playwright/test";
import { shiftDate } from "@/shared/lib/calendarDate";
import {
  buildDiaryEntry,
  buildPreferences,
  captureScreen,
  createAccount,
  createDemoAccount,
  expect,
  pushChanges,
  signIn,
  test,
  TODAY,
} from "../support";

const LONG_NAME = "Slow-roasted butternut squash and red lentil soup with coconut cream and parsley";

const tapButton = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true }).tap();

async function typeQuery(page: Page, query: string, expectedText: string) {
  await page.getByRole("textbox", { name: "Search foods, recipes, templates" }).fill(query);
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
}

test("suggestions and search", async ({ page }) => {
  await signIn(page, await createDemoAccount());
  await tapButton(page, "Add food");
  await tapButton(page, /^Add Chicken breast/);
  await tapButton(page, /^Add White rice/);
  await captureScreen(page, "add-entry-suggestions");

  await typeQuery(page, "qzxqzx", "No matches");
  await captureScreen(page, "add-entry-no-results");

  await typeQuery(page, "apple", "Apple juice");
  await captureScreen(page, "add-entry-results");

  await page
    .getByRole("button", { name: /^Apple/ })
    .first()
    .tap();
  await captureScreen(page, "add-entry-amount");
});

test("typed meals", async ({ page }) => {
  await signIn(page, await createDemoAccount());
  await tapButton(page, "Add food");
  await typeQuery(page, "2 eggs, 2 slices of milk, 3 qzxqzx", "Not found");
  await captureScreen(page, "add-entry-typed-problems");

  await typeQuery(page, "2 eggs, 150g rice, avocado", "Protein");
  await captureScreen(page, "add-entry-typed");

  await tapButton(page, /^White rice/);
  await captureScreen(page, "add-entry-line-amount");

  await tapButton(page, "Change food");
  await captureScreen(page, "add-entry-line-food");
});

test("first run and quick add", async ({ page }) => {
  await signIn(page, await createAccount());
  await tapButton(page, "Add food");
  await captureScreen(page, "add-entry-first-run");

  await typeQuery(page, "350", "Calories only");
  await captureScreen(page, "add-entry-calories");

  await tapButton(page, /^Quick add/);
  await captureScreen(page, "add-entry-quick-add");
});

test("suggestions on Today, with a long name and imperial units", async ({ page }) => {
  const account = await createAccount();
  const entries = [shiftDate(TODAY, -1), shiftDate(TODAY, -2)].flatMap(date => [
    buildDiaryEntry({ date, nameSnapshot: "Avocado", grams: 75, kcal: 120 }),
    buildDiaryEntry({ date, nameSnapshot: "Chicken sandwich" }),
    buildDiaryEntry({ date, nameSnapshot: "Apple", kcal: 95 }),
    buildDiaryEntry({ date, nameSnapshot: LONG_NAME, meal: "dinner", grams: 400 }),
  ]);
  await pushChanges(account, [buildPreferences({ unitSystem: "imperial" }), ...entries]);
  await signIn(page, account);
  await expect(page.getByRole("checkbox", { name: "Avocado" })).toBeVisible();
  await captureScreen(page, "today-suggestions");

  await page.getByRole("checkbox", { name: "Avocado" }).tap();
  await captureScreen(page, "today-suggestion-added");

  await tapButton(page, "Add food to dinner");
  await captureScreen(page, "add-entry-long-name");
});
