export { describeEntryAmount, describeKcalBalance } from "./model/descriptions";
export { listMealEntries, logEntries, selectMealEntries, updateEntries } from "./model/entries";
export { getMealForTime, MEALS, USUAL_MEAL_TIMES, type MealSlot } from "./model/meals";
