import { extractShareCode } from "../model/shareCode";

test.each([
  "https://example.com/share/ABCDE23456",
  "https://example.com/share/ABCDE23456/?utm_source=chat",
  "dayplate://share/ABCDE23456",
  "Pancakes on Dayplate: https://example.com/share/ABCDE23456.",
  " abcde23456\n",
  "ABCDE-23456",
])("finds the code in %j", text => {
  expect(extractShareCode(text)).toBe("ABCDE23456");
});

test.each(["", "ABCDE", "https://example.com/share/ABCDE234567", "https://example.com/recipes/ABCDE23456"])(
  "finds no code in %j",
  text => {
    expect(extractShareCode(text)).toBeUndefined();
  },
);
