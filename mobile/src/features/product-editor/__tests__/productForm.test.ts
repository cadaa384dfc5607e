import { createTestFormatter } from "@dev/fakes/testFormatter";
import { changeBasis, createProductFormValues, sumMacrosPer100G } from "../model/productForm";
import { createProductSchema } from "../model/productSchema";

const formatter = createTestFormatter();
const schema = createProductSchema(formatter);

function buildValues(texts) {
  return { ...createProductFormValues({ name: "Granola" }, formatter), kcal: "400", ...texts };
}

function listErrors(values) {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.map(issue => [issue.path[0], issue.message.replace(/\s/g, " ")]));
}

test("a label of 120 kcal per 30 g serving is 400 kcal per 100 g", () => {
  const values = buildValues({ basis: "perServing", serving: "30", kcal: "120" });

  expect(schema.parse(values)).toMatchObject({ kcal100: 400, servingG: 30 });
});

test("switching a 30 g serving of 120 kcal to 100 g and back shows 400, then 120", () => {
  const per100G = changeBasis(buildValues({ basis: "perServing", serving: "30", kcal: "120" }), "per100G", formatter);

  expect([per100G.kcal, changeBasis(per100G, "perServing", formatter).kcal]).toEqual(["400", "120"]);
});

test("switching the basis does not round the saved value", () => {
  const values = changeBasis(buildValues({ serving: "3", fat: "0.1" }), "perServing", formatter);

  expect(schema.parse(values).fat100).toBe(0.1);
});

test("a 50 g serving saved unchanged in imperial is still exactly 50 g", () => {
  const imperial = createTestFormatter({ unitSystem: "imperial" });
  const values = createProductFormValues({ name: "Bar", kcal100: 400, servingG: 50 }, imperial);

  expect(createProductSchema(imperial).parse(values).servingG).toBe(50);
});

test("a serving of pure fat stays within the limit per 100 g", () => {
  const values = buildValues({ basis: "perServing", serving: "4.1", kcal: "36.9", fat: "4.1" });

  expect(schema.parse(values)).toMatchObject({ kcal100: 900, fat100: 100 });
});

test("blank macros are 0", () => {
  expect(schema.parse(buildValues({}))).toMatchObject({ protein100: 0, fat100: 0, carbs100: 0 });
});

test.each([
  [{ name: "  " }, { name: "Enter a name." }],
  [{ name: "x".repeat(81) }, { name: "Use 80 characters or fewer." }],
  [{ kcal: "" }, { kcal: "Enter 0 to 900 kcal." }],
  [{ kcal: "950" }, { kcal: "Enter 0 to 900 kcal." }],
  [{ protein: "abc" }, { protein: "Enter 0 to 100 g." }],
  [{ serving: "0" }, { serving: "Enter more than 0 and up to 5,000 g." }],
  [{ basis: "perServing" }, { serving: "Enter more than 0 and up to 5,000 g." }],
  [{ basis: "perServing", serving: "30" }, { kcal: "Enter 0 to 270 kcal." }],
])("%j gives the error %j", (texts, expected) => {
  expect(listErrors(buildValues(texts))).toEqual(expected);
});

test("macros that add up to more than 100 g are valid", () => {
  expect(listErrors(buildValues({ protein: "14", fat: "28", carbs: "62" }))).toEqual({});
});

test("macros typed per serving are summed per 100 g", () => {
  const values = buildValues({ basis: "perServing", serving: "50", protein: "7", fat: "14", carbs: "31" });

  expect(sumMacrosPer100G(values, formatter)).toBe(104);
});
