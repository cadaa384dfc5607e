import type { ApiSchemas } from "@/shared/api";
import { sendRequest } from "@dev/scripts/apiClient";
import type { Account } from "./account";
import { buildProduct, buildRecipe } from "./records";

/** Builds a recipe of 800 kcal in four servings, followed by its two products. */
export function buildPancakeChanges(fields: Partial<ApiSchemas["Recipe"]> = {}) {
  const flour = buildProduct({ name: "Spelt flour", kcal100: 300 });
  const sugar = buildProduct({ name: "Cane sugar", kcal100: 400 });
  const ingredients = [
    { id: "flour", productId: flour.record.id, grams: 200 },
    { id: "sugar", productId: sugar.record.id, grams: 50 },
  ];
  return [buildRecipe({ name: "Buttermilk pancakes", ingredients, ...fields }), flour, sugar] as const;
}

/** Shares the first of `changes` through the API, with the others embedded. */
export function createShare(owner: Account, changes: readonly { type: string; record: { id: string } }[]) {
  const listRecords = type => changes.filter(change => change.type === type).map(change => change.record);
  const snapshot = {
    itemId: changes[0].record.id,
    products: listRecords("product"),
    recipes: listRecords("recipe"),
    templates: listRecords("template"),
  };
  return sendRequest<ApiSchemas["ShareLink"]>(owner, "/shares", { itemType: changes[0].type, snapshot });
}
