import { createActionContext } from "@dev/fakes/actionContext";
import { getGoals, saveGoals } from "../goals";

test("an account without goals uses the defaults", () => {
  expect(getGoals(createActionContext().store, "2027-01-09")).toMatchObject({ kcal: 2000, waterMl: 2000 });
});

test("yesterday keeps its goal when the goal changes today", () => {
  const context = createActionContext();
  saveGoals(context, { kcal: 1800 });
  context.clock.setNow("2027-01-11T12:00:00.000Z");

  saveGoals(context, { kcal: 2400 });

  expect(["2027-01-10", "2027-01-11"].map(date => getGoals(context.store, date).kcal)).toEqual([1800, 2400]);
});

test("a day before every goals record uses the earliest", () => {
  const context = createActionContext();
  saveGoals(context, { kcal: 1800 });
  context.clock.setNow("2027-01-11T12:00:00.000Z");
  saveGoals(context, { kcal: 2400 });

  expect(getGoals(context.store, "2020-01-01").kcal).toBe(1800);
});

test("changing one goal keeps the others", () => {
  const context = createActionContext();
  saveGoals(context, { waterMl: 2500 });

  saveGoals(context, { kcal: 1800 });

  expect(getGoals(context.store, "2027-01-09")).toMatchObject({ kcal: 1800, waterMl: 2500 });
});
