import { listDates, shiftDate } from "@/shared/lib/calendarDate";
import { createActionContext } from "@dev/fakes/actionContext";
import { logNamedEntries } from "@dev/testing/logNamedEntries";
import { findUsualFoods, listRecentEntries, readHistory } from "../history";

const TODAY = "2027-01-09";

const getNames = entries => entries.map(entry => entry.nameSnapshot);

/** Logs each `[daysAgo, meal, names]` and returns the history. */
function buildHistory(...meals) {
  const context = createActionContext();
  for (const [daysAgo, meal, names] of meals) {
    logNamedEntries(context, names, { date: shiftDate(TODAY, -daysAgo), meal });
  }
  return readHistory(context.store, TODAY);
}

test("recent foods are listed once each, newest first", () => {
  const history = buildHistory([2, "lunch", ["Soup", "Bread"]], [1, "dinner", ["soup"]], [1, "lunch", ["Apple"]]);

  expect(getNames(listRecentEntries(history))).toEqual(["soup", "Apple", "Bread"]);
});

test.each([20, 21, 22, 400])("an entry from %d days ago is in the history once", daysAgo => {
  expect(getNames(buildHistory([daysAgo, "lunch", ["Soup"]]))).toEqual(["Soup"]);
});

test("the history leaves out planned entries and quick adds without a name", () => {
  expect(buildHistory([-1, "lunch", ["Soup"]], [0, "lunch", ["Quick add"]])).toEqual([]);
});

test("a long diary is read only as far as the entry limit, without listing its dates", () => {
  const context = createActionContext();
  for (const date of listDates("2026-10-01", 101)) {
    logNamedEntries(context, ["A", "B", "C", "D"], { date, meal: "lunch" });
  }
  const listPartition = jest.spyOn(context.store, "listPartition");
  const listPartitionKeys = jest.spyOn(context.store, "listPartitionKeys");

  expect(readHistory(context.store, TODAY, 10)).toHaveLength(10);
  expect(listPartition).toHaveBeenCalledTimes(3);
  expect(listPartitionKeys).not.toHaveBeenCalled();
});

test("a food is usual for a meal that had it on two days", () => {
  const history = buildHistory(
    [1, "lunch", ["Soup", "Bread", "Bread", "Apple"]],
    [2, "lunch", ["Soup"]],
    [2, "snack", ["Apple"]],
  );

  expect(getNames(findUsualFoods(history, "lunch").entries)).toEqual(["Soup"]);
});

test("usual foods are ordered by frequency, then as they were eaten", () => {
  const names = ["Soup", "Bread", "Tea"];
  const history = buildHistory([1, "lunch", names], [2, "lunch", names], [3, "lunch", ["Tea"]]);

  expect(getNames(findUsualFoods(history, "lunch").entries)).toEqual(["Tea", "Soup", "Bread"]);
});

test.each([
  [["name:soup", "name:bread"], true],
  [["name:soup", "name:tea"], false],
  [["name:soup", "name:cake"], false],
  [[], false],
])("whether %j is a usual combination: %s", (foodKeys, expected) => {
  const history = buildHistory(
    [1, "lunch", ["Soup", "Bread", "Tea"]],
    [2, "lunch", ["Soup", "Bread"]],
    [3, "lunch", ["Tea"]],
  );

  expect(findUsualFoods(history, "lunch").isUsualCombination(foodKeys)).toBe(expected);
});
