import type { CalendarDate } from "@/shared/lib/calendarDate";

export function HabitChecklist(_props: { date: CalendarDate }): null {
  return null;
}
