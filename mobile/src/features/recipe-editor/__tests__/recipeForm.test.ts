import { createTestFormatter } from "@dev/fakes/testFormatter";
import { createRecipeFormValues, createRecipeSchema } from "../model/recipeForm";

const INGREDIENT = { id: "lentils", productId: "lentils", grams: 350 };
const SOUP = { name: "Soup", servings: 6, ingredients: [INGREDIENT], cookedWeightG: 2100, notes: "Blend." };
const IMPERIAL = createTestFormatter({ unitSystem: "imperial" });

function parseForm(changedValues, formatter = createTestFormatter(), recipe = SOUP) {
  const values = { ...createRecipeFormValues(recipe, formatter), ...changedValues };
  return createRecipeSchema(recipe, formatter).safeParse(values);
}

test.each([2100, 0.1, 500_000])("a cooked weight of %d g saved unchanged in imperial stays exact", cookedWeightG => {
  expect(parseForm({}, IMPERIAL, { ...SOUP, cookedWeightG }).data).toEqual({ ...SOUP, cookedWeightG });
});

test("a cooked weight typed in ounces is stored in grams", () => {
  expect(parseForm({ cookedWeight: "16" }, IMPERIAL).data.cookedWeightG).toBeCloseTo(453.59);
});

test("blank optional fields clear their values", () => {
  expect(parseForm({ cookedWeight: " ", notes: "\n" }).data).toStrictEqual({
    ...SOUP,
    cookedWeightG: undefined,
    notes: undefined,
  });
});

test.each([
  ["name", "blank", " "],
  ["name", "too long", "x".repeat(81)],
  ["servings", "zero", "0"],
  ["servings", "fractional", "2.5"],
  ["servings", "too large", "51"],
  ["cookedWeight", "zero", "0"],
  ["cookedWeight", "not a number", "abc"],
  ["cookedWeight", "too large", "500001"],
  ["notes", "too long", "x".repeat(10_001)],
  ["ingredients", "empty", []],
  ["ingredients", "too long", Array(101).fill(INGREDIENT)],
])("%s gets an error when it is %s", (field, _description, value) => {
  expect(parseForm({ [field]: value }).error.issues).toMatchObject([{ path: [field] }]);
});
