import { compareNames, truncateText } from "../text";

test("orders names without case or accents, and numbers by value", () => {
  expect(["Soup 10", "éclair", "Soup 2", "Apple"].sort(compareNames)).toEqual(["Apple", "éclair", "Soup 2", "Soup 10"]);
});

test("keeps a text of exactly the maximum length", () => {
  expect(truncateText("🍎🍌🍒", 3)).toBe("🍎🍌🍒");
});

test("truncates at a code point boundary", () => {
  expect(truncateText("🍎🍌🍒🥝", 3)).toBe("🍎🍌…");
});
