import { createTestFormatter } from "@dev/fakes/testFormatter";
import { createDishEntryContent, createDishFood } from "../model/dishPortions";
import { createCopyFormValues, createCopySchema, describeExcessWeight, scaleRecipe } from "../model/scaledRecipe";

const FORMATTER = createTestFormatter();
const FLOUR = { id: "flour", name: "Flour", kcal100: 400, protein100: 10, fat100: 1, carbs100: 76 };
const LOOKUP = { getRecord: () => FLOUR };

/** By default 4 servings of 400 kcal. */
function buildBread({ grams = 400, ...fields } = {}) {
  return {
    id: "bread",
    name: "Bread",
    servings: 4,
    ingredients: [{ id: "line", productId: "flour", grams }],
    ...fields,
  };
}

function logPortion(recipe, factor, label, quantity) {
  const dish = createDishFood(recipe, factor, LOOKUP);
  const grams = dish.portions.find(portion => portion.label === label).grams * quantity;
  return createDishEntryContent(dish, { grams, portion: { label, quantity } });
}

test("scaling multiplies the ingredients, the servings and the cooked weight, and keeps the notes", () => {
  expect(scaleRecipe(buildBread({ cookedWeightG: 600, notes: "Bake." }), 1.5)).toMatchObject({
    servings: 6,
    cookedWeightG: 900,
    notes: "Bake.",
    ingredients: [{ grams: 600 }],
  });
});

test("a line scaled past 5000 g gets a message that names it", () => {
  expect(describeExcessWeight(scaleRecipe(buildBread(), 15), LOOKUP, FORMATTER)).toMatch(/^Flour comes to 6,000\sg/);
});

test("a cooked weight scaled past its limit gets a message", () => {
  const scaledRecipe = scaleRecipe(buildBread({ cookedWeightG: 300_000 }), 2);

  expect(describeExcessWeight(scaledRecipe, LOOKUP, FORMATTER)).toMatch(/^The cooked dish comes to 600,000\sg/);
});

test("a line scaled to exactly 5000 g can be saved, whatever its original weight", () => {
  const refusedWeights = Array.from({ length: 5000 }, (_, index) => index + 1).filter(grams =>
    describeExcessWeight(scaleRecipe(buildBread({ grams }), 5000 / grams), LOOKUP, FORMATTER),
  );

  expect(refusedWeights).toEqual([]);
});

test.each([
  [2.5, 3],
  [0.2, 1],
  [80, 50],
])("a copy scaled to %d servings is valid with %d, even under the longest name", (servings, expectedServings) => {
  const values = createCopyFormValues(buildBread({ name: "x".repeat(80) }), servings / 4, FORMATTER);

  expect(createCopySchema(FORMATTER).parse(values).servings).toBe(expectedServings);
});

test("2 servings of 400 kcal log 800 kcal at any scale", () => {
  expect(logPortion(buildBread(), 1.5, "serving", 2).kcal).toBe(800);
});

test("a fraction refers to the scaled and cooked dish", () => {
  expect(logPortion(buildBread({ cookedWeightG: 800 }), 1.5, "¼ dish", 3)).toMatchObject({
    grams: 900,
    kcal: 1800,
    portion: { label: "dish", quantity: 0.75 },
  });
});
