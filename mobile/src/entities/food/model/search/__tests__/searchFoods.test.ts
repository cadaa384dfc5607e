import fc from "fast-check";
import { searchFoods } from "../searchFoods";
import { createProductItem, createRecipeItem, createTemplateItem } from "./libraryItems";

function search(query, { ownItems = [], useCountsById = new Map(), limit = 10 } = {}) {
  return searchFoods(query, { ownItems, useCountsById, limit });
}

function searchNames(query, options) {
  return search(query, options).map(item => item.record.name);
}

function createUseCounts(name, useCount) {
  return new Map([[search(name).find(item => item.record.name === name).record.id, useCount]]);
}

test("a reference food is a product with its default portion first", () => {
  const [{ type, record }] = search("apple");
  expect(type).toBe("product");
  expect(record).toMatchObject({ id: "ref:sr-09003", refCode: "sr-09003", source: "reference", kcal100: 52 });
  expect(record.portions[0]).toEqual({ label: "medium", grams: 182 });
});

test.each([
  ["egg", "Egg"],
  ["eggs", "Egg"],
  ["almond", "Almonds"],
  ["rice", "White rice, cooked"],
  ["rice dry", "White rice, dry"],
  ["breast chicken", "Chicken breast, roasted"],
  ["chocolate milk", "Chocolate milk"],
  ["milk chocolate", "Milk chocolate"],
  ["2% milk", "Milk, 2% (semi-skimmed)"],
  ["avoc", "Avocado"],
  ["jalapeno", "Jalapeño, raw"],
  ["porridge", "Oatmeal, cooked with water"],
  ["wholemeal bread", "Whole wheat bread"],
  ["steamed broccoli", "Broccoli, cooked"],
  ["organic bananas", "Banana"],
  ["mozzarella sticks", "Mozzarella sticks, fried"],
  ["ripe plantain", "Plantain, cooked"],
  ["hot chocolate", "Hot chocolate"],
  ["frozen yogurt", "Frozen yogurt"],
  ["orange marmalade", "Marmalade"],
  ["miso", "Miso"],
])("%j lists %s first", (query, expected) => {
  expect(searchNames(query)[0]).toBe(expected);
});

test.each([
  ["chiken breast", "Chicken breast, roasted"],
  ["bannana", "Banana"],
  ["avacado", "Avocado"],
  ["quinao", "Quinoa, cooked"],
  ["kucumber", "Cucumber"],
  ["brocolli", "Broccoli, raw"],
  ["egs", "Egg"],
])("the typo in %j is corrected", (query, expected) => {
  expect(searchNames(query)[0]).toBe(expected);
});

test.each(["", "  ", "?!", "qzxqzx"])("%j has no results", query => {
  expect(search(query)).toEqual([]);
});

test.each([
  ["qzxqzx greek yogurt", "Greek yogurt, plain, low-fat"],
  ["honey qzxqzx", "Honey"],
  ["mango sorbet", "Sorbet"],
])("%j, which no food matches, lists %s as a partial match", (query, name) => {
  expect(search(query)[0]).toMatchObject({ record: { name }, isPartialMatch: true });
});

test("baby food follows every plain food", () => {
  const names = searchNames("pear", { limit: 500 });
  const lastPlainIndex = names.findLastIndex(name => name.startsWith("Pears, raw"));
  expect(names.findIndex(name => name.startsWith("Baby"))).toBeGreaterThan(lastPlainIndex);
});

test("any text returns at most `limit` distinct foods", () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: "binary" })), query => {
      const ids = search(query, { limit: 5 }).map(item => item.record.id);
      expect(ids).toEqual([...new Set(ids)].slice(0, 5));
    }),
    { seed: 1 },
  );
});

describe("the user's own items", () => {
  test.each([
    ["the", "Thé"],
    ["Thé", "the"],
    ["борщ", "Мамин борщ"],
    ["гречко", "Гречка"],
    ["豆腐", "麻婆豆腐"],
    ["김치", "김치찌개"],
    ["عدس", "شوربة العدس"],
  ])("%s finds %s", (query, name) => {
    expect(searchNames(query, { ownItems: [createProductItem("Other"), createRecipeItem(name)] })[0]).toBe(name);
  });

  test("precede reference foods", () => {
    const ownItems = [createTemplateItem("Egg breakfast")];
    expect(searchNames("egg", { ownItems, limit: 2 })).toEqual(["Egg breakfast", "Egg"]);
  });

  test("follow the plain food if they match only a prefix", () => {
    expect(searchNames("egg", { ownItems: [createRecipeItem("Eggplant bake")] })[0]).toBe("Egg");
  });

  test("are found by brand", () => {
    const ownItems = [createProductItem("Almond granola", { brand: "Corner Bakery" })];
    expect(searchNames("corner granola", { ownItems })).toEqual(["Almond granola"]);
  });

  test("are ordered by use", () => {
    const ownItems = [createRecipeItem("Leek soup"), createRecipeItem("Bean soup")];
    expect(searchNames("soup", { ownItems, useCountsById: new Map([["Bean soup", 2]]) })[0]).toBe("Bean soup");
  });
});

describe("an often-used reference food", () => {
  test("precedes others of its kind", () => {
    const useCountsById = createUseCounts("Brown rice, cooked", 3);
    expect(searchNames("rice", { useCountsById })[0]).toBe("Brown rice, cooked");
  });

  test("follows the plain food if the query names only its ingredient", () => {
    expect(searchNames("apple", { useCountsById: createUseCounts("Apple juice", 100) })[0]).toBe("Apple");
  });

  test("is listed first for one letter, however rare it is", () => {
    expect(searchNames("c", { useCountsById: createUseCounts("Cherimoya, raw", 10) })[0]).toBe("Cherimoya, raw");
  });
});
