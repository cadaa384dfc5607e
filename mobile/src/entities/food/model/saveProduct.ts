import type { Product } from "@/shared/api";
import type { ActionContext } from "@/shared/session";

/** The fields of a product that the user edits. */
export type ProductFields = Pick<
  Product,
  "name" | "brand" | "kcal100" | "protein100" | "fat100" | "carbs100" | "servingG"
>;

/** Creates the product `id` as the user's own, or updates it and keeps its other fields. */
export function saveProduct({ store }: ActionContext, id: string, fields: ProductFields): void {
  const record = { source: "user" as const, ...store.getRecord("product", id), ...fields, id, deleted: false };
  store.saveChanges([{ type: "product", record }]);
}
