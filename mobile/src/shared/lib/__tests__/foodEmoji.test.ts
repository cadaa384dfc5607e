import { getFoodEmoji } from "../foodEmoji";
import { KEYWORDS_BY_EMOJI } from "../foodEmojiKeywords";
import { normalizeSearchText } from "../searchText";

test.each([
  ["Apple", "🍎"],
  ["STRAWBERRIES", "🍓"],
  ["Crêpe", "🥞"],
  ["Eggplant", "🍆"],
  ["Pineapple", "🍍"],
  ["Red lentil soup", "🍲"],
  ["Chicken noodle soup", "🍲"],
  ["Buttermilk pancakes", "🥞"],
  ["Peanut butter, smooth", "🥜"],
  ["Chicken breast, roasted", "🍗"],
  ["Tuna, canned in water", "🐟"],
  ["Pasta with tomato sauce", "🍝"],
  ["McDONALD'S, Cheeseburger", "🍔"],
  ["Desk lunch", "🍱"],
  ["English breakfast tea", "🍵"],
  ["Grandma's special", "🍽️"],
  ["", "🍽️"],
])("%j has the emoji %s", (name, expected) => {
  expect(getFoodEmoji(name)).toBe(expected);
});

test("each keyword has one emoji", () => {
  const keywords = Object.values(KEYWORDS_BY_EMOJI).flatMap(list => list.split(",").map(normalizeSearchText));
  expect(keywords.filter((keyword, index) => keywords.indexOf(keyword) !== index)).toEqual([]);
});
