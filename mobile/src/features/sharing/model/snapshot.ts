import type { LibraryItem, LibraryLookup } from "@/entities/food";
import type { ApiSchemas, Product, Recipe, Template } from "@/shared/api";
import { formatTimestamp } from "@/shared/lib/localTime";
import type { ActionContext } from "@/shared/session";
import type { Draft } from "@/shared/sync";

type Snapshot = ApiSchemas["Snapshot"];
type ShareContent = ApiSchemas["ShareRequest"];

interface RecordSet {
  itemId: string;
  products: readonly Draft<Product>[];
  recipes: readonly Draft<Recipe>[];
  templates: readonly Draft<Template>[];
}

/** Gives every record a new id, keeping the references between them, and drops what it says about its owner. */
function copyRecords({ itemId, products, recipes, templates }: RecordSet, createId: () => string): Snapshot {
  const newIds = new Map([...products, ...recipes, ...templates].map(record => [record.id, createId()]));
  const getNewId = (id: string): string => newIds.get(id) ?? id;
  const sharedFields = { updatedAt: formatTimestamp(0), deleted: false, source: "shared" } as const;
  return {
    itemId: getNewId(itemId),
    products: products.map(product => ({ ...product, ...sharedFields, id: getNewId(product.id) })),
    recipes: recipes.map(recipe => ({
      ...recipe,
      ...sharedFields,
      id: getNewId(recipe.id),
      ingredients: recipe.ingredients.map(line => ({ ...line, id: createId(), productId: getNewId(line.productId) })),
    })),
    templates: templates.map(template => ({
      ...template,
      ...sharedFields,
      id: getNewId(template.id),
      items: template.items.map(item => ({ ...item, id: createId(), itemId: item.itemId && getNewId(item.itemId) })),
    })),
  };
}

/** Embeds `item` with the recipes and products that it uses, including deleted ones. */
export function createShareContent(item: LibraryItem, lookup: LibraryLookup, createId: () => string): ShareContent {
  const references = item.type === "template" ? item.record.items : [{ itemType: item.type, itemId: item.record.id }];
  const listIds = (type: LibraryItem["type"]): string[] =>
    references.flatMap(({ itemType, itemId }) => (itemType === type && itemId ? [itemId] : []));
  const recipes = [...new Set(listIds("recipe"))].flatMap(id => lookup.getRecord("recipe", id) ?? []);
  const ingredientIds = recipes.flatMap(recipe => recipe.ingredients.map(ingredient => ingredient.productId));
  const productIds = new Set([...listIds("product"), ...ingredientIds]);
  const products = [...productIds].flatMap(id => lookup.getRecord("product", id) ?? []);
  const templates = item.type === "template" ? [item.record] : [];
  return {
    itemType: item.type,
    snapshot: copyRecords({ itemId: item.record.id, products, recipes, templates }, createId),
  };
}

function listSnapshotItems({ products, recipes, templates }: Snapshot): LibraryItem[] {
  return [
    ...products.map(record => ({ type: "product" as const, record })),
    ...recipes.map(record => ({ type: "recipe" as const, record })),
    ...templates.map(record => ({ type: "template" as const, record })),
  ];
}

/** Returns the item that was shared. The server has checked that the snapshot contains it. */
export function findSharedItem({ itemType, snapshot }: ShareContent): LibraryItem | undefined {
  return listSnapshotItems(snapshot).find(item => item.type === itemType && item.record.id === snapshot.itemId);
}

export function createSnapshotLookup({ products, recipes }: Snapshot): LibraryLookup {
  function getRecord(type: "product", id: string): Product | undefined;
  function getRecord(type: "recipe", id: string): Recipe | undefined;
  function getRecord(type: "product" | "recipe", id: string): Product | Recipe | undefined {
    return (type === "product" ? products : recipes).find(record => record.id === id);
  }
  return { getRecord };
}

/** Saves every record of `snapshot` as the user's own, under new ids. */
export function saveSnapshot({ store, createId }: ActionContext, snapshot: Snapshot): void {
  store.saveChanges(listSnapshotItems(copyRecords(snapshot, createId)));
}
