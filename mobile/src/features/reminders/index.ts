export { startReminders } from "./model/startReminders";
export { HabitReminderField } from "./ui/HabitReminderField";
export { RemindersRow } from "./ui/RemindersRow";
export { RemindersScreen } from "./ui/RemindersScreen";
