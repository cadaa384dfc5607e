import { randomUUID } from "node:crypto";
import { shiftDate } from "@/shared/lib/calendarDate";
import { formatTimestamp } from "@/shared/lib/localTime";
import type { RecordsByType, RecordType } from "@/shared/sync";
import { buildTimestamp, TODAY } from "./time";

const HISTORY_START_DATE = shiftDate(TODAY, -60);

/** Earlier than every device clock, so an edit in the app supersedes a built record. */
const DEFAULT_UPDATED_AT = buildTimestamp(HISTORY_START_DATE, "12:00");

type Fields<Type extends RecordType> = Partial<RecordsByType[Type]>;
type DefaultFields<Type extends RecordType> = Omit<RecordsByType[Type], "id" | "updatedAt" | "deleted">;

/** Returns a function that builds a valid change of `type` from the defaults and the caller's `fields`. */
function defineBuilder<Type extends RecordType>(
  type: Type,
  getDefaults: (fields: Fields<Type>) => DefaultFields<Type>,
) {
  return (fields: Fields<Type> = {}) => {
    const commonFields = { id: randomUUID(), updatedAt: DEFAULT_UPDATED_AT, deleted: false };
    return { type, record: { ...commonFields, ...getDefaults(fields), ...fields } as RecordsByType[Type] };
  };
}

export const buildPreferences = defineBuilder("preferences", () => ({
  id: "preferences",
  unitSystem: "metric" as const,
  healthSyncEnabled: false,
}));

export const buildProduct = defineBuilder("product", () => ({
  name: "Granola",
  kcal100: 400,
  protein100: 10,
  fat100: 12,
  carbs100: 63,
  source: "user" as const,
}));

export const buildRecipe = defineBuilder("recipe", () => ({ name: "Pancakes", servings: 4, ingredients: [] }));

export const buildTemplate = defineBuilder("template", () => ({ name: "Desk lunch", items: [] }));

export const buildDiaryEntry = defineBuilder("diaryEntry", ({ date = TODAY }) => ({
  date,
  meal: "lunch" as const,
  itemType: "manual" as const,
  nameSnapshot: "Sandwich",
  kcal: 400,
  protein: 20,
  fat: 16,
  carbs: 44,
  loggedAt: buildTimestamp(date, "12:30"),
}));

export const buildWaterEntry = defineBuilder("waterEntry", ({ date = TODAY }) => ({
  date,
  ml: 250,
  loggedAt: buildTimestamp(date, "09:00"),
}));

export const buildHabit = defineBuilder("habit", () => ({
  name: "Morning walk",
  weekdays: [0, 1, 2, 3, 4, 5, 6],
  archived: false,
  createdAt: DEFAULT_UPDATED_AT,
}));

export const buildHabitCheck = defineBuilder("habitCheck", ({ habitId = randomUUID(), date = TODAY }) => ({
  id: `${habitId}:${date}`,
  habitId,
  date,
  done: true,
}));

/** Returns the next version of `record`, with `fields` changed and a later `updatedAt`. */
export function reviseRecord<SyncRecord extends { updatedAt: string }>(
  record: SyncRecord,
  fields: Partial<SyncRecord>,
): SyncRecord {
  return { ...record, updatedAt: formatTimestamp(Date.parse(record.updatedAt) + 1), ...fields };
}
