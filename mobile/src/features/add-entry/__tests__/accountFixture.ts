import { logEntries } from "@/entities/diary";
import { createEntryContent, findFood, saveProduct } from "@/entities/food";

export const TODAY = "2027-01-09";

/** Saves a product of 200 kcal per 100 g whose id is `name`, and logs `grams` of it at lunch on each of `dates`. */
export function logProduct(context, name, grams, dates) {
  saveProduct(context, name, { name, kcal100: 200, protein100: 10, fat100: 5, carbs100: 30 });
  const content = createEntryContent(findFood(context.store, "product", name), { grams });
  dates.forEach(date => logEntries(context, [content], { date, meal: "lunch" }));
}

export function saveTemplate({ store }, name, productIds) {
  const items = productIds.map(itemId => ({ id: itemId, itemType: "product", itemId, grams: 100 }));
  store.saveChanges([{ type: "template", record: { id: name, deleted: false, name, items } }]);
}
