import { createTestFormatter } from "@dev/fakes/testFormatter";
import { createGoalFormValues, createGoalsSchema } from "../model/goalFields";

const GOALS = { kcal: 1800, proteinG: 120, fatG: 65, carbsG: 230, waterMl: 2000 };

function parseGoals(texts, formatOptions) {
  const formatter = createTestFormatter(formatOptions);
  return createGoalsSchema(formatter).safeParse({ ...createGoalFormValues(GOALS, formatter), ...texts });
}

test.each([
  ["2,000", "en-US"],
  ["2.000", "de-DE"],
])("%s as a kcal goal in %s is 2000", (kcal, locale) => {
  expect(parseGoals({ kcal }, { locale }).data.kcal).toBe(2000);
});

test.each([{ kcal: "799" }, { kcal: "6001" }, { waterMl: "499" }, { waterMl: "6001" }, { fatG: "" }])(
  "%j is rejected",
  texts => {
    expect(parseGoals(texts).error.issues.map(issue => issue.path[0])).toEqual(Object.keys(texts));
  },
);

test("goals saved unchanged in imperial keep their milliliters", () => {
  expect(parseGoals({}, { unitSystem: "imperial" }).data).toEqual(GOALS);
});

test("a goal of 64 fl oz opens as 64", () => {
  const goals = parseGoals({ waterMl: "64" }, { unitSystem: "imperial" }).data;

  expect(createGoalFormValues(goals, createTestFormatter({ unitSystem: "imperial" })).waterMl).toBe("64");
});
