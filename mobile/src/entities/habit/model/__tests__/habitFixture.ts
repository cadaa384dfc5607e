import { createActionContext } from "@dev/fakes/actionContext";
import { createFakeClock } from "@dev/fakes/fakeClock";
import { EVERY_WEEKDAY, getStreak, saveHabit, setHabitDone } from "../..";

export const HABIT_ID = "walk";
export const MONDAY_WEDNESDAY_FRIDAY = [1, 3, 5];

/** Creates a habit at noon UTC of `createdDate`. The helpers that take a date first move the clock to it. */
export function createHabitFixture({ weekdays = EVERY_WEEKDAY, createdDate = "2020-01-01", timeZone = "UTC" } = {}) {
  const context = createActionContext({ clock: createFakeClock(undefined, timeZone) });
  const setToday = date => context.clock.setNow(`${date}T12:00:00.000Z`);
  const getHabit = () => context.store.getRecord("habit", HABIT_ID);

  function saveWeekdays(date, nextWeekdays) {
    setToday(date);
    saveHabit(context, HABIT_ID, { name: "Walk", weekdays: nextWeekdays });
  }

  function checkDates(dates) {
    for (const date of dates) {
      setToday(date);
      setHabitDone(context, getHabit(), date, true);
    }
  }

  saveWeekdays(createdDate, weekdays);
  const getStreakOn = date => getStreak(context.store, getHabit(), date);
  return { context, store: context.store, getHabit, setToday, saveWeekdays, checkDates, getStreakOn };
}
