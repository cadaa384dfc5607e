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
export { getMealForTime, MEALS, USUAL_MEAL_TIMES, type MealSlot } from "./model/meals";
