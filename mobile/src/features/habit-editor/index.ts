export { ArchivedHabitsScreen } from "./ui/ArchivedHabitsScreen";
export { HabitEditor } from "./ui/HabitEditor";
