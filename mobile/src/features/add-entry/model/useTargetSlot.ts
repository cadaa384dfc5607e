import { useState } from "react";
import { getCurrentMealSlot, MEALS, type MealSlot } from "@/entities/diary";
import { useSelectedDate } from "@/entities/diary/ui";
import { useServices, useToday } from "@/shared/context";

/** Holds the meal that receives the entries. Like Today, a screen that was left open overnight moves to the new day. */
export function useTargetSlot(mealParam: string | undefined): [MealSlot, (slot: MealSlot) => void] {
  const { clock } = useServices();
  const { selectedDate } = useSelectedDate();
  const today = useToday();
  const [target, setTarget] = useState(() => ({
    slot: { date: selectedDate, meal: MEALS.find(meal => meal === mealParam) ?? getCurrentMealSlot(clock).meal },
    selectedOn: today,
  }));
  const selectSlot = (slot: MealSlot): void => setTarget({ slot, selectedOn: today });
  if (target.selectedOn !== today) {
    selectSlot(getCurrentMealSlot(clock));
  }
  return [target.slot, selectSlot];
}
