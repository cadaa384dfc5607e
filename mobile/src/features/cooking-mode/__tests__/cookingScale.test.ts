import fc from "fast-check";
import { createTestFormatter } from "@dev/fakes/testFormatter";
import {
  changeFieldText,
  createIngredientField,
  createServingsField,
  endFieldEdit,
  getFieldText,
  ORIGINAL_SCALE,
} from "../model/cookingScale";

const METRIC = createTestFormatter();
const IMPERIAL = createTestFormatter({ unitSystem: "imperial" });
const [SERVINGS, FLOUR, SUGAR] = [0, 1, 2];

/** Drives the fields of a recipe of 4 servings. Field 0 is the servings, and the ingredients follow. */
function createCookingForm(ingredientGrams = [200, 100], formatter = METRIC) {
  const ingredientFields = ingredientGrams.map((grams, id) => createIngredientField({ id, grams }, formatter));
  const fields = [createServingsField(4, formatter), ...ingredientFields];
  const form = {
    fields,
    scale: ORIGINAL_SCALE,
    getTexts: () => fields.map(field => getFieldText(form.scale, field, formatter)),
    typeText(index, text) {
      form.scale = changeFieldText(form.scale, fields[index], text, formatter);
    },
    enterText(index, text) {
      form.typeText(index, text);
      form.scale = endFieldEdit(form.scale, fields[index]);
    },
  };
  return form;
}

test.each([
  [FLOUR, "300", ["6", "300", "150"]],
  [SUGAR, "33,3", ["1.33", "67", "33"]],
  [SERVINGS, "1 1/2", ["1.5", "75", "38"]],
])("field %d set to %s rescales the others", (index, text, expectedTexts) => {
  const form = createCookingForm();

  form.enterText(index, text);

  expect(form.getTexts()).toEqual(expectedTexts);
});

test("flour 200 → 333 → 77 → 200 g brings every line back to its original", () => {
  const form = createCookingForm([200, 100, 7, 1]);

  ["333", "77", "200"].forEach(text => form.enterText(FLOUR, text));

  expect(form.scale.factor).toBe(1);
  expect(form.getTexts()).toEqual(["4", "200", "100", "7", "1"]);
});

test("typing a line's original ounces again restores the exact recipe", () => {
  const form = createCookingForm([200, 100], IMPERIAL);

  ["10", "7.05"].forEach(text => form.enterText(FLOUR, text));

  expect(form.scale.factor).toBe(1);
});

test("a line scaled to 0.4 g shows <1, not 0", () => {
  const form = createCookingForm([200, 4]);

  form.enterText(FLOUR, "20");

  expect(form.getTexts()[SUGAR]).toBe("<1");
});

test.each(["0", "abc", "-5", "5001"])("%j is rejected, stays in its field and rescales nothing", text => {
  const form = createCookingForm();

  form.typeText(FLOUR, "5");
  form.enterText(FLOUR, text);

  expect(form.getTexts()).toEqual(["4", text, "100"]);
  expect(form.scale.edit.error).toBe("Enter more than 0 and up to 5,000\u00a0g.");
});

test("a field that is erased digit by digit and left returns to its amount", () => {
  const form = createCookingForm();
  form.enterText(SERVINGS, "6");

  ["30", "3"].forEach(text => form.typeText(FLOUR, text));
  form.enterText(FLOUR, "");

  expect(form.getTexts()).toEqual(["6", "300", "150"]);
});

describe("no sequence of edits causes drift", () => {
  const textArbitrary = fc.oneof(
    fc.integer({ min: 0, max: 5000 }).map(hundredths => String(hundredths / 100)),
    fc.integer({ min: 0, max: 6000 }).map(String),
    fc.constantFrom("", "abc", "-5", "1/3", "<1"),
  );
  const scenarioArbitrary = fc.record({
    isMetric: fc.boolean(),
    ingredientGrams: fc.array(
      fc.integer({ min: 2, max: 49_990 }).map(tenths => tenths / 10),
      { minLength: 1, maxLength: 8 },
    ),
    edits: fc.array(fc.record({ index: fc.nat(), text: textArbitrary, endsEdit: fc.boolean() }), {
      maxLength: 40,
      size: "max",
    }),
    lastIndex: fc.nat(),
    lastValue: fc.integer({ min: 1, max: 50 }),
  });

  function assertAfterEdits(checkForms) {
    const property = fc.property(scenarioArbitrary, ({ isMetric, ingredientGrams, edits, lastIndex, lastValue }) => {
      const [editedForm, freshForm] = [0, 1].map(() =>
        createCookingForm(ingredientGrams, isMetric ? METRIC : IMPERIAL),
      );
      const fieldCount = editedForm.fields.length;
      for (const { index, text, endsEdit } of edits) {
        editedForm[endsEdit ? "enterText" : "typeText"](index % fieldCount, text);
      }
      checkForms({ editedForm, freshForm, index: lastIndex % fieldCount, lastValue });
    });
    fc.assert(property, { seed: 20270109, numRuns: 500 });
  }

  test("the amounts depend only on the last edit", () => {
    assertAfterEdits(({ editedForm, freshForm, index, lastValue }) => {
      editedForm.enterText(index, String(lastValue));
      freshForm.enterText(index, String(lastValue));

      expect(editedForm.scale).toEqual(freshForm.scale);
      expect(editedForm.getTexts()).toEqual(freshForm.getTexts());
      expect(editedForm.getTexts()[index]).toBe(String(lastValue));
    });
  });

  test("entering any field's original value restores every field", () => {
    assertAfterEdits(({ editedForm, freshForm, index }) => {
      editedForm.enterText(index, editedForm.fields[index].originalValue.toFixed(2));

      expect(editedForm.scale).toEqual(ORIGINAL_SCALE);
      expect(editedForm.getTexts()).toEqual(freshForm.getTexts());
    });
  });
});

test("typing the rounded number that a line first showed restores the original amounts", () => {
  const form = createCookingForm([500, 14.2]);
  form.enterText(SUGAR, "30");

  form.enterText(SUGAR, "14");

  expect(form.getTexts()).toEqual(["4", "500", "14"]);
});
