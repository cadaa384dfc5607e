export { HabitDetailsScreen } from "./ui/HabitDetailsScreen";
