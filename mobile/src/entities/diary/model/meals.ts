import type { Meal } from "@/shared/api";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import type { TimeOfDay } from "@/shared/lib/localTime";

export const MEALS: readonly Meal[] = ["breakfast", "lunch", "dinner", "snack"];

/** The time of an entry that is logged for a day other than today. */
export const USUAL_MEAL_TIMES: Record<Meal, TimeOfDay> = {
  breakfast: "08:00",
  lunch: "12:30",
  dinner: "19:00",
  snack: "15:30",
};

/** One meal of one day. */
export interface MealSlot {
  date: CalendarDate;
  meal: Meal;
}

const MEAL_PERIODS: readonly { meal: Meal; startTime: TimeOfDay; endTime: TimeOfDay }[] = [
  { meal: "breakfast", startTime: "04:00", endTime: "11:00" },
  { meal: "lunch", startTime: "11:00", endTime: "15:00" },
  { meal: "dinner", startTime: "17:00", endTime: "22:00" },
];

/** Returns the meal that is usually eaten at `time`. Any time between meals is a snack. */
export function getMealForTime(time: TimeOfDay): Meal {
  return MEAL_PERIODS.find(({ startTime, endTime }) => startTime <= time && time < endTime)?.meal ?? "snack";
}
