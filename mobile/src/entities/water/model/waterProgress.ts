import type { UnitSystem } from "@/shared/api";
import { VOLUME_UNITS } from "@/shared/lib/units";

interface WaterProgress {
  /** Whole percent. It is 100 or more only when the goal is reached. */
  percent: number;
  isGoalReached: boolean;
}

/** Compares in the unit that the user sees, because fluid ounces are rounded to whole milliliters in storage. */
export function calculateWaterProgress(totalMl: number, goalMl: number, unitSystem: UnitSystem): WaterProgress {
  const unitSize = VOLUME_UNITS[unitSystem].size;
  const total = Math.round(totalMl / unitSize);
  const goal = Math.round(goalMl / unitSize);
  const percent = Math.round((total / goal) * 100);
  const isGoalReached = total >= goal;
  return { percent: isGoalReached ? percent : Math.min(percent, 99), isGoalReached };
}
