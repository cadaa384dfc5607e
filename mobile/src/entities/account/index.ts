export { getGoals, saveGoals, type GoalValues } from "./model/goals";
export { getPreferences, savePreferences } from "./model/preferences";
