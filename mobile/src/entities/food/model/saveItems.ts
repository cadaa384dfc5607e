import type { Product, Recipe, Template } from "@/shared/api";
import type { ActionContext } from "@/shared/session";
import type { LibraryItem } from "./libraryItem";

export type ProductFields = Pick<
  Product,
  "name" | "brand" | "kcal100" | "protein100" | "fat100" | "carbs100" | "servingG"
>;
export type RecipeFields = Pick<Recipe, "name" | "servings" | "ingredients" | "cookedWeightG" | "notes">;
export type TemplateFields = Pick<Template, "name" | "items">;

/** Creates the item `id` as the user's own, or updates it and keeps its other fields. It restores a deleted one. */
function saveItem({ store }: ActionContext, type: LibraryItem["type"], id: string, fields: object): void {
  const record = { source: "user", ...store.getRecord(type, id), ...fields, id, deleted: false };
  store.saveChanges([{ type, record } as LibraryItem]);
}

export function saveProduct(context: ActionContext, id: string, fields: ProductFields): void {
  // Once edited, a shared copy of a reference food is no longer that food.
  saveItem(context, "product", id, { ...fields, refCode: undefined });
}

export function saveRecipe(context: ActionContext, id: string, fields: RecipeFields): void {
  saveItem(context, "recipe", id, fields);
}

export function saveTemplate(context: ActionContext, id: string, fields: TemplateFields): void {
  saveItem(context, "template", id, fields);
}
