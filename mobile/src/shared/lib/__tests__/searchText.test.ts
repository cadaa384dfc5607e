import fc from "fast-check";
import { getSearchTerms, normalizeSearchText } from "../searchText";

test.each([
  ["Thé", "the"],
  ["JALAPEÑO", "jalapeno"],
  ["Weißbrot", "weissbrot"],
  ["Smørrebrød", "smorrebrod"],
  ["Свёкла", "свекла"],
  ["أرُز", "ارز"],
  ["Ben & Jerry’s", "ben jerrys"],
  ["Semi-skimmed", "semi skimmed"],
  ["eggs", "egg"],
  ["berries", "berry"],
  ["cookies", "cookie"],
  ["tomatoes", "tomato"],
  ["peaches", "peach"],
  ["quiches", "quiche"],
  ["glasses", "glass"],
  ["loaves", "loaf"],
  ["pies", "pie"],
])("%s and %s normalize alike", (left, right) => {
  expect(normalizeSearchText(left)).toBe(normalizeSearchText(right));
});

test.each(["strawberries", "tomatoes", "sandwiches", "cheeseburgers", "currywurst", "smoothies"])(
  "each half-typed form of %s normalizes to a prefix of the word",
  word => {
    const prefixes = Array.from(word, (_, index) => normalizeSearchText(word.slice(0, index + 1)));
    expect(prefixes.filter(prefix => !normalizeSearchText(word).startsWith(prefix))).toEqual([]);
  },
);

test("no term has a space or a regular expression metacharacter", () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: "binary" })), text => {
      expect(getSearchTerms(text).join("")).not.toMatch(/[ "\\^$.*+?()[\]{}|]/);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
