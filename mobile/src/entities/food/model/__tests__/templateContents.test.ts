import fc from "fast-check";
import { LIMITS } from "@/shared/api";
import { sumNutrients } from "@/shared/lib/nutrients";
import { countCodePoints } from "@/shared/lib/text";
import { describeLoggingProblem } from "../loggingProblems";
import { listTemplateContents, summarizeTemplateItem } from "../templateContents";
import { convertEntryToTemplateItem } from "../templateItems";

const OATS = { id: "oats", name: "Oats", kcal100: 400, protein100: 10, fat100: 5, carbs100: 70, servingG: 40 };
const PORRIDGE = { id: "porridge", name: "Porridge", servings: 4, ingredients: [{ productId: "oats", grams: 400 }] };
const PORRIDGE_ITEM = { id: "item", itemType: "recipe", itemId: "porridge", servings: 2 };
const TEMPLATE = { items: [PORRIDGE_ITEM] };
const NUTRIENTS = { kcal: 320, protein: 8, fat: 4, carbs: 56 };

function buildLookup(...records) {
  return { getRecord: (_type, id) => records.find(record => record.id === id) };
}

test("2 servings of 400 kcal log 800 kcal", () => {
  expect(listTemplateContents(TEMPLATE, buildLookup(OATS, PORRIDGE))).toMatchObject([
    { nameSnapshot: "Porridge", grams: 200, kcal: 800, portion: { label: "serving", quantity: 2 } },
  ]);
});

test("a deleted food is labelled in the template, and is logged under its own name", () => {
  const lookup = buildLookup(OATS, { ...PORRIDGE, deleted: true });

  expect(summarizeTemplateItem(PORRIDGE_ITEM, lookup).name).toBe("Porridge (deleted)");
  expect(listTemplateContents(TEMPLATE, lookup)).toMatchObject([{ nameSnapshot: "Porridge", kcal: 800 }]);
});

test("servings that have grown past one entry are split, and their total holds", () => {
  const contents = listTemplateContents(TEMPLATE, buildLookup(OATS, { ...PORRIDGE, cookedWeightG: 12_000 }));

  expect(contents.map(content => content.grams)).toEqual([3000, 3000]);
  expect(sumNutrients(contents).kcal).toBeCloseTo(800);
});

describe.each([
  ["its recipe has not synced", buildLookup(OATS), "Food not synced yet", /haven’t reached this phone/],
  ["its recipe's product has not synced", buildLookup(PORRIDGE), "Porridge", /haven’t reached this phone/],
  ["its recipe is empty", buildLookup({ ...PORRIDGE, ingredients: [] }), "Porridge", /amount of Porridge/],
  ["it is too large to split", buildLookup(OATS, { ...PORRIDGE, cookedWeightG: 500_000 }), "Porridge", /amount of/],
])("an item that cannot be computed because %s", (_cause, lookup, name, expectedProblem) => {
  test("is reported before logging", () => {
    expect(describeLoggingProblem({ type: "template", record: TEMPLATE }, lookup)).toMatch(expectedProblem);
  });

  test("yields an entry that says so", () => {
    expect(listTemplateContents(TEMPLATE, lookup)).toMatchObject([
      { itemType: "manual", nameSnapshot: `${name} (not counted)`, kcal: 0 },
    ]);
  });
});

test("every valid recipe item yields at least one entry, all within the server's limits", () => {
  const createPositiveArbitrary = max => fc.integer({ min: 1, max: max * 100 }).map(hundredths => hundredths / 100);
  const ingredientArbitrary = fc.record({
    productId: fc.constant("oats"),
    grams: createPositiveArbitrary(LIMITS.maxGrams),
  });
  const recipeArbitrary = fc.record({
    servings: fc.integer({ min: LIMITS.minServings, max: LIMITS.maxServings }),
    cookedWeightG: fc.option(createPositiveArbitrary(LIMITS.maxCookedWeightG), { nil: undefined, freq: 2 }),
    ingredients: fc.array(ingredientArbitrary, { maxLength: LIMITS.maxIngredientCount }),
  });
  const servingsArbitrary = fc.oneof(createPositiveArbitrary(10), createPositiveArbitrary(LIMITS.maxPortionQuantity));

  fc.assert(
    fc.property(recipeArbitrary, servingsArbitrary, (recipe, servings) => {
      const lookup = buildLookup(
        { ...OATS, kcal100: 900, fat100: 100 },
        { ...PORRIDGE, name: "x".repeat(80), ...recipe },
      );
      const contents = listTemplateContents({ items: [{ ...PORRIDGE_ITEM, servings }] }, lookup);

      expect(contents.length).toBeGreaterThan(0);
      for (const { nameSnapshot, grams = 1, kcal, fat } of contents) {
        expect(countCodePoints(nameSnapshot)).toBeLessThanOrEqual(LIMITS.maxFoodNameLength);
        expect(grams).toBeGreaterThan(0);
        expect(grams).toBeLessThanOrEqual(LIMITS.maxGrams);
        expect(kcal).toBeLessThanOrEqual(LIMITS.maxEntryKcal);
        expect(fat).toBeLessThanOrEqual(LIMITS.maxEntryMacro);
      }
    }),
    { seed: 3, numRuns: 500 },
  );
});

describe("a logged entry as a template item", () => {
  const portion = { label: "serving", quantity: 2 };
  const oatsEntry = { itemType: "product", itemId: "oats", nameSnapshot: "Oats", grams: 80, portion, ...NUTRIENTS };
  const manualEntry = { itemType: "manual", nameSnapshot: "Canteen soup", ...NUTRIENTS };

  test.each([oatsEntry, manualEntry])("logs the same $itemType entry again", entry => {
    const items = [convertEntryToTemplateItem("item", entry, buildLookup(OATS))];

    expect(listTemplateContents({ items }, buildLookup(OATS))).toEqual([entry]);
  });

  test("keeps its weight after the product loses its serving size", () => {
    const items = [convertEntryToTemplateItem("item", oatsEntry, buildLookup(OATS))];

    expect(listTemplateContents({ items }, buildLookup({ ...OATS, servingG: undefined }))).toMatchObject([
      { grams: 80 },
    ]);
  });

  test("keeps its own values if its product is not on this device", () => {
    const item = convertEntryToTemplateItem("item", oatsEntry, buildLookup());

    expect(item).toEqual({ id: "item", itemType: "manual", name: "Oats", grams: 80, ...NUTRIENTS });
  });
});
