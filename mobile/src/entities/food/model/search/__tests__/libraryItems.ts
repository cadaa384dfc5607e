export function createProductItem(name, fields = {}) {
  const nutrients = { kcal100: 100, protein100: 5, fat100: 5, carbs100: 10 };
  return { type: "product", record: { id: name, deleted: false, source: "user", name, ...nutrients, ...fields } };
}

export function createRecipeItem(name) {
  const ingredients = [{ id: "ingredient", productId: "product", grams: 1200 }];
  return { type: "recipe", record: { id: name, deleted: false, name, servings: 4, ingredients } };
}

export function createTemplateItem(name) {
  return { type: "template", record: { id: name, deleted: false, name, items: [] } };
}
