export { GoalRows } from "./ui/GoalRows";
