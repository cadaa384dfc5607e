export { getCurrentMealSlot } from "./model/currentMealSlot";
export { describeEntryAmount, describeFoods, describeKcalBalance } from "./model/descriptions";
export {
  deleteEntries,
  listMealEntries,
  logEntries,
  restoreEntries,
  selectMealEntries,
  updateEntries,
} from "./model/entries";
export {
  findUsualFoods,
  getFoodKey,
  groupHistoryByFood,
  listRecentEntries,
  readHistory,
  type EntryHistory,
} from "./model/history";
export { getMealForTime, MEALS, USUAL_MEAL_TIMES, type MealSlot } from "./model/meals";
export { createNameMatcher } from "./model/nameMatcher";
