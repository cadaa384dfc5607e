export { ArchivedHabitsScreen as default } from "@/features/habit-editor";
