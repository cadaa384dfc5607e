import type { Page } from "@playwright/test";
import { FLOUR, SUGAR } from "../library/records";
import { chooseItemAction, getRow, openLibrary, selectOption } from "../library/steps";
import {
  buildPreferences,
  buildProduct,
  buildRecipe,
  buildTemplate,
  captureScreen,
  createDemoAccount,
  expect,
  pushChanges,
  reviseRecord,
  signIn,
  test,
} from "../support";
import { getButton, getField } from "../support/controls";

const LONG_NAME = "Grandmother’s slow-roasted tomato, red pepper and smoked paprika soup with bread";

async function openDemoLibrary(page: Page, segment: string): Promise<void> {
  await signIn(page, await createDemoAccount());
  await page.getByRole("tab", { name: "Library" }).click();
  await selectOption(page, segment);
}

test("library lists", async ({ page }) => {
  await openDemoLibrary(page, "Products");
  await captureScreen(page, "library-products");
  await getField(page, "Search products").fill("zzz");
  await captureScreen(page, "library-no-matches");
  await selectOption(page, "Templates");
  await captureScreen(page, "library-templates");
  await selectOption(page, "Recipes");
  await captureScreen(page, "library-recipes");

  await getButton(page, "Actions for Chickpea curry").click();
  await captureScreen(page, "library-item-menu");
  await getButton(page, "Add to diary").click();
  await captureScreen(page, "library-log");
});

test("first recipe", async ({ page }) => {
  await openLibrary(page, [], "Recipes");
  await captureScreen(page, "library-empty");

  await getButton(page, "Create recipe").click();
  await captureScreen(page, "recipe-new");
  await getButton(page, "Add ingredient").click();
  await captureScreen(page, "food-picker-empty");
  await getField(page, "Search foods").fill("flour");
  await captureScreen(page, "food-picker-results");
  await getButton(page, "Close").click();
  await getButton(page, "Save").click();
  await captureScreen(page, "recipe-invalid");
});

test("recipe editor", async ({ page }) => {
  await openDemoLibrary(page, "Recipes");
  await getRow(page, "Buttermilk pancakes").click();
  await captureScreen(page, "recipe");

  await getButton(page, /flour/i).click();
  await captureScreen(page, "recipe-ingredient");
  await getButton(page, "Update").click();
  await page.getByText("Weigh the finished dish").scrollIntoViewIfNeeded();
  await captureScreen(page, "recipe-notes");
});

test("cooking mode", async ({ page }) => {
  await openDemoLibrary(page, "Recipes");
  await getRow(page, "Buttermilk pancakes").click();
  await getButton(page, "Cook").click();
  const flourField = page.getByRole("textbox", { name: "flour" });
  await page.getByRole("checkbox", { name: "sugar" }).click();
  await flourField.fill("300");
  await captureScreen(page, "cooking");

  await getButton(page, "Log portion").click();
  await selectOption(page, "¼ dish");
  await captureScreen(page, "cooking-log-portion");
  await getButton(page, "Dismiss").click({ position: { x: 8, y: 8 } });

  await flourField.fill("0");
  await captureScreen(page, "cooking-invalid");
  await flourField.fill("125");
  await getButton(page, "Save as new recipe").click();
  await captureScreen(page, "cooking-save-copy");
  await getButton(page, "Dismiss").click({ position: { x: 8, y: 8 } });

  await flourField.fill("4321");
  await getButton(page, "Save as new recipe").click();
  await captureScreen(page, "cooking-over-limit");
});

test("template editor", async ({ page }) => {
  await openDemoLibrary(page, "Templates");
  await getButton(page, "New template").click();
  await captureScreen(page, "template-new");
  await getButton(page, "Add item").click();
  await captureScreen(page, "food-picker");
  await getButton(page, "Close").click();
  await getButton(page, "Back").click();

  await getRow(page, "Desk lunch").click();
  await captureScreen(page, "template");
  await getButton(page, "Apply").click();
  await captureScreen(page, "template-apply");
});

test("long names, imperial units, and deleted or missing records", async ({ page }) => {
  const deletedProduct = buildProduct({ name: LONG_NAME, deleted: true });
  const longProduct = buildProduct({ name: LONG_NAME });
  const productIds = [FLOUR, deletedProduct, buildProduct(), longProduct].map(({ record }) => record.id);
  const recipe = buildRecipe({
    name: LONG_NAME,
    ingredients: productIds.map(id => ({ id, productId: id, grams: 4321 })),
  });
  const template = buildTemplate({ items: productIds.map(id => ({ id, itemType: "product", itemId: id, grams: 80 })) });
  const preferences = buildPreferences({ unitSystem: "imperial" });
  const account = await openLibrary(page, [preferences, FLOUR, SUGAR, deletedProduct, longProduct, recipe, template]);

  await chooseItemAction(page, "Flour", "Delete");
  await captureScreen(page, "library-delete-warning");
  await getButton(page, "Cancel").click();

  await selectOption(page, "Recipes");
  await getRow(page, LONG_NAME).click();
  await pushChanges(account, [{ type: "recipe", record: reviseRecord(recipe.record, { deleted: true }) }]);
  await expect(page.getByText("This was deleted")).toBeVisible();
  await captureScreen(page, "recipe-deleted-unsynced");

  await page.goto(`/cook/${recipe.record.id}`);
  await expect(getButton(page, "Log portion")).toBeVisible();
  await captureScreen(page, "cooking-long-imperial");

  await page.goto("/cook/unknown");
  await expect(getButton(page, "Open Library")).toBeVisible();
  await captureScreen(page, "cooking-missing");
});
