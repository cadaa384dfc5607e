import type { Page } from "@playwright/test";
import type { Recipe } from "@/shared/api";
import type { Change } from "@/shared/sync";
import { expect, pushChanges, reviseRecord, test, type Account } from "../support";
import { getButton, getField } from "../support/controls";
import { FLOUR, LIBRARY, PANCAKES, SUGAR } from "./records";
import {
  chooseItemAction,
  expectServerRecords,
  getRow,
  openLibrary,
  pickFood,
  pressTwice,
  selectOption,
} from "./steps";

async function openPancakes(page: Page, changes: Change[] = LIBRARY): Promise<Account> {
  const account = await openLibrary(page, changes, "Recipes");
  await getRow(page, "Pancakes").click();
  await expect(getButton(page, "Cook")).toBeVisible();
  return account;
}

function pushPancakes(account: Account, fields: Partial<Recipe>): Promise<void> {
  return pushChanges(account, [{ type: "recipe", record: reviseRecord(PANCAKES.record, fields) }]);
}

test("acceptance 4: a recipe of 800 kcal in 4 servings shows 200 kcal per serving", async ({ page, device }) => {
  const account = await openLibrary(page, [FLOUR, SUGAR], "Recipes");
  await device.goOffline();

  await getButton(page, "New recipe").click();
  await getField(page, "Name").fill("Shortbread");
  await getField(page, "Servings").fill("4");
  for (const [name, grams] of Object.entries({ Flour: "200", Sugar: "100" })) {
    await getButton(page, "Add ingredient").click();
    await pickFood(page, name, grams);
    await getButton(page, "Add to recipe").click();
  }
  await getButton(page, "Save").click();
  await getRow(page, "Shortbread").click();

  await expect(page.getByText("Total 800 kcal · 300 g")).toBeVisible();
  await expect(page.getByRole("group", { name: "200 kcal" })).toBeVisible();
  await device.goOnline();
  await expectServerRecords(account, "recipe").toMatchObject([{ name: "Shortbread", servings: 4 }]);
});

test("a double tap on Save stores one recipe, with the reference food that it uses", async ({ page }) => {
  const account = await openLibrary(page, [], "Recipes");
  await getButton(page, "Create recipe").click();
  await getField(page, "Name").fill("Baked apples");
  await getButton(page, "Add ingredient").click();
  await pickFood(page, "Apple", "400");
  await pressTwice(getButton(page, "Add to recipe"));

  await pressTwice(getButton(page, "Save"));

  await expect(getRow(page, "Baked apples")).toHaveCount(1);
  await expectServerRecords(account, "recipe").toMatchObject([{ ingredients: [{ grams: 400 }] }]);
  await expectServerRecords(account, "product").toMatchObject([{ source: "reference" }]);
});

test("the values per serving follow the typed servings and the ingredients", async ({ page }) => {
  await openPancakes(page);

  await getField(page, "Servings").fill("2");
  await expect(page.getByRole("group", { name: "400 kcal" })).toBeVisible();
  await getRow(page, "Flour").click();
  await getField(page, "Amount").fill("300");
  await expect(page.getByText("The recipe comes to 500 kcal per serving")).toBeVisible();
  await getButton(page, "Update").click();
  await getRow(page, "Sugar").click();
  await getButton(page, "Remove Sugar").click();

  await expect(page.getByRole("group", { name: "300 kcal" })).toBeVisible();
});

test("a missing product is created without losing the draft", async ({ page }) => {
  await openPancakes(page);
  await getField(page, "Name").fill("Sunday pancakes");

  await getButton(page, "Add ingredient").click();
  await getField(page, "Search foods").fill("Birch syrup");
  await getButton(page, "New product").click();
  await getField(page, "Calories").fill("300");
  await getButton(page, "Save product").click();
  await getField(page, "Amount").fill("50");
  await getButton(page, "Add to recipe").click();

  await expect(getField(page, "Name")).toHaveValue("Sunday pancakes");
  await expect(getRow(page, "Birch syrup")).toContainText("150 kcal");
  await expect(page.getByText("Total 950 kcal")).toBeVisible();
});

