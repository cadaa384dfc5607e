import { createTestFormatter } from "@dev/fakes/testFormatter";
import {
  changeDraftText,
  changeDraftUnit,
  createAmountDraft,
  resolveAmountDraft,
  stepAmountDraft,
} from "../amountDraft";

const metric = createTestFormatter();
const imperial = createTestFormatter({ unitSystem: "imperial" });
const TWO_SERVINGS = { grams: 60, portion: { label: "serving", quantity: 2 } };
const CUP = { label: "cup", grams: 120 };

test("50 g opened and saved unchanged five times in imperial is still exactly 50 g", () => {
  let amount = { grams: 50 };

  for (let saveCount = 0; saveCount < 5; saveCount++) {
    amount = resolveAmountDraft(createAmountDraft(amount, imperial), imperial);
  }

  expect(amount).toEqual({ grams: 50 });
});

test("a weight typed in imperial is stored in grams", () => {
  const draft = changeDraftText(createAmountDraft({ grams: 50 }, imperial), "2");

  expect(resolveAmountDraft(draft, imperial).grams).toBeCloseTo(56.699, 3);
});

test("a fraction of a serving resolves to its weight", () => {
  const draft = changeDraftText(createAmountDraft(TWO_SERVINGS, metric), "1 1/2");

  expect(resolveAmountDraft(draft, metric)).toEqual({ grams: 45, portion: { label: "serving", quantity: 1.5 } });
});

test("a change to weight keeps the amount", () => {
  expect(changeDraftUnit(createAmountDraft(TWO_SERVINGS, metric), undefined, metric).text).toBe("60");
});

test("a change to another portion keeps the count", () => {
  const draft = changeDraftUnit(createAmountDraft(TWO_SERVINGS, metric), CUP, metric);

  expect(resolveAmountDraft(draft, metric)).toEqual({ grams: 240, portion: { label: "cup", quantity: 2 } });
});

test("a change from weight to a portion starts at 1", () => {
  expect(changeDraftUnit(createAmountDraft({ grams: 100 }, metric), CUP, metric).text).toBe("1");
});

test("a typed number is kept when its unit is chosen afterwards", () => {
  const typedDraft = changeDraftText(createAmountDraft(TWO_SERVINGS, metric), "150");

  expect(resolveAmountDraft(changeDraftUnit(typedDraft, undefined, metric), metric)).toEqual({ grams: 150 });
});

test.each([
  [{ grams: 118 }, 1, "120"],
  [{ grams: 118 }, -1, "110"],
  [{ grams: 2 }, -1, "2"],
  [TWO_SERVINGS, 1, "3"],
  [{ grams: 30, portion: { label: "serving", quantity: 1 } }, -1, "0.5"],
])("stepping %j by %d gives %s", (amount, direction, expected) => {
  expect(stepAmountDraft(createAmountDraft(amount, metric), direction, metric).text).toBe(expected);
});
