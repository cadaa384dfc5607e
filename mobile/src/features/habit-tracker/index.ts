export { HabitChecklist } from "./ui/HabitChecklist";