test("invalid fields get their messages, keep their text and can be corrected", async ({ page }) => {
  await openLibrary(page, [FLOUR], "Recipes");
  await getButton(page, "New recipe").click();
  await getField(page, "Servings").fill("2.5");
  await getField(page, "Cooked weight (optional)").fill("abc");

  await getButton(page, "Cook").click();

  await expect(page.getByRole("alert")).toHaveText([
    "Enter a name.",
    "Enter a whole number from 1 to 50.",
    "Add at least one ingredient.",
    "Enter more than 0 and up to 500,000 g.",
  ]);
  await expect(getField(page, "Servings")).toHaveValue("2.5");

  await getField(page, "Name").fill("Flatbread");
  await getField(page, "Servings").fill("2");
  await getField(page, "Cooked weight (optional)").clear();
  await getButton(page, "Add ingredient").click();
  await pickFood(page, "Flour", "100");
  await getButton(page, "Add to recipe").click();
  await getButton(page, "Save").click();
  await expect(getRow(page, "Flatbread")).toContainText("100 kcal each");
});

test("a cooked weight sets the values of a portion logged by weight", async ({ page }) => {
  const account = await openPancakes(page);
  await getField(page, "Cooked weight (optional)").fill("1000");

  await chooseItemAction(page, "Pancakes", "Add to diary");
  await selectOption(page, "g");
  await getField(page, "Amount").fill("250");
  await getButton(page, "Add to lunch").click();

  await expectServerRecords(account, "diaryEntry").toMatchObject([{ grams: 250, kcal: 200 }]);
});

test("Cook saves the edits first, and a double tap opens it once", async ({ page }) => {
  await openPancakes(page);
  await getButton(page, "More servings").click();

  await pressTwice(getButton(page, "Cook"));

  await expect(page.getByRole("heading", { name: "Cooking" })).toBeVisible();
  await expect(getField(page, "Servings")).toHaveValue("5");
  await getButton(page, "Close").click();
  await getButton(page, "Back").click();
  await expect(getRow(page, "Pancakes")).toContainText("5 servings");
});

test("leaving an edited recipe asks first", async ({ page }) => {
  await openPancakes(page);
  await getField(page, "Notes").fill("Serve warm.");

  await getButton(page, "Back").click();
  await getButton(page, "Keep editing").click();

  await expect(getField(page, "Notes")).toHaveValue("Serve warm.");
});

test("a recipe without local edits shows an edit from another device", async ({ page }) => {
  const account = await openPancakes(page);
  await getField(page, "Name").focus();
  await getField(page, "Name").blur();

  await pushPancakes(account, { servings: 8 });

  await expect(getField(page, "Servings")).toHaveValue("8");
});

test("saving restores a recipe that another device deleted meanwhile", async ({ page }) => {
  const account = await openPancakes(page);
  await getField(page, "Name").fill("Sunday pancakes");

  await pushPancakes(account, { deleted: true });
  await expect(page.getByText("This was deleted from your library.")).toBeVisible();
  await getButton(page, "Save").click();

  await expectServerRecords(account, "recipe").toMatchObject([{ name: "Sunday pancakes" }]);
});

test("a recipe cannot be logged until all its products have synced", async ({ page }) => {
  const account = await openPancakes(page, [FLOUR, PANCAKES]);
  await expect(getRow(page, "Food not synced yet")).toContainText("100 g");

  await chooseItemAction(page, "Pancakes", "Add to diary");
  await expect(page.getByRole("status")).toContainText("haven’t reached this phone yet");

  await pushChanges(account, [SUGAR]);
  await expect(page.getByText("Total 800 kcal")).toBeVisible();
  await expect(getRow(page, "Sugar")).toBeVisible();
});
