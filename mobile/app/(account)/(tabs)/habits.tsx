export { HabitsScreen as default } from "@/features/habit-tracker";
