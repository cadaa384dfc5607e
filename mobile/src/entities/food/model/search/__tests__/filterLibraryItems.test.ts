import { filterLibraryItems } from "../filterLibraryItems";
import { createProductItem, createRecipeItem } from "./libraryItems";

const ITEMS = [
  createProductItem("Almond granola", { brand: "Corner Bakery" }),
  createRecipeItem("Crêpes"),
  createProductItem("Granola"),
  createRecipeItem("Борщ"),
];

test.each([
  ["granola", ["Almond granola", "Granola"]],
  ["bakery alm", ["Almond granola"]],
  ["crepe", ["Crêpes"]],
  ["granloa", ["Almond granola", "Granola"]],
  ["бор", ["Борщ"]],
  ["apple", []],
])("%j keeps %j in their given order", (query, expected) => {
  expect(filterLibraryItems(ITEMS, query).map(item => item.record.name)).toEqual(expected);
});

test("a blank query keeps every item", () => {
  expect(filterLibraryItems(ITEMS, " ")).toBe(ITEMS);
});
