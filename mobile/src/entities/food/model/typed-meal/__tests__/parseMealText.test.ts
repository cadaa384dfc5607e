import fc from "fast-check";
import { createProductItem, createRecipeItem, createTemplateItem } from "../../search/__tests__/libraryItems";
import { searchFoods } from "../../search/searchFoods";
import { parseMealText } from "../parseMealText";

const OWN_ITEMS = [
  createProductItem("3 bean chili"),
  createProductItem("Omega 3"),
  createProductItem("Protein ball", { servingG: 20 }),
  createRecipeItem("Carrot cake"),
  createRecipeItem("2 egg omelette"),
  createTemplateItem("Desk lunch"),
];

function parse(text, options = {}) {
  return parseMealText(text, {
    decimalSeparator: ".",
    findItems: query => searchFoods(query, { ownItems: OWN_ITEMS, useCountsById: new Map(), limit: 30 }),
    lookup: { getRecord: () => undefined },
    getLastAmount: () => undefined,
    ...options,
  });
}

function summarizeLines(text, options) {
  return parse(text, options).lines.map(({ query, item, amount, problem }) => [
    item?.record.name ?? query,
    problem ?? Math.round(amount.grams),
  ]);
}

test.each([
  "",
  "a",
  "ten",
  "apple",
  "eggs,",
  "2% milk",
  "milk, 2%",
  "macaroni and cheese",
  "mac & cheese",
  "macaroni and ch",
  "half and half",
  "rice, cooked",
  "rice, brown",
  "7up",
  "7 up",
  "big mac",
  "pound cake",
  "3 bean chili",
  "3 bean ch",
  "omega 3",
  "qzxqzx, zqxzqx",
])("%j is a search", text => {
  expect(parse(text)).toEqual({ kind: "search" });
});

test.each([
  ["350", 350],
  [" 350 kcal ", 350],
  ["350cal", 350],
  ["350 Calories", 350],
  ["1,200", 1200],
  ["87,5", 87.5],
])("%j is %d kcal", (text, kcal) => {
  expect(parse(text)).toEqual({ kind: "calories", kcal });
});

test.each([
  ["150g chicken breast", "Chicken breast, roasted", 150],
  ["chicken breast 150 G", "Chicken breast, roasted", 150],
  ["chicken breast, raw 200g", "Chicken breast, raw", 200],
  ["rice (150 g)", "White rice, cooked", 150],
  ["rice, 150 grams", "White rice, cooked", 150],
  ["150g rice, dry", "White rice, dry", 150],
  ["2 x 150g rice", "White rice, cooked", 300],
  ["0.2 kg potatoes", "Potato, boiled", 200],
  ["8 oz milk", "Milk, whole", 227],
  ["1/4 lb ground beef", "Ground beef, 15% fat, cooked", 113],
  ["100g of 2% milk", "Milk, 2% (semi-skimmed)", 100],
  ["rice 1 cup", "White rice, cooked", 158],
  ["1 1/2 cups of rice", "White rice, cooked", 237],
  ["one and a half cups rice", "White rice, cooked", 237],
  ["250 ml milk", "Milk, whole", 258],
  ["0,5 l water", "Water", 500],
  ["8 fl. oz. milk", "Milk, whole", 244],
  ["2 tablespoons peanut butter", "Peanut butter, smooth", 32],
  ["1 cup sliced banana", "Banana", 150],
  ["glass of wine", "Red wine", 147],
  ["2 eggs", "Egg", 100],
  ["2eggs", "Egg", 100],
  ["2 small eggs", "Egg", 76],
  ["2x egg", "Egg", 100],
  ["egg x2", "Egg", 100],
  ["two eggs, boiled", "Egg, boiled", 100],
  ["3 slices of bread", "White bread", 87],
  ["3 garlic cloves", "Garlic", 9],
  ["10 almonds", "Almonds", 12],
  ["5 strawberries", "Strawberries", 60],
  ["2 pieces of pizza", "Pizza, cheese", 214],
  ["2 greek yogurts", "Greek yogurt, plain, low-fat", 340],
  ["2 big macs", "Big Mac", 438],
  ["a banana", "Banana", 118],
  ["1/2 avocado", "Avocado", 101],
  ["½ avocado", "Avocado", 101],
  ["half an avocado", "Avocado", 101],
  ["2 carrots", "Carrot, raw", 122],
  ["2 servings carrot cake", "Carrot cake", 600],
  ["6 protein balls", "Protein ball", 120],
  ["200 g 3 bean chili", "3 bean chili", 200],
  ["3 bean chili 200 g", "3 bean chili", 200],
  ["2 eggs,", "Egg", 100],
  ["2 eggs an", "Egg", 100],
  ["2 eggs and", "Egg", 100],
])("%j is %s, %d g", (text, name, grams) => {
  expect(summarizeLines(text)).toEqual([[name, grams]]);
});

