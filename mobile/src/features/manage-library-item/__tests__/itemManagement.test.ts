import { calculateRecipeTotals } from "@/entities/food";
import { createActionContext } from "@dev/fakes/actionContext";
import { createDeletionWarning } from "../model/deletionWarning";
import { duplicateItem, setItemDeleted } from "../model/itemWrites";

function buildItem(type, name, fields) {
  return { type, record: { id: name, deleted: false, source: "shared", name, ...fields } };
}

function buildRecipe(name) {
  return buildItem("recipe", name, { servings: 1, ingredients: [{ id: "oats", productId: "Oats", grams: 50 }] });
}

const OATS = buildItem("product", "Oats", { kcal100: 400, protein100: 10, fat100: 5, carbs100: 70 });
const PORRIDGE = buildRecipe("Porridge");
const BRUNCH = buildItem("template", "Brunch", {
  items: [{ id: "item", itemType: "recipe", itemId: "Porridge", servings: 1 }],
});

function createLibrary(items = [OATS, PORRIDGE, BRUNCH]) {
  const context = createActionContext();
  context.store.saveChanges(items);
  return context;
}

test("a duplicate is a separate item of the user's own", () => {
  const context = createLibrary();

  const { record } = duplicateItem(context, PORRIDGE);

  expect(context.store.listRecords("recipe")).toHaveLength(2);
  expect(record).toMatchObject({ name: "Porridge (copy)", source: "user", ingredients: PORRIDGE.record.ingredients });
});

test("a second duplicate is numbered", () => {
  const context = createLibrary();
  duplicateItem(context, OATS);

  expect(duplicateItem(context, OATS).record.name).toBe("Oats (copy 2)");
});

test("a recipe's totals hold after its product is deleted", () => {
  const context = createLibrary();

  setItemDeleted(context, OATS, true);

  expect(context.store.listRecords("product")).toEqual([]);
  expect(calculateRecipeTotals(PORRIDGE.record, context.store).nutrients.kcal).toBe(200);
});

test("restoring an item keeps an edit that arrived after its menu opened", () => {
  const context = createLibrary();
  context.store.saveChanges([{ ...OATS, record: { ...OATS.record, kcal100: 380, deleted: true } }]);

  setItemDeleted(context, OATS, false);

  expect(context.store.listRecords("product")).toMatchObject([{ kcal100: 380 }]);
});

test.each([
  [OATS, /this recipe:\n•\sPorridge/],
  [PORRIDGE, /this template:\n•\sBrunch/],
])("the deletion warning names what uses the item (%#)", (item, expectedPattern) => {
  expect(createDeletionWarning(createLibrary().store, item)).toMatch(expectedPattern);
});

test("a product that only deleted recipes use needs no warning", () => {
  const context = createLibrary();
  setItemDeleted(context, PORRIDGE, true);

  expect(createDeletionWarning(context.store, OATS)).toBeUndefined();
});

test("the deletion warning counts the names that it leaves out", () => {
  const recipes = Array.from({ length: 14 }, (_, index) => buildRecipe(`Bake ${index + 1}`));

  expect(createDeletionWarning(createLibrary([OATS, ...recipes]).store, OATS)).toMatch(/Bake 10\n•\sand 4 more/);
});
