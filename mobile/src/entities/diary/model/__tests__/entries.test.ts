import { sumNutrients } from "@/shared/lib/nutrients";
import { createActionContext } from "@dev/fakes/actionContext";
import { deleteEntries, listMealEntries, logEntries, restoreEntries, updateEntries } from "../entries";
import { getMealForTime } from "../meals";

const LUNCH_TODAY = { date: "2027-01-09", meal: "lunch" };

function buildContent(nameSnapshot, kcal = 100) {
  return { itemType: "manual", nameSnapshot, kcal, protein: 0.1, fat: 0.2, carbs: 0.7 };
}

test("an entry for today is logged at the current time", () => {
  const context = createActionContext();

  logEntries(context, [buildContent("Soup")], LUNCH_TODAY);

  expect(listMealEntries(context.store, LUNCH_TODAY)[0].loggedAt).toBe("2027-01-09T12:00:00.000Z");
});

test("an entry for another day is logged at the meal's usual local time", () => {
  const context = createActionContext();
  context.clock.setTimeZone("Europe/Berlin");
  const slot = { date: "2027-01-08", meal: "dinner" };

  logEntries(context, [buildContent("Soup")], slot);

  expect(listMealEntries(context.store, slot)[0].loggedAt).toBe("2027-01-08T18:00:00.000Z");
});

test("an entry logged on 2 May in Berlin is on 2 May in New York", () => {
  const context = createActionContext();
  context.clock.setNow("2027-05-01T22:30:00.000Z");
  context.clock.setTimeZone("Europe/Berlin");
  const slot = { date: "2027-05-02", meal: "snack" };
  logEntries(context, [buildContent("Soup")], slot);

  context.clock.setTimeZone("America/New_York");

  expect(listMealEntries(context.store, slot)).toHaveLength(1);
});

test("entries keep the order in which they were added", () => {
  const context = createActionContext();

  logEntries(context, [buildContent("Soup"), buildContent("Bread")], LUNCH_TODAY);
  logEntries(context, [buildContent("Apple")], LUNCH_TODAY);

  const names = listMealEntries(context.store, LUNCH_TODAY).map(entry => entry.nameSnapshot);
  expect(names).toEqual(["Soup", "Bread", "Apple"]);
});

test("a copy of an imported entry is not marked as imported", () => {
  const context = createActionContext();

  logEntries(context, [{ ...buildContent("Soup"), source: "import" }], LUNCH_TODAY);

  expect(listMealEntries(context.store, LUNCH_TODAY)[0].source).toBeUndefined();
});

test("totals are exactly 0 after adding three entries, editing one and deleting all", () => {
  const context = createActionContext();
  const ids = logEntries(
    context,
    [buildContent("A", 0.1), buildContent("B", 0.2), buildContent("C", 0.3)],
    LUNCH_TODAY,
  );
  updateEntries(context, [ids[1]], { kcal: 91.65 });

  deleteEntries(context, ids);

  expect(sumNutrients(listMealEntries(context.store, LUNCH_TODAY))).toEqual({ kcal: 0, protein: 0, fat: 0, carbs: 0 });
});

test("a restored entry returns with its id", () => {
  const context = createActionContext();
  const ids = logEntries(context, [buildContent("Soup")], LUNCH_TODAY);
  deleteEntries(context, ids);

  restoreEntries(context, ids);

  expect(listMealEntries(context.store, LUNCH_TODAY).map(entry => entry.id)).toEqual(ids);
});

test.each([
  ["07:45", "breakfast"],
  ["11:00", "lunch"],
  ["14:30", "lunch"],
  ["16:00", "snack"],
  ["19:20", "dinner"],
  ["00:30", "snack"],
])("the meal at %s is %s", (time, expected) => {
  expect(getMealForTime(time)).toBe(expected);
});