test.each([
  ["2 qzxqzx", "qzxqzx", "unknownFood"],
  ["100 g almond flour", "almond flour", "unknownFood"],
  ["150g", "", "missingFood"],
  ["1/", "", "missingFood"],
  ["1 cup protein ball", "Protein ball", "inconvertibleUnit"],
  ["2 slices of milk", "Milk, whole", "inconvertibleUnit"],
  ["10 fries", "French fries (chips)", "inconvertibleUnit"],
  ["100 g desk lunch", "Desk lunch", "inconvertibleUnit"],
  ["0 eggs", "Egg", "amountOutOfRange"],
  ["1/0 eggs", "Egg", "amountOutOfRange"],
  ["chicken breast 150", "Chicken breast, roasted", "missingUnit"],
  ["5001 g rice", "White rice, cooked", "amountOutOfRange"],
])("%j is marked: %j, %s", (text, name, problem) => {
  expect(summarizeLines(text)).toEqual([[name, problem]]);
});

test.each([
  ["2 eggs, 1,5 bananas and 30 g oats", { Egg: 100, Banana: 177, "Oats, dry": 30 }],
  ["2 eggs,150g rice + avocado", { Egg: 100, "White rice, cooked": 150, Avocado: 201 }],
  ["eggs, toast, coffee", { Egg: 50, "Toast, white": 22, "Coffee, black": 300 }],
  ["oats, milk", { "Oats, dry": 41, "Milk, whole": 244 }],
  ["bread, cheese", { "White bread": 29, "Cheddar cheese": 28 }],
  ["toast with butter", { "Toast, white": 22, Butter: 14 }],
  ["apple\nbanana", { Apple: 182, Banana: 118 }],
  ["200g mac and cheese and an apple", { "Macaroni and cheese": 200, Apple: 182 }],
  ["1 cup milk, skim, and 2 eggs", { "Milk, skim": 245, Egg: 100 }],
  ["apple, qzxqzx", { Apple: 182, qzxqzx: "unknownFood" }],
  ["2 eggs, 15", { Egg: 100, "": "missingFood" }],
])("%j is a list", (text, expected) => {
  expect(summarizeLines(text)).toEqual(Object.entries(expected));
});

test("a line has its text, query and household measure", () => {
  expect(parse("apple, 2 large eggs").lines[1]).toMatchObject({
    text: "2 large eggs",
    query: "eggs",
    amount: { grams: 100, portion: { label: "large", quantity: 2 } },
  });
});

test("an amount is the typed one, else the last used, else the default", () => {
  const getLastAmount = itemId => (itemId === "Protein ball" ? { grams: 75 } : undefined);
  const { lines } = parse("10 g protein ball, protein ball, apple", { getLastAmount });
  expect(lines.map(({ amountSource, amount }) => [amountSource, amount.grams])).toEqual([
    ["typed", 10],
    ["lastUsed", 75],
    ["default", 182],
  ]);
});

test("a template in a list has neither an amount nor a problem", () => {
  expect(parse("desk lunch, apple").lines[0]).toEqual({ text: "desk lunch", query: "desk lunch", item: OWN_ITEMS[5] });
});

test.each([
  [".", 1500],
  [",", 2],
])("with the decimal separator %j, 1,500 g rounds to %d g", (decimalSeparator, grams) => {
  expect(summarizeLines("1,500 g rice", { decimalSeparator })).toEqual([["White rice, cooked", grams]]);
});

describe("properties", () => {
  const NAMES = ["Egg", "Banana", "White rice, cooked", "Macaroni and cheese", "Milk, skim", "3 bean chili", "Butter"];
  const lineArbitrary = fc
    .record({
      name: fc.constantFrom(...NAMES),
      grams: fc.integer({ min: 1, max: 50_000 }).map(tenths => tenths / 10),
      decimalSeparator: fc.constantFrom(".", ","),
      unit: fc.constantFrom("g", " g", " grams"),
      isAmountFirst: fc.boolean(),
    })
    .map(({ name, grams, decimalSeparator, unit, isAmountFirst }) => {
      const amountText = String(grams).replace(".", decimalSeparator) + unit;
      return { name, grams, text: isAmountFirst ? `${amountText} ${name}` : `${name} ${amountText}` };
    });
  const mealArbitrary = fc
    .tuple(fc.array(lineArbitrary, { minLength: 1, maxLength: 4 }), fc.constantFrom(", ", " and ", "; ", " + "))
    .map(([lines, separator]) => ({ lines, text: lines.map(line => line.text).join(separator) }));

  test("a formatted meal parses back to its foods and weights", () => {
    fc.assert(
      fc.property(mealArbitrary, ({ lines, text }) => {
        const parsedLines = parse(text).lines.map(line => ({
          name: line.item?.record.name,
          grams: line.amount?.grams,
          text: line.text,
        }));
        expect(parsedLines).toEqual(lines);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test("every line of half-typed or arbitrary text has either a problem, a template or a valid amount", () => {
    const halfTypedText = fc.tuple(mealArbitrary, fc.nat(60)).map(([{ text }, length]) => text.slice(0, length));
    fc.assert(
      fc.property(fc.oneof(halfTypedText, fc.string(), fc.string({ unit: "binary" })), text => {
        for (const { item, amount, problem } of parse(text).lines ?? []) {
          const hasValidAmount = amount?.grams > 0 && amount.grams <= 5000;
          expect(hasValidAmount).toBe(problem === undefined && item.type !== "template");
        }
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
