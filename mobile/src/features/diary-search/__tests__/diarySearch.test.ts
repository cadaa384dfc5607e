import { deleteEntries } from "@/entities/diary";
import { listDates } from "@/shared/lib/calendarDate";
import { createActionContext } from "@dev/fakes/actionContext";
import { logNamedEntries } from "@dev/testing/logNamedEntries";
import { createDiarySearch } from "../model/diarySearch";

const DAY_COUNT = 200;

jest.useFakeTimers();

function createLongDiary() {
  const context = createActionContext();
  listDates("2026-01-01", DAY_COUNT).forEach(date => logNamedEntries(context, ["Soup"], { date, meal: "lunch" }));
  return context;
}

function startSearch({ store }, filter) {
  const search = createDiarySearch(store, { query: "", meals: [], dateRange: undefined, ...filter });
  return { ...search, cancel: search.startScanning() };
}

function waitForEntries(search) {
  jest.runAllTimers();
  return search.results.getState().entries;
}

test("results are ordered by day, newest first, and then by meal", () => {
  const context = createActionContext();
  logNamedEntries(context, ["Old soup", "Bread"], { date: "2020-03-01", meal: "lunch" });
  logNamedEntries(context, ["Evening soup"], { date: "2027-01-05", meal: "dinner" });
  logNamedEntries(context, ["Noon soup"], { date: "2027-01-05", meal: "lunch" });

  const entries = waitForEntries(startSearch(context, { query: "soup" }));

  expect(entries.map(entry => entry.nameSnapshot)).toEqual(["Noon soup", "Evening soup", "Old soup"]);
});

test("a date range includes both of its bounds", () => {
  const dateRange = { startDate: "2026-02-01", endDate: "2026-02-03" };

  const entries = waitForEntries(startSearch(createLongDiary(), { dateRange }));

  expect(entries.map(entry => entry.date)).toEqual(["2026-02-03", "2026-02-02", "2026-02-01"]);
});

test("a meal filter finds an entry on the oldest day", () => {
  const context = createLongDiary();
  logNamedEntries(context, ["Cake"], { date: "2026-01-01", meal: "snack" });

  expect(waitForEntries(startSearch(context, { meals: ["snack", "dinner"] }))).toMatchObject([
    { nameSnapshot: "Cake" },
  ]);
});

test("scanning stops at a full page and continues on request", () => {
  const search = startSearch(createLongDiary(), { query: "soup" });
  expect(waitForEntries(search)).toHaveLength(30);

  search.requestNextPage();

  expect(waitForEntries(search)).toHaveLength(60);
});

test("a query without a match completes without parsing a day", () => {
  const context = createLongDiary();
  const listPartition = jest.spyOn(context.store, "listPartition");
  const search = startSearch(context, { query: "pizza" });

  jest.runAllTimers();

  expect(search.results.getState()).toEqual({ entries: [], isComplete: true });
  expect(listPartition).not.toHaveBeenCalled();
});

test("a cancelled search reads no more than its first slice", () => {
  const context = createLongDiary();
  const readPartitionText = jest.spyOn(context.store, "readPartitionText");

  startSearch(context, { query: "pizza" }).cancel();
  jest.runAllTimers();

  expect(readPartitionText.mock.calls.length).toBeLessThan(DAY_COUNT / 2);
});

test("an entry that is deleted during a search leaves its results", () => {
  const context = createActionContext();
  const entryIds = logNamedEntries(context, ["Soup"], { date: "2027-01-05", meal: "lunch" });
  const search = startSearch(context, { query: "soup" });

  deleteEntries(context, entryIds);

  expect(waitForEntries(search)).toEqual([]);
});
