import fc from "fast-check";
import { createNameMatcher } from "../nameMatcher";

test.each([
  ["SOUP", "Red lentil soup"],
  ["soup len", "Red lentil soup"],
  ["the", "Thé vert"],
  ["thé", "The vert"],
  ["eggs", "Egg, boiled"],
  ["blueberries", "Blueberry muffin"],
  ["loaf", "Two loaves"],
  ["mcdonalds", "McDonald's fries"],
  ["weisswurst", "Weißwurst"],
  ["suppe", "Tomatensuppe"],
  ["борщ", "Борщ"],
  ["米饭", "白米饭"],
  ['12" pizza', 'Pizza, 12"'],
  ["", "Soup"],
])("%j finds %j, also inside stored text", (query, name) => {
  const { matchesName, mayContainMatch } = createNameMatcher(query);

  expect(matchesName(name)).toBe(true);
  expect(mayContainMatch(JSON.stringify([name]))).toBe(true);
});

test.each([
  ["tea", "Steak"],
  ["lentil stew", "Red lentil soup"],
])("%j does not find %j", (query, name) => {
  expect(createNameMatcher(query).matchesName(name)).toBe(false);
});

test("stored text without the query's words is ruled out", () => {
  expect(createNameMatcher("soup").mayContainMatch('["Bread"]')).toBe(false);
});

test("stored text is never ruled out when its name matches", () => {
  const stem = fc.constantFrom("berr", "Loa", "hal", "peach", "TOMATO", "caf", "o'", "ß", 'a"');
  const suffix = fc.constantFrom("", "y", "ies", "f", "ves", "es", "s", "é", "e", "'s", "\n");
  fc.assert(
    fc.property(stem, suffix, suffix, (prefix, querySuffix, nameSuffix) => {
      const { matchesName, mayContainMatch } = createNameMatcher(prefix + querySuffix);
      fc.pre(matchesName(prefix + nameSuffix));
      expect(mayContainMatch(JSON.stringify(prefix + nameSuffix))).toBe(true);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
