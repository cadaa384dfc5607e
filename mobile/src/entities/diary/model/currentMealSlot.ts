import { getCurrentDateTime, type Clock } from "@/shared/lib/localTime";
import { getMealForTime, type MealSlot } from "./meals";

/** Returns today with the meal that is usually eaten at this time. */
export function getCurrentMealSlot(clock: Clock): MealSlot {
  const { date, time } = getCurrentDateTime(clock);
  return { date, meal: getMealForTime(time) };
}
