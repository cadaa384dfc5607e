import type { Page } from "@playwright/test";
import { listDates } from "@/shared/lib/calendarDate";
import { buildDiaryEntry, createAccount, expect, pushChanges, signIn, test } from "./support";

const getSearchField = (page: Page) => page.getByRole("textbox", { name: "Search your diary" });
const getResults = (page: Page) => page.getByRole("button", { name: /kcal$/ });

test.beforeEach(async ({ page }) => {
  const account = await createAccount();
  await pushChanges(account, [
    buildDiaryEntry({ date: "2026-05-15", nameSnapshot: "Red lentil soup" }),
    buildDiaryEntry({ date: "2026-05-05", nameSnapshot: "Tomato soup", meal: "dinner" }),
    buildDiaryEntry({ date: "2019-12-27", nameSnapshot: "Purée soup", kcal: 164 }),
    ...listDates("2026-01-01", 100).map(date => buildDiaryEntry({ date, nameSnapshot: "Porridge" })),
  ]);
  await signIn(page, account);
  await page.getByRole("button", { name: "Search your diary" }).tap();
  await getSearchField(page).fill("soup");
  await expect(getResults(page)).toHaveCount(3);
});

test("results are grouped by day, newest first", async ({ page }) => {
  await expect(page.getByRole("heading")).toHaveText(["Yesterday", "Tue, May 5", "Fri, Dec 27, 2019"]);
});

test("meal and date chips narrow the results", async ({ page }) => {
  await page.getByRole("radio", { name: "This month" }).tap();
  await expect(getResults(page)).toHaveText([/Red lentil soup/, /Tomato soup/]);

  await page.getByRole("checkbox", { name: "Dinner" }).tap();
  await expect(getResults(page)).toHaveText([/Tomato soup/]);

  await page.getByRole("radio", { name: "This week" }).tap();
  await page.getByRole("button", { name: "Clear filters" }).tap();
  await expect(getResults(page)).toHaveCount(3);
});

test("a custom range ends on the chosen day", async ({ page }) => {
  await page.getByRole("radio", { name: "Custom" }).tap();
  await page.getByRole("button", { name: /^To ·/ }).tap();
  await page.getByRole("radio", { name: "Tuesday, May 5, 2026" }).tap();

  await expect(getResults(page)).toHaveText([/Tomato soup/]);
});

test("a result opens its day", async ({ page }) => {
  await page.getByRole("button", { name: "Purée soup" }).tap();
  await page.getByRole("button", { name: "Open this day" }).tap();

  await expect(page.getByRole("radio", { name: "Friday, December 27, 2019" })).toBeChecked();
  await expect(page.getByRole("button", { name: "Purée soup" })).toBeVisible();
});

test("a result is logged again today, with Undo", async ({ page }) => {
  await page.getByRole("button", { name: "Purée soup" }).tap();
  await page.getByRole("button", { name: "Log again" }).tap();
  await expect(page.getByText("1,836 kcal left")).toBeVisible();

  await page.getByRole("button", { name: "Undo", exact: true }).tap();

  await expect(page.getByText("2,000 kcal left")).toBeVisible();
});

test("scrolling loads older results", async ({ page }) => {
  const oldestHeading = page.getByRole("heading", { name: "Thu, Jan 1", exact: true });
  await getSearchField(page).fill("porridge");
  await page.getByRole("heading", { name: "Fri, Apr 10" }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(oldestHeading).toBeInViewport({ timeout: 500 });
  }).toPass();
});
