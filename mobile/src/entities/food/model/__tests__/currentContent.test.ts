import { getCurrentContent } from "../currentContent";

const BAR = { id: "bar", name: "Oat bar", kcal100: 400, protein100: 0, fat100: 0, carbs100: 0, servingG: 30 };
const ENTRY = {
  itemType: "product",
  itemId: "bar",
  nameSnapshot: "Oat bar",
  grams: 60,
  portion: { label: "serving", quantity: 2 },
  kcal: 240,
  protein: 0,
  fat: 0,
  carbs: 0,
};

const getContentAfterEdit = fields => getCurrentContent(ENTRY, { getRecord: () => ({ ...BAR, ...fields }) });

test("an entry is logged again with its product's current name and values", () => {
  expect(getContentAfterEdit({ name: "Flapjack", kcal100: 500 })).toMatchObject({
    nameSnapshot: "Flapjack",
    kcal: 300,
  });
});

test("servings follow the current serving size", () => {
  expect(getContentAfterEdit({ servingG: 40 })).toMatchObject({ grams: 80, portion: ENTRY.portion });
});

test.each([undefined, 3000])("with a serving size of %s, the logged weight applies", servingG => {
  expect(getContentAfterEdit({ servingG })).toMatchObject({ grams: 60, portion: undefined });
});

test("an entry of a deleted product keeps its own values", () => {
  expect(getContentAfterEdit({ deleted: true, kcal100: 500 })).toBe(ENTRY);
});

test("an entry whose product has not synced keeps its own values", () => {
  expect(getCurrentContent(ENTRY, { getRecord: () => undefined })).toBe(ENTRY);
});

test("an entry whose current values would exceed the limits keeps its own values", () => {
  expect(getContentAfterEdit({ kcal100: 100_000 })).toBe(ENTRY);
});
