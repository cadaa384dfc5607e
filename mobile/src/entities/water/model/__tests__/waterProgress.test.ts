import { WATER_PRESETS_ML } from "../waterEntries";
import { calculateWaterProgress } from "../waterProgress";

test("4 × 16 fl oz reaches a goal of 64 fl oz", () => {
  const goalMl = 1893;

  const progress = calculateWaterProgress(4 * WATER_PRESETS_ML.imperial[1], goalMl, "imperial");

  expect(progress).toEqual({ percent: 100, isGoalReached: true });
});

test("a total just under the goal shows 99%", () => {
  expect(calculateWaterProgress(1999, 2000, "metric")).toEqual({ percent: 99, isGoalReached: false });
});

test("a total over the goal shows more than 100%", () => {
  expect(calculateWaterProgress(2250, 2000, "metric")).toEqual({ percent: 113, isGoalReached: true });
});
