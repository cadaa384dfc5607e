import { calculateTemplateTotals, createLibrarySearch, findLibraryItem } from "@/entities/food";
import { createActionContext } from "@dev/fakes/actionContext";
import { createShareContent, createSnapshotLookup, findSharedItem, saveSnapshot } from "../model/snapshot";

const MACROS = { protein100: 10, fat100: 5, carbs100: 50 };
const OATS = { id: "ref:oats", refCode: "oats", source: "reference", deleted: false, name: "Oats", kcal100: 400 };
const SYRUP = { id: "owner-syrup", source: "user", deleted: true, name: "Syrup", kcal100: 300 };
const UNUSED = { id: "owner-unused", source: "user", deleted: false, name: "Private snack", kcal100: 500 };
const PORRIDGE = {
  id: "owner-porridge",
  deleted: false,
  name: "Porridge",
  servings: 2,
  ingredients: [
    { id: "owner-line-1", productId: OATS.id, grams: 100 },
    { id: "owner-line-2", productId: SYRUP.id, grams: 20 },
  ],
};
const BREAKFAST = {
  id: "owner-breakfast",
  deleted: false,
  name: "Breakfast",
  items: [
    { id: "owner-item-1", itemType: "recipe", itemId: PORRIDGE.id, servings: 1 },
    { id: "owner-item-2", itemType: "product", itemId: OATS.id, grams: 10 },
    { id: "owner-item-3", itemType: "manual", name: "Coffee", kcal: 30, protein: 1, fat: 1, carbs: 3 },
  ],
};
const BREAKFAST_KCAL = 230 + 40 + 30;

function shareItem(type, id) {
  const { store, createId } = createActionContext();
  store.saveChanges([
    ...[OATS, SYRUP, UNUSED].map(product => ({ type: "product", record: { ...MACROS, ...product } })),
    { type: "recipe", record: PORRIDGE },
    { type: "template", record: BREAKFAST },
  ]);
  return createShareContent(findLibraryItem(store, type, id), store, createId);
}

function saveSharedBreakfast() {
  const recipient = createActionContext();
  saveSnapshot(recipient, shareItem("template", BREAKFAST.id).snapshot);
  return recipient.store;
}

test("a shared product embeds only itself", () => {
  expect(shareItem("product", UNUSED.id).snapshot).toMatchObject({
    products: [{ name: "Private snack" }],
    recipes: [],
    templates: [],
  });
});

test("a shared template embeds each product that it uses once, including a deleted one", () => {
  expect(shareItem("template", BREAKFAST.id).snapshot.products.map(({ name }) => name)).toEqual(["Oats", "Syrup"]);
});

test("a snapshot carries none of the owner's ids or timestamps", () => {
  expect(JSON.stringify(shareItem("template", BREAKFAST.id))).not.toMatch(/owner-|2027-/);
});

test("a preview computes its totals from the snapshot alone", () => {
  const content = shareItem("template", BREAKFAST.id);

  const totals = calculateTemplateTotals(findSharedItem(content).record, createSnapshotLookup(content.snapshot));

  expect(totals.kcal).toBeCloseTo(BREAKFAST_KCAL);
});

test("a saved template has the same totals in the recipient's library", () => {
  const store = saveSharedBreakfast();

  expect(calculateTemplateTotals(store.listRecords("template")[0], store).kcal).toBeCloseTo(BREAKFAST_KCAL);
});

test("every saved record is live and has the source shared", () => {
  const store = saveSharedBreakfast();

  const sources = ["product", "recipe", "template"].flatMap(type =>
    store.listRecords(type).map(({ source }) => source),
  );
  expect(sources).toEqual(["shared", "shared", "shared", "shared"]);
});

test("saving never overwrites a record of the recipient that has the same id", () => {
  const recipient = createActionContext();
  const ownProduct = { ...MACROS, ...UNUSED };
  recipient.store.saveChanges([{ type: "product", record: ownProduct }]);

  saveSnapshot(recipient, {
    itemId: UNUSED.id,
    products: [{ ...ownProduct, name: "Other" }],
    recipes: [],
    templates: [],
  });

  expect(recipient.store.getRecord("product", UNUSED.id).name).toBe("Private snack");
});

test("a saved copy of a reference food does not add a second search result for it", () => {
  const results = createLibrarySearch(saveSharedBreakfast(), ["product"])("oats");

  expect(new Set(results.map(({ record }) => record.source))).toEqual(new Set(["reference"]));
});
