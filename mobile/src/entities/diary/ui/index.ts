export { ManualEntrySheet } from "./ManualEntrySheet";
export { MEAL_ICONS } from "./mealIcons";
export { DayChips, MealSlotPicker } from "./MealSlotPicker";
export { SelectedDateProvider, useSelectedDate } from "./SelectedDateProvider";
export { useDayPicker } from "./useDayPicker";
export { useEntryActions } from "./useEntryActions";
export { useEntryToggles } from "./useEntryToggles";
