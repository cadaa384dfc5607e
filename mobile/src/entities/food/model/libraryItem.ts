import type { Product, Recipe, Template } from "@/shared/api";
import type { Draft } from "@/shared/sync";

/** A product, recipe or template. A reference food is a product that has no `updatedAt` until it is first used. */
export type LibraryItem =
  | { type: "product"; record: Draft<Product> }
  | { type: "recipe"; record: Draft<Recipe> }
  | { type: "template"; record: Draft<Template> };

/** A library item that is logged by amount. */
export type FoodItem = Exclude<LibraryItem, { type: "template" }>;
