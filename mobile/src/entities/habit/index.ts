export { getDayStatus, isCheckableDate, listCheckableDates, setHabitDone, type DayStatus } from "./model/checks";
export { describeWeekdays, formatWeekday, listWeekdaysInLocaleOrder } from "./model/descriptions";
export {
  deleteHabit,
  findActiveHabit,
  listActiveHabits,
  listArchivedHabits,
  listHabitsOfDay,
  saveHabit,
  setHabitArchived,
  type HabitValues,
} from "./model/habits";
export { EVERY_WEEKDAY } from "./model/schedule";
export { getStreak } from "./model/streak";
