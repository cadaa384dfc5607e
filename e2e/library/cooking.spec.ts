import type { Page } from "@playwright/test";
import { expect, test, type Account } from "../support";
import { focusNumberField, getButton, getField } from "../support/controls";
import { LIBRARY, PANCAKES } from "./records";
import { expectServerRecords, getRow, openLibrary, pressTwice, selectOption } from "./steps";

async function startCooking(page: Page): Promise<Account> {
  const account = await openLibrary(page, LIBRARY, "Recipes");
  await getRow(page, "Pancakes").click();
  await getButton(page, "Cook").click();
  await expect(page.getByRole("heading", { name: "Cooking" })).toBeVisible();
  return account;
}

test("acceptance 5: 300 g of flour scales the sugar to 150 g, and the saved recipe is unchanged", async ({ page }) => {
  const account = await startCooking(page);

  await getField(page, "Flour amount").fill("300");

  await expect(getField(page, "Sugar amount")).toHaveValue("150");
  await expect(getField(page, "Servings")).toHaveValue("6");
  await getButton(page, "Close").click();
  await expect(getRow(page, "Flour")).toContainText("200 g");
  await expect(getRow(page, "Sugar")).toContainText("100 g");
  await expectServerRecords(account, "recipe").toEqual([PANCAKES.record]);
});

test("a line typed digit by digit keeps its focus and its text", async ({ page }) => {
  await startCooking(page);
  const flourField = getField(page, "Flour amount");

  await focusNumberField(flourField);
  await flourField.pressSequentially("150.5");

  await expect(flourField).toBeFocused();
  await expect(flourField).toHaveValue("150.5");
  await expect(getField(page, "Sugar amount")).toHaveValue("75");
});

test("zero is rejected at its field", async ({ page }) => {
  await startCooking(page);

  await getField(page, "Flour amount").fill("0");

  await expect(page.getByRole("alert")).toHaveText("Enter more than 0 and up to 5,000 g.");
  await expect(getField(page, "Sugar amount")).toHaveValue("100");
  await expect(getButton(page, "Log portion")).toBeDisabled();
});

test("Reset restores the amounts and keeps what is ticked off", async ({ page }) => {
  await startCooking(page);
  await page.getByRole("checkbox", { name: "Flour" }).click();
  await getButton(page, "More servings").click();
  await expect(getField(page, "Flour amount")).toHaveValue("250");

  await getButton(page, "Reset").click();

  await expect(getField(page, "Flour amount")).toHaveValue("200");
  await expect(page.getByRole("checkbox", { name: "Flour" })).toBeChecked();
});

test("half of the scaled dish is logged to a chosen meal", async ({ page }) => {
  const account = await startCooking(page);
  await getField(page, "Servings").fill("6");

  await getButton(page, "Log portion").click();
  await selectOption(page, "½ dish");
  await selectOption(page, "Dinner");
  await getButton(page, "Add to dinner").click();

  await expectServerRecords(account, "diaryEntry").toMatchObject([
    { meal: "dinner", nameSnapshot: "Pancakes", grams: 225, kcal: expect.closeTo(600) },
  ]);
});

test("a double tap saves one valid copy of a recipe scaled to 2.5 servings", async ({ page }) => {
  const account = await startCooking(page);
  await getField(page, "Servings").fill("2.5");

  await getButton(page, "Save as new recipe").click();
  await expect(page.getByText("These amounts make 2.5 servings.")).toBeVisible();
  await pressTwice(getButton(page, "Save recipe"));

  const ingredients = [125, 62.5].map(grams => expect.objectContaining({ grams }));
  await expectServerRecords(account, "recipe").toContainEqual(expect.objectContaining({ servings: 3, ingredients }));
  await expectServerRecords(account, "recipe").toHaveLength(2);
});

test("a copy with a line past 5000 g is refused with what to change", async ({ page }) => {
  await startCooking(page);
  await getField(page, "Sugar amount").fill("3000");

  await getButton(page, "Save as new recipe").click();

  await expect(page.getByRole("dialog")).toContainText("Flour comes to 6,000 g");
  await expect(getButton(page, "Save recipe")).toBeHidden();
});

test("the screen is kept awake only while cooking", async ({ page }) => {
  await page.addInitScript(() => {
    const setLockState = (state: string) => sessionStorage.setItem("wakeLock", state);
    navigator.wakeLock.request = async () => {
      setLockState("held");
      return { release: async () => setLockState("released") } as WakeLockSentinel;
    };
  });
  const getLockState = () => page.evaluate(() => sessionStorage.getItem("wakeLock"));

  await startCooking(page);
  await expect.poll(getLockState).toBe("held");

  await getButton(page, "Close").click();
  await expect.poll(getLockState).toBe("released");
});
