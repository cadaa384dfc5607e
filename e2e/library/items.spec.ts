import { buildDiaryEntry, buildProduct, expect, test } from "../support";
import { getButton, getField } from "../support/controls";
import { FLOUR, LIBRARY, PANCAKES, SUGAR } from "./records";
import { chooseItemAction, expectServerRecords, getRow, openLibrary, selectOption } from "./steps";

const BARS = Array.from({ length: 130 }, (_, index) => buildProduct({ name: `Bar ${index + 1}` }));

test("each empty segment offers its first item, and a used reference food is not listed", async ({ page }) => {
  await openLibrary(page, [buildProduct({ id: "ref:apple", name: "Apple", source: "reference", refCode: "apple" })]);

  await expect(page.getByText("Add your first product")).toBeVisible();
  await selectOption(page, "Recipes");
  await expect(page.getByText("Add your first recipe")).toBeVisible();
  await selectOption(page, "Templates");
  await expect(page.getByText("Add your first template")).toBeVisible();
});

test("a search without matches creates a product of that name", async ({ page }) => {
  await openLibrary(page, LIBRARY);

  await getField(page, "Search products").fill("Skyr");
  await getButton(page, "Create product").click();
  await getField(page, "Calories").fill("63");
  await getButton(page, "Save product").click();

  await expect(getRow(page, "Skyr")).toContainText("63 kcal per 100 g");
  await expect(getRow(page, "Flour")).toBeHidden();
});

test("scrolling reaches the last item of a long list", async ({ page }) => {
  await openLibrary(page, BARS);
  await getRow(page, "Bar 3").first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getRow(page, "Bar 130")).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test("a query that quickly lengthens and shortens the list shows its matches", async ({ page }) => {
  await openLibrary(page, BARS);

  for (const query of ["bar 1", "bar 12", "bar", "bar 9", "bar 19", "bar", "bar 11", "", "bar 20"]) {
    await getField(page, "Search products").fill(query);
  }

  await expect(getRow(page, "Bar")).toHaveText([/Bar 20/]);
});

test("editing a product updates the recipes that use it", async ({ page }) => {
  await openLibrary(page, LIBRARY);

  await chooseItemAction(page, "Flour", "Edit");
  await getField(page, "Calories").fill("400");
  await getButton(page, "Save product").click();

  await selectOption(page, "Recipes");
  await expect(getRow(page, "Pancakes")).toContainText("4 servings · 300 kcal each");
});

test("a product is logged from its menu to a chosen meal", async ({ page }) => {
  const account = await openLibrary(page, LIBRARY);

  await chooseItemAction(page, "Flour", "Add to diary");
  await getField(page, "Amount").fill("150");
  await selectOption(page, "Breakfast");
  await getButton(page, "Add to breakfast").click();

  await expectServerRecords(account, "diaryEntry").toMatchObject([{ meal: "breakfast", kcal: 300, protein: 15 }]);
});

test("the server accepts the duplicate of an item with the longest name", async ({ page }) => {
  const name = "🥞".repeat(80);
  const account = await openLibrary(
    page,
    [FLOUR, SUGAR, { ...PANCAKES, record: { ...PANCAKES.record, name } }],
    "Recipes",
  );

  await chooseItemAction(page, name, "Duplicate");

  await expectServerRecords(account, "recipe").toHaveLength(2);
});

test("an unused item is deleted from its editor at once, and Undo restores it", async ({ page }) => {
  await openLibrary(page, LIBRARY, "Templates");
  await getRow(page, "Brunch").click();
  await expect(getButton(page, "Apply")).toBeVisible();

  await chooseItemAction(page, "Brunch", "Delete");
  await expect(page.getByText("Add your first template")).toBeVisible();
  await getButton(page, "Undo").click();

  await expect(getRow(page, "Brunch")).toBeVisible();
});

test("deleting a used product warns with names, and recipes and the diary keep their values", async ({ page }) => {
  const entry = buildDiaryEntry({ itemType: "product", itemId: SUGAR.record.id, nameSnapshot: "Sugar", grams: 100 });
  const account = await openLibrary(page, [...LIBRARY, entry]);

  await chooseItemAction(page, "Sugar", "Delete");
  const warning = page.getByRole("dialog", { name: "Delete Sugar?" });
  await expect(warning).toContainText(/Pancakes[^]*Brunch/);
  await getButton(warning, "Delete").click();

  await selectOption(page, "Recipes");
  await getRow(page, "Pancakes").click();
  await expect(getRow(page, "Sugar (deleted)")).toContainText("400 kcal");
  await expect(page.getByText("Total 800 kcal")).toBeVisible();
  await expectServerRecords(account, "product").toEqual([FLOUR.record]);
  await expectServerRecords(account, "diaryEntry").toEqual([entry.record]);
});
