import fc from "fast-check";
import { getWeekday, listDates, shiftDate } from "@/shared/lib/calendarDate";
import { EVERY_WEEKDAY, setHabitArchived, setHabitDone } from "../..";
import { createHabitFixture, HABIT_ID, MONDAY_WEDNESDAY_FRIDAY } from "./habitFixture";

test.each([
  ["ending today", "2027-01-08", 3],
  ["ending yesterday", "2027-01-09", 3],
  ["followed by a missed day", "2027-01-10", 0],
])("three done days %s give on %s a streak of %i", (_description, today, expectedStreak) => {
  const { checkDates, getStreakOn } = createHabitFixture();
  checkDates(listDates("2027-01-06", 3));

  expect(getStreakOn(today)).toBe(expectedStreak);
});

test("a clock change does not end a streak", () => {
  const { checkDates, getStreakOn } = createHabitFixture({ timeZone: "Europe/Berlin" });
  checkDates(["2026-10-24", "2026-10-25", "2026-10-26"]);

  expect(getStreakOn("2026-10-26")).toBe(3);
});

test("a weekday habit skips the weekend", () => {
  const { checkDates, getStreakOn } = createHabitFixture({ weekdays: [1, 2, 3, 4, 5] });
  checkDates(["2027-01-07", "2027-01-08", "2027-01-11"]);

  expect(getStreakOn("2027-01-10")).toBe(2);
  expect(getStreakOn("2027-01-11")).toBe(3);
});

test("changing Monday, Wednesday and Friday to daily keeps a streak of 9", () => {
  const { checkDates, saveWeekdays, getStreakOn } = createHabitFixture({ weekdays: MONDAY_WEDNESDAY_FRIDAY });
  checkDates(listDates("2026-12-21", 19));

  saveWeekdays("2027-01-09", EVERY_WEEKDAY);

  expect(getStreakOn("2027-01-09")).toBe(9);
});

test("removing the weekday of a missed day does not restore the streak", () => {
  const { checkDates, saveWeekdays, getStreakOn } = createHabitFixture();
  checkDates(["2027-01-04", "2027-01-05", "2027-01-06", "2027-01-08"]);

  saveWeekdays("2027-01-09", MONDAY_WEDNESDAY_FRIDAY);

  expect(getStreakOn("2027-01-09")).toBe(1);
});

test("removing today's weekday keeps today's check in the streak", () => {
  const { checkDates, saveWeekdays, getStreakOn } = createHabitFixture();
  checkDates(["2027-01-08", "2027-01-09"]);

  saveWeekdays("2027-01-09", MONDAY_WEDNESDAY_FRIDAY);

  expect(getStreakOn("2027-01-11")).toBe(2);
});

test.each([
  ["before its next scheduled day has passed", "2027-01-11", 2],
  ["after a scheduled day has passed", "2027-01-12", 0],
])("a habit restored %s has on %s a streak of %i", (_description, restoreDate, expectedStreak) => {
  const { context, checkDates, setToday, getStreakOn } = createHabitFixture({ weekdays: MONDAY_WEDNESDAY_FRIDAY });
  checkDates(["2027-01-06", "2027-01-08"]);
  setHabitArchived(context, HABIT_ID, true);

  setToday(restoreDate);
  setHabitArchived(context, HABIT_ID, false);

  expect(getStreakOn(restoreDate)).toBe(expectedStreak);
});

describe("a streak of 1,000 days that ended yesterday", () => {
  const TODAY = "2027-01-09";
  let fixture;

  function createCheckDraft(date, done) {
    return { type: "habitCheck", record: { id: `${HABIT_ID}:${date}`, deleted: false, habitId: HABIT_ID, date, done } };
  }

  beforeEach(() => {
    fixture = createHabitFixture();
    fixture.setToday(TODAY);
    fixture.store.saveChanges(listDates(shiftDate(TODAY, -1000), 1000).map(date => createCheckDraft(date, true)));
    fixture.getStreakOn(TODAY);
  });

  test("grows by today's check without a read of the older checks", () => {
    fixture.checkDates([TODAY]);
    const getRecord = jest.spyOn(fixture.store, "getRecord");

    expect(fixture.getStreakOn(TODAY)).toBe(1001);
    expect(getRecord.mock.calls.filter(([type]) => type === "habitCheck")).toHaveLength(7);
  });

  test("is counted again when an older check changes", () => {
    fixture.store.saveChanges([createCheckDraft(shiftDate(TODAY, -7), false)]);

    expect(fixture.getStreakOn(TODAY)).toBe(6);
  });
});

test("after any sequence of checks, schedule changes and days, the streak equals that of a day-by-day model", () => {
  const command = fc.oneof(
    fc.record({ weekdays: fc.subarray(EVERY_WEEKDAY, { minLength: 1 }) }),
    fc.record({ dayOffset: fc.nat(6), done: fc.boolean() }),
    { weight: 4, arbitrary: fc.constant({ dayOffset: 0, done: true, advancesDay: true }) },
  );
  const property = fc.property(fc.array(command, { minLength: 30, maxLength: 60 }), commands => {
    const { context, getHabit, setToday, saveWeekdays, getStreakOn } = createHabitFixture();
    const days = listDates("2026-12-14", 8).map(date => ({ date, isScheduled: true, isDone: false }));
    const isInSchedule = date => getHabit().weekdays.includes(getWeekday(date));

    for (const { weekdays, dayOffset, done, advancesDay } of commands) {
      const today = days.at(-1);
      setToday(today.date);
      if (weekdays) {
        saveWeekdays(today.date, weekdays);
        today.isScheduled = today.isDone || isInSchedule(today.date);
      } else {
        const day = days.at(-1 - dayOffset);
        setHabitDone(context, getHabit(), day.date, done);
        day.isDone = day.isScheduled && done;
      }
      const missedIndex = days.findLastIndex(day => day !== today && day.isScheduled && !day.isDone);
      expect(getStreakOn(today.date)).toBe(days.slice(missedIndex).filter(day => day.isDone).length);
      if (advancesDay) {
        const date = shiftDate(today.date, 1);
        days.push({ date, isScheduled: isInSchedule(date), isDone: false });
      }
    }
  });

  fc.assert(property, { seed: 1 });
});
