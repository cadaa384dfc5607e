import { parseNumber } from "../parseNumber";

describe.each([".", ","])("with %s as the locale's decimal separator", decimalSeparator => {
  test.each(["1,51", "1.51", " 1.51 "])("reads %j as 1.51", text => {
    expect(parseNumber(text, decimalSeparator)).toBe(1.51);
  });

  test.each([
    ["1/2", 0.5],
    ["1 1/2", 1.5],
    ["½", 0.5],
    ["1½", 1.5],
    ["2 ¾", 2.75],
  ])("reads the fraction %j as %d", (text, expected) => {
    expect(parseNumber(text, decimalSeparator)).toBe(expected);
  });

  test.each([
    ["1,234.5", 1234.5],
    ["1.234,5", 1234.5],
    ["1 234,5", 1234.5],
    ["1'234.5", 1234.5],
    ["1,234,567", 1234567],
  ])("reads the grouped number %j as %d", (text, expected) => {
    expect(parseNumber(text, decimalSeparator)).toBe(expected);
  });

  test.each([
    ["0,125", 0.125],
    [".5", 0.5],
    ["12,", 12],
  ])("reads the decimal %j as %d", (text, expected) => {
    expect(parseNumber(text, decimalSeparator)).toBe(expected);
  });

  test.each(["", " ", "abc", "-5", "1e3", "1/0", "0/0", "1,2,3", "1..5", "12 g", "9".repeat(400)])(
    "rejects %j",
    text => {
      expect(parseNumber(text, decimalSeparator)).toBeUndefined();
    },
  );
});

test.each([
  ["2,000", ".", 2000],
  ["2.000", ",", 2000],
  ["2.000", ".", 2],
  ["2,000", ",", 2],
])("resolves the ambiguous %j by the locale's separator %j", (text, decimalSeparator, expected) => {
  expect(parseNumber(text, decimalSeparator)).toBe(expected);
});
