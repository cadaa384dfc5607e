import type {
  DiaryEntry,
  Goals,
  Habit,
  HabitCheck,
  Preferences,
  Product,
  Recipe,
  Template,
  WaterEntry,
} from "@/shared/api";

export interface RecordsByType {
  preferences: Preferences;
  goals: Goals;
  product: Product;
  recipe: Recipe;
  template: Template;
  diaryEntry: DiaryEntry;
  waterEntry: WaterEntry;
  habit: Habit;
  habitCheck: HabitCheck;
}

export type RecordType = keyof RecordsByType;

/** The types that grow with history. Entries are partitioned by `date`, and checks by `<habitId>:<yyyy-mm>`. */
export type PartitionedType = "diaryEntry" | "waterEntry" | "habitCheck";

export type UnpartitionedType = Exclude<RecordType, PartitionedType>;

/** One version of a record, as it is queued, pushed and pulled. */
export type Change = { [Type in RecordType]: { type: Type; record: RecordsByType[Type] } }[RecordType];

/** A record before the store assigns its `updatedAt`. */
export type Draft<SyncRecord> = Omit<SyncRecord, "updatedAt">;

export type DraftChange = { [Type in RecordType]: { type: Type; record: Draft<RecordsByType[Type]> } }[RecordType];

export type AnyRecord = Change["record"];

/** Pairs `record` with its `type`. TypeScript cannot correlate the two when `type` is a union, so the caller must. */
export function createChange(type: RecordType, record: AnyRecord): Change {
  return { type, record } as Change;
}

/** Returns a key that is the same for every version of a record and unique across types. */
export function getRecordKey({ type, record }: DraftChange): string {
  return `${type}/${record.id}`;
}
