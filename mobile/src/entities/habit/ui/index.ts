export { NEW_HABIT_ID, openHabitEditor } from "./openHabitEditor";
