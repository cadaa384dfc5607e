import { z } from "zod";
import { LIMITS } from "@/shared/api/limits";
import { formatSearchDocument, parseSearchDocument } from "../../search/searchDocument";
import { convertRowToProduct, FOOD_RANKS, loadReferenceRows } from "../referenceTable";

const rows = loadReferenceRows();
const products = rows.map(convertRowToProduct);

const macroSchema = z.number().min(0).max(LIMITS.maxMacroPer100G);
const portionSchema = z.object({
  label: z.string().min(1).max(LIMITS.maxPortionLabelLength),
  grams: z.number().positive().max(LIMITS.maxGrams),
});
const productSchema = z.object({
  name: z.string().min(1).max(LIMITS.maxFoodNameLength),
  kcal100: z.number().min(0).max(LIMITS.maxKcalPer100G),
  protein100: macroSchema,
  fat100: macroSchema,
  carbs100: macroSchema,
  portions: z.array(portionSchema).max(LIMITS.maxPortionCount),
});

test("the table has at least 10,000 foods", () => {
  expect(products.length).toBeGreaterThanOrEqual(10_000);
});

test("every food is valid as a product", () => {
  expect(products.filter(product => !productSchema.safeParse(product).success)).toEqual([]);
});

test.each(["refCode", "name"])("every %s is unique", field => {
  expect(new Set(products.map(product => product[field])).size).toBe(products.length);
});

test("a food's portion labels are unique", () => {
  const hasDuplicate = ({ portions }) => new Set(portions.map(({ label }) => label)).size < portions.length;
  expect(products.filter(hasDuplicate)).toEqual([]);
});

test("no portion is a unit of weight", () => {
  expect(products.flatMap(({ portions }) => portions).filter(({ label }) => /^(oz|lb|g)\b/.test(label))).toEqual([]);
});

test.each([
  ["sr-01123", "Egg"],
  ["fndds-1245eebd", "Dal"],
])("the code %s, which diaries store, still refers to %s", (refCode, name) => {
  expect(products.find(product => product.refCode === refCode).name).toBe(name);
});

test("the stored search texts use the current normalization", () => {
  const getTitleText = searchText => parseSearchDocument(searchText).titles[0].join(" ");
  const staleRows = rows.filter(
    ([, rank, searchText, name]) =>
      rank <= FOOD_RANKS.occasional && getTitleText(searchText) !== getTitleText(formatSearchDocument([name])),
  );
  expect(staleRows).toEqual([]);
});
