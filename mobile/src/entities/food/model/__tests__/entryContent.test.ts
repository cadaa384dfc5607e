import { createTestFormatter } from "@dev/fakes/testFormatter";
import { convertEntryToFood, createEntryContent, isLoggableAmount } from "../entryContent";
import { convertProductToFood, getDefaultAmount } from "../food";

const GRANOLA = { id: "granola", name: "Granola", kcal100: 400, protein100: 10, fat100: 20, carbs100: 50 };

function buildLookup(product) {
  return { getRecord: () => product };
}

function logProduct(overrides, amount) {
  const food = convertProductToFood({ ...GRANOLA, ...overrides });
  return createEntryContent(food, amount ?? getDefaultAmount(food));
}

test("65 g at 141 kcal per 100 g is stored unrounded", () => {
  expect(logProduct({ kcal100: 141 }, { grams: 65 }).kcal).toBeCloseTo(91.65, 10);
});

test("65 g at 141 kcal per 100 g shows 92", () => {
  expect(createTestFormatter().formatNumber(logProduct({ kcal100: 141 }, { grams: 65 }).kcal)).toBe("92");
});

test("0.6 g at 900 kcal per 100 g stores 5.4 kcal", () => {
  expect(logProduct({ kcal100: 900 }, { grams: 0.6 }).kcal).toBeCloseTo(5.4, 10);
});

test.each([
  ["changed", { ...GRANOLA, kcal100: 100 }],
  ["deleted", { ...GRANOLA, kcal100: 100, deleted: true }],
  ["missing", undefined],
])("a new amount scales the entry's own values when its product is %s", (_state, product) => {
  const entry = logProduct({}, { grams: 50 });

  const food = convertEntryToFood(entry, buildLookup(product));

  expect(createEntryContent(food, { grams: 100 })).toMatchObject({ kcal: 400, protein: 10 });
});

test("an entry keeps its 30 g serving after the product's serving size is cleared", () => {
  const entry = logProduct({ servingG: 30 });

  const food = convertEntryToFood(entry, buildLookup(GRANOLA));

  expect(food.portions).toEqual([{ label: "serving", grams: 30 }]);
});

test.each([
  [0, false],
  [0.1, true],
  [5000, true],
  [5001, false],
])("%d g is loggable: %s", (grams, expected) => {
  expect(isLoggableAmount(convertProductToFood(GRANOLA), { grams })).toBe(expected);
});

test("an amount whose calories exceed the entry limit is not loggable", () => {
  const concentratedDish = { per100G: { kcal: 50_000, protein: 0, fat: 0, carbs: 0 } };

  expect(isLoggableAmount(concentratedDish, { grams: 100 })).toBe(false);
});
