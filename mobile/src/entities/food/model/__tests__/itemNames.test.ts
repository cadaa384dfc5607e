import { createActionContext } from "@dev/fakes/actionContext";
import { appendNameSuffix } from "../itemNames";
import { createProductItem } from "../search/__tests__/libraryItems";
import { listOwnItemsByName } from "../sortedItems";

test("items are ordered without case or accents, and numbers by value", () => {
  const expectedNames = ["apple", "Bar 2", "Bar 10", "Éclair", "Egg", "Zucchini", "Борщ"];
  const { store } = createActionContext();
  store.saveChanges(expectedNames.map(name => createProductItem(name)).reverse());

  expect(listOwnItemsByName(store, "product").map(item => item.record.name)).toEqual(expectedNames);
});

test("a suffix shortens a name to the limit in code points", () => {
  expect(appendNameSuffix("🥞".repeat(80), "(copy)")).toBe(`${"🥞".repeat(72)}… (copy)`);
});
