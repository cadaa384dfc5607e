import { createTestFormatter } from "@dev/fakes/testFormatter";
import {
  deleteHabit,
  describeWeekdays,
  EVERY_WEEKDAY,
  listCheckableDates,
  listHabitsOfDay,
  setHabitArchived,
  setHabitDone,
} from "../..";
import { createHabitFixture, HABIT_ID, MONDAY_WEDNESDAY_FRIDAY } from "./habitFixture";

const TODAY = "2027-01-09";

describe("checking", () => {
  test("a habit created today can be checked for the six days before", () => {
    const { context, getHabit, getStreakOn } = createHabitFixture({ createdDate: TODAY });

    listCheckableDates(TODAY).forEach(date => setHabitDone(context, getHabit(), date, true));

    expect(getStreakOn(TODAY)).toBe(7);
  });

  test.each([
    ["seven days ago", "2027-01-02"],
    ["tomorrow", "2027-01-10"],
    ["an unscheduled day", "2027-01-08"],
  ])("%s cannot be checked", (_description, date) => {
    const { context, store, getHabit, setToday } = createHabitFixture({ weekdays: [0, 6] });
    setToday(TODAY);

    setHabitDone(context, getHabit(), date, true);

    expect([...store.iterateRecords("habitCheck")]).toEqual([]);
  });
});

describe("schedule changes", () => {
  test("several on one day keep only the schedule that applied until yesterday", () => {
    const { getHabit, saveWeekdays } = createHabitFixture();

    [[1], [2, 4], MONDAY_WEDNESDAY_FRIDAY].forEach(weekdays => saveWeekdays(TODAY, weekdays));

    expect(getHabit().previousSchedules).toEqual([{ endDate: "2027-01-08", weekdays: EVERY_WEEKDAY }]);
  });

  test("one that is reverted on the same day leaves no previous schedule", () => {
    const { getHabit, saveWeekdays } = createHabitFixture();

    [[1], EVERY_WEEKDAY].forEach(weekdays => saveWeekdays(TODAY, weekdays));

    expect(getHabit().previousSchedules).toBeUndefined();
  });

  test("one on the day of creation, before any check, replaces the schedule", () => {
    const { getHabit, saveWeekdays } = createHabitFixture({ createdDate: TODAY });

    saveWeekdays(TODAY, MONDAY_WEDNESDAY_FRIDAY);

    expect(getHabit().previousSchedules).toBeUndefined();
  });

  test("one on the day of creation keeps a check of an earlier day", () => {
    const { context, getHabit, saveWeekdays, getStreakOn } = createHabitFixture({ createdDate: TODAY });
    setHabitDone(context, getHabit(), "2027-01-08", true);

    saveWeekdays(TODAY, [1]);

    expect(getStreakOn(TODAY)).toBe(1);
  });
});

describe("the habits of a day", () => {
  const listDatesWithHabit = (context, dates) => dates.filter(date => listHabitsOfDay(context, date, TODAY).length > 0);

  test("include a new habit as far back as it can be checked", () => {
    const { context } = createHabitFixture({ createdDate: TODAY });

    expect(listDatesWithHabit(context, ["2027-01-02", "2027-01-03"])).toEqual(["2027-01-03"]);
  });

  test("include an older habit from the local date of its creation", () => {
    const { context } = createHabitFixture({ createdDate: "2026-12-01", timeZone: "Pacific/Auckland" });

    expect(listDatesWithHabit(context, ["2026-12-01", "2026-12-02"])).toEqual(["2026-12-02"]);
  });

  test("include an archived habit only where it was done", () => {
    const { context, checkDates } = createHabitFixture();
    checkDates(["2027-01-08"]);

    setHabitArchived(context, HABIT_ID, true);

    expect(listDatesWithHabit(context, ["2027-01-07", "2027-01-08", TODAY])).toEqual(["2027-01-08"]);
  });

  test("never include a deleted habit", () => {
    const { context, checkDates } = createHabitFixture();
    checkDates([TODAY]);

    deleteHabit(context, HABIT_ID);

    expect(listDatesWithHabit(context, [TODAY])).toEqual([]);
  });
});

test.each([
  [EVERY_WEEKDAY, 0, "Every day"],
  [[1, 2, 3, 4, 5], 0, "Mon to Fri"],
  [[0, 3], 0, "Sun, Wed"],
  [[0, 3], 1, "Wed, Sun"],
])("weekdays %j with firstWeekday %i are described as %s", (weekdays, firstWeekday, expectedText) => {
  expect(describeWeekdays(weekdays, createTestFormatter({ firstWeekday }))).toBe(expectedText);
});
