export { HabitChecklist } from "./ui/HabitChecklist";
export { HabitsScreen } from "./ui/HabitsScreen";
