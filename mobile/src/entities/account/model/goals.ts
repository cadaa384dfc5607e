import type { Goals } from "@/shared/api";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { getCurrentDateTime } from "@/shared/lib/localTime";
import { compareStrings } from "@/shared/lib/text";
import type { ActionContext } from "@/shared/session";
import type { RecordStore } from "@/shared/sync";

export type GoalValues = Omit<Goals, "id" | "updatedAt" | "deleted">;

const DEFAULT_GOALS: GoalValues = { kcal: 2000, proteinG: 120, fatG: 65, carbsG: 230, waterMl: 2000 };

/** Returns the latest goals that start on or before `date`, else the earliest goals, else the defaults. */
export function getGoals(store: RecordStore, date: CalendarDate): GoalValues {
  const newestFirst = [...store.listRecords("goals")].sort((left, right) => compareStrings(right.id, left.id));
  return newestFirst.find(goals => goals.id <= date) ?? newestFirst.at(-1) ?? DEFAULT_GOALS;
}

/** Changes the goals from today on. */
export function saveGoals({ store, clock }: ActionContext, changedValues: Partial<GoalValues>): void {
  const today = getCurrentDateTime(clock).date;
  store.saveChanges([
    { type: "goals", record: { ...getGoals(store, today), ...changedValues, id: today, deleted: false } },
  ]);
}
